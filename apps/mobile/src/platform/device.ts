/** Each `subscribe` method and `keepScreenAwake` return the function that undoes them. */
export type Device = {
  /** Returns the current IANA time zone name. */
  getTimezone(): string;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegionCode(): string;
  uses24HourClock(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
  /** Also reports the current state. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Reports the link that launched the app, and every link opened later. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  keepScreenAwake(): () => void;
  playHaptic(): void;
};
