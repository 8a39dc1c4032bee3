import { z } from 'zod';
import { isScoredByTime } from '../score.ts';
import type { Load, WorkoutLog } from '../workoutLog.ts';

/** Showing a load in the other unit and saving it again changes it by up to 0.005 kg. */
const LOAD_TOLERANCE_KG = 0.01;

/** A performance that can be a personal record. */
export const resultSchema = z.object({
  metric: z.enum(['max_load', 'best_time', 'max_rounds']),
  /** Null unless `metric` is `max_load`. */
  movementId: z.uuid().nullable(),
  /** Null when `metric` is `max_load`. */
  workoutId: z.uuid().nullable(),
  /** Kilograms, seconds or rounds. */
  value: z.number(),
  /** Breaks a tie of `max_rounds`. It is 0 for the other metrics. */
  extraReps: z.int(),
});
export type Result = z.infer<typeof resultSchema>;

/** Returns the id of the movement or the workout that `result` measures. */
export function getSubjectId({ metric, movementId, workoutId }: Result): string {
  const subjectId = movementId ?? workoutId;
  if (subjectId === null) {
    throw new Error(`a ${metric} result has neither movementId nor workoutId`);
  }
  return subjectId;
}

/** Results with the same key compete for one record. */
export function getResultKey(result: Result): string {
  return `${result.metric}:${getSubjectId(result)}`;
}

/** A first result is better than no result. A tie is not better. */
export function isBetterResult(result: Result, bestResult: Result | undefined): boolean {
  if (!bestResult) {
    return true;
  }
  switch (result.metric) {
    case 'max_load':
      return result.value > bestResult.value + LOAD_TOLERANCE_KG;
    case 'best_time':
      return result.value < bestResult.value;
    case 'max_rounds':
      return result.value === bestResult.value
        ? result.extraReps > bestResult.extraReps
        : result.value > bestResult.value;
  }
}

/** Returns the best of `results` for each result key. */
export function indexBestResults<T extends Result>(results: readonly T[]): Map<string, T> {
  const bestResultByKey = new Map<string, T>();
  for (const result of results) {
    const key = getResultKey(result);
    if (isBetterResult(result, bestResultByKey.get(key))) {
      bestResultByKey.set(key, result);
    }
  }
  return bestResultByKey;
}

function findScoreResult(log: WorkoutLog): Result | null {
  const { workoutId, workoutFormat, timeSec } = log;
  if (!log.isAsPrescribed || log.adaptation !== null) {
    return null;
  }
  if (isScoredByTime(workoutFormat) && timeSec !== null) {
    return { metric: 'best_time', movementId: null, workoutId, value: timeSec, extraReps: 0 };
  }
  const rounds = log.rounds ?? 0;
  const extraReps = log.extraReps ?? 0;
  if (workoutFormat === 'amrap' && rounds + extraReps > 0) {
    return { metric: 'max_rounds', movementId: null, workoutId, value: rounds, extraReps };
  }
  return null;
}

function toLoadResult({ movementId, loadKg }: Load): Result {
  return { metric: 'max_load', movementId, workoutId: null, value: loadKg, extraReps: 0 };
}

/** Returns at most one result per key: a movement with several loads gives its heaviest. */
export function listResults(log: WorkoutLog): Result[] {
  const scoreResult = findScoreResult(log);
  const loadResults = log.loads.filter(({ loadKg }) => loadKg > 0).map(toLoadResult);
  const heaviestLoadResults = [...indexBestResults(loadResults).values()];
  return scoreResult ? [scoreResult, ...heaviestLoadResults] : heaviestLoadResults;
}
