export type Clock = {
  getNowMs(): number;
  /** Ticks can be late or missing, for example in the background. Returns the function that stops them. */
  subscribeToTicks(intervalMs: number, listener: () => void): () => void;
};

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  subscribeToTicks(intervalMs, listener) {
    const intervalId = setInterval(listener, intervalMs);
    return () => clearInterval(intervalId);
  },
};
