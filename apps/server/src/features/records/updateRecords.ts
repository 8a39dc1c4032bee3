import { isDeepStrictEqual } from 'node:util';
import type { StoredLog } from '@coached/api/endpoints/logs';
import type { StoredRecord } from '@coached/api/endpoints/records';
import { calculateRecords, type PersonalRecord } from '@coached/domain/progress/calculateRecords';
import { getSubjectId, listResults } from '@coached/domain/progress/results';
import { compareLogs } from '@coached/domain/workoutLog';
import type { LogChange, LogContext } from '../logs/logChange.ts';
import {
  listLogsInRange,
  listRecordsOfSubjects,
  replaceRecords,
  type RecordRange,
} from './queries.ts';

function hasSameResults(previousLog: StoredLog, log: StoredLog): boolean {
  return (
    previousLog.startedAt === log.startedAt &&
    isDeepStrictEqual(listResults(previousLog), listResults(log))
  );
}

/** A log affects only the records of its own results, and none that was set before it started. */
function findAffectedRange(userId: string, { previousLog, log }: LogChange): RecordRange | null {
  if (previousLog && log && hasSameResults(previousLog, log)) {
    return null;
  }
  const logVersions = [previousLog, log].filter((version) => version !== null).sort(compareLogs);
  const [earliestVersion] = logVersions;
  const subjectIds = logVersions.flatMap(listResults).map(getSubjectId);
  return earliestVersion && subjectIds.length > 0
    ? { userId, subjectIds, startsAt: earliestVersion.startedAt }
    : null;
}

function toStoredRecord(record: PersonalRecord<StoredLog>): StoredRecord {
  const { metric, movementId, workoutId, value, extraReps, log } = record;
  return {
    metric,
    movementId,
    workoutId,
    value,
    extraReps,
    userId: log.userId,
    logId: log.id,
    setAt: log.startedAt,
  };
}

/** Recalculates the records that `change` can affect. The caller must hold `lockMember`. */
export async function updateRecords(
  { transaction, userId }: LogContext,
  change: LogChange,
): Promise<void> {
  const range = findAffectedRange(userId, change);
  if (!range) {
    return;
  }
  const storedRecords = await listRecordsOfSubjects(transaction, userId, range.subjectIds);
  const earlierRecords = storedRecords.filter(({ setAt }) => setAt < range.startsAt);
  const outdatedRecords = storedRecords.filter(({ setAt }) => setAt >= range.startsAt);

  const newRecords = calculateRecords(await listLogsInRange(transaction, range), earlierRecords)
    // The logs can also have results for other subjects, whose earlier records were not loaded.
    .filter((record) => range.subjectIds.includes(getSubjectId(record)))
    .map(toStoredRecord);
  await replaceRecords(transaction, outdatedRecords, newRecords);
}
