import type { CrashReporter } from '../crashReporter.ts';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

/** Crashlytics tracks only the `promise` package, while React Native uses the Promise of Hermes. */
export function reportUnhandledRejections({ recordError }: CrashReporter): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => recordError(error),
  });
}
