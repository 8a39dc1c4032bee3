import { drawUuid } from '@coached/domain/generator/random';
import { calculateRecords } from '@coached/domain/progress/calculateRecords';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import { toTimestamp } from '@coached/domain/zonedTime';
import { replaceRecords } from '../../src/features/records/queries.ts';
import { updateStreak } from '../../src/features/streaks/updateStreak.ts';
import type { DemoContext } from './demoContext.ts';
import { getLogEndMs } from './simulateHistory.ts';

export type DemoLog = WorkoutLog & { id: string; userId: string; hasRecord: boolean };

/**
 * Inserts a member's `history`, which is ordered oldest first, and derives their records and streak
 * once. `saveLog` would derive them again for each log, in about ten statements.
 */
export async function insertLogs(
  { transaction, random }: DemoContext,
  { userId, coachId }: { userId: string; coachId: string },
  history: WorkoutLog[],
): Promise<DemoLog[]> {
  const logs = history.map((log) => ({ ...log, id: drawUuid(random), userId }));
  const latestLog = logs.at(-1);
  if (!latestLog) {
    return [];
  }
  const rows = logs.map((log) => {
    const { rpe, loads, note, adaptation, ...publicFields } = log;
    const createdAt = toTimestamp(getLogEndMs(log));
    return {
      publicRow: { ...publicFields, coachId, createdAt, isAdapted: adaptation !== null },
      privateRow: { userId, clientId: log.clientId, rpe, note, loads: JSON.stringify(loads) },
    };
  });
  await transaction
    .insertInto('workoutLogs')
    .values(rows.map((row) => row.publicRow))
    .execute();
  await transaction
    .insertInto('privateLogFields')
    .values(rows.map((row) => row.privateRow))
    .execute();

  const records = calculateRecords(logs).map(
    ({ metric, movementId, workoutId, value, extraReps, log }) => ({
      metric,
      movementId,
      workoutId,
      value,
      extraReps,
      userId,
      logId: log.id,
      setAt: log.startedAt,
    }),
  );
  await replaceRecords(transaction, [], records);
  // The time of the last save leaves a lapsed member with the expired streak that the studio lists.
  await updateStreak(transaction, userId, getLogEndMs(latestLog));
  return logs.map((log) => ({ ...log, hasRecord: records.some(({ logId }) => logId === log.id) }));
}
