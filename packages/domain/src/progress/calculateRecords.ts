import { compareLogs, type WorkoutLog } from '../workoutLog.ts';
import {
  getResultKey,
  indexBestResults,
  isBetterResult,
  listResults,
  type Result,
} from './results.ts';

/** A result that was the member's best when `log` started. */
export type PersonalRecord<Log extends WorkoutLog = WorkoutLog> = Result & {
  log: Log;
  /** The record that this one beat. Null for a first result. */
  previousResult: Result | null;
};

/**
 * Returns every record that `logs` set, oldest first, including those that a later log beat.
 * `earlierResults` stands for the logs before `logs`, when the caller has not loaded them.
 */
export function calculateRecords<Log extends WorkoutLog>(
  logs: readonly Log[],
  earlierResults: readonly Result[] = [],
): PersonalRecord<Log>[] {
  const bestResultByKey = indexBestResults(earlierResults);
  const records: PersonalRecord<Log>[] = [];
  for (const log of [...logs].sort(compareLogs)) {
    for (const result of listResults(log)) {
      const key = getResultKey(result);
      const bestResult = bestResultByKey.get(key);
      if (isBetterResult(result, bestResult)) {
        bestResultByKey.set(key, result);
        records.push({ ...result, log, previousResult: bestResult ?? null });
      }
    }
  }
  return records;
}

/** Returns the unbeaten `records`, newest first. The records of one log keep their order. */
export function listCurrentRecords(records: readonly PersonalRecord[]): PersonalRecord[] {
  const currentRecords = new Set(indexBestResults(records).values());
  return records
    .filter((record) => currentRecords.has(record))
    .sort((first, second) => (first.log === second.log ? 0 : compareLogs(second.log, first.log)));
}
