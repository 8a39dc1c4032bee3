/** Neither method throws or blocks, also when the service is unavailable. */
export type CrashReporter = {
  setUserId: (userId: string | null) => void;
  recordError: (error: unknown) => void;
};
