import { formatClock } from '../src/duration.ts';
import { calculateClockReading } from '../src/timer/calculateClockReading.ts';
import { calculateSessionResult } from '../src/timer/calculateSessionResult.ts';
import { calculateTimerState, type TimerEventType } from '../src/timer/calculateTimerState.ts';
import { listUpcomingSignals } from '../src/timer/listUpcomingSignals.ts';
import { buildTimeline } from '../src/timer/timeline.ts';
import { getCurrentStep } from '../src/timer/timerState.ts';
import type { Workout } from '../src/workout.ts';

const COUNTDOWN_MS = 10_000;

/** Returns the timer at `nowSec`. Second 0 is the end of the first countdown. */
export function runTimer(
  workout: Workout,
  nowSec: number,
  eventTypeBySec: Record<number, TimerEventType> = {},
) {
  const events = Object.entries(eventTypeBySec).map(([atSec, type]) => ({
    type,
    atMs: Number(atSec) * 1000,
  }));
  const timeline = buildTimeline(workout);
  const state = calculateTimerState(
    timeline,
    { startedAtMs: -COUNTDOWN_MS, events },
    nowSec * 1000,
  );
  return {
    ...state,
    step: getCurrentStep(timeline, state),
    clock: formatClock(calculateClockReading(timeline, state).clockSec),
    result: calculateSessionResult(workout, state),
    /** Pairs of the second and the tone of each remaining signal. */
    signals: listUpcomingSignals(timeline, state).map(({ delayMs, tone }) => [
      nowSec + delayMs / 1000,
      tone,
    ]),
  };
}
