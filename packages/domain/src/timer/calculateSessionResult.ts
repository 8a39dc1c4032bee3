import { SECOND_MS } from '../duration.ts';
import { isScoredByTime } from '../score.ts';
import type { Workout } from '../workout.ts';
import { MAX_LOG_DURATION_SEC, type WorkoutLog } from '../workoutLog.ts';
import type { TimerState } from './timerState.ts';

/** The values with which Session Summary is prefilled. */
export type SessionResult = Pick<
  WorkoutLog,
  'durationSec' | 'rounds' | 'timeSec' | 'isAsPrescribed'
>;

/** Returns the result of a session that was not timed. A time or AMRAP score is never estimated. */
export function estimateSessionResult({
  format,
  formatParams,
  estMinutes,
}: Workout): SessionResult {
  const hasFixedRounds = format === 'emom' || format === 'circuit';
  return {
    durationSec: Math.min(estMinutes * 60, MAX_LOG_DURATION_SEC),
    rounds: hasFixedRounds ? (formatParams.rounds ?? null) : null,
    timeSec: null,
    isAsPrescribed: true,
  };
}

export function calculateSessionResult(workout: Workout, state: TimerState): SessionResult {
  const isAsPrescribed = !state.hasReachedCap && !state.hasSkippedMovement;
  if (state.status === 'abandoned') {
    return { ...estimateSessionResult(workout), isAsPrescribed };
  }
  const activeSec = Math.floor(state.activeElapsedMs / SECOND_MS);
  const mainSec = Math.floor(state.mainElapsedMs / SECOND_MS);
  const hasTimeScore = isScoredByTime(workout.format);
  return {
    durationSec: Math.min(Math.max(activeSec, 1), MAX_LOG_DURATION_SEC),
    rounds: hasTimeScore ? null : state.completedRoundCount,
    timeSec: hasTimeScore && mainSec > 0 ? mainSec : null,
    isAsPrescribed,
  };
}
