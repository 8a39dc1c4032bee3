import { SECOND_MS } from '../duration.ts';
import type { Timeline } from './timeline.ts';
import { getCurrentStep, isOnMainClock, type TimerState } from './timerState.ts';

export type ClockReading = {
  /** The remaining time of a timed step, or else the elapsed time of the main section. */
  clockSec: number;
  mainElapsedSec: number;
  /** From 0 to 1: of the timed step, or else of the cap, or else of the main steps. */
  progress: number;
};

/** Every field of the result changes at most once per second. */
export function calculateClockReading(timeline: Timeline, state: TimerState): ClockReading {
  const step = getCurrentStep(timeline, state);
  const mainElapsedSec = Math.floor(state.mainElapsedMs / SECOND_MS);
  if (step.durationSec !== null) {
    const stepElapsedSec = Math.floor(state.stepElapsedMs / SECOND_MS);
    return {
      clockSec: step.durationSec - stepElapsedSec,
      mainElapsedSec,
      progress: stepElapsedSec / step.durationSec,
    };
  }
  const mainSteps = timeline.steps.filter(isOnMainClock);
  const progress =
    timeline.capSec === null
      ? mainSteps.indexOf(step) / mainSteps.length
      : mainElapsedSec / timeline.capSec;
  return { clockSec: mainElapsedSec, mainElapsedSec, progress };
}
