/** A Wednesday at noon in UTC, far from the end of a day or a week. */
export const TEST_START_TIME = '2027-01-13T12:00:00.000Z';

/** Returns a clock that moves only when a test moves it. */
export function createTestClock() {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    getNowMs: () => nowMs,
    setTime(timestamp: string) {
      nowMs = Date.parse(timestamp);
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
