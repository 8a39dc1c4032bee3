import {
  calculateContribution,
  convertToGoalUnit,
  countUnlockedWeeks,
  getChallengeEndDate,
} from '@coached/domain/challenge';
import { HOUR_MS } from '@coached/domain/duration';
import { drawUuid } from '@coached/domain/generator/random';
import { addWeeks, getWeekStart } from '@coached/domain/localDate';
import { getInstantMs, toTimestamp } from '@coached/domain/zonedTime';
import { saveChallenge } from '../../src/features/studio/challenges/saveChallenge.ts';
import { insertSnapshot } from '../../src/features/studio/challenges/snapshotQueries.ts';
import type { ChallengeDefinition } from './content/communityDefinition.ts';
import type { DemoContext } from './demoContext.ts';
import type { DemoMember } from './insertMember.ts';
import { getLogEndMs } from './simulateHistory.ts';

const SNAPSHOT_INTERVAL_MS = 6 * HOUR_MS;

/** Inserts a challenge and, unless it is a draft, its entries and the history of its total. */
export async function insertChallenge(
  { transaction, random, today, nowMs, timezone }: DemoContext,
  { coachId, members }: { coachId: string; members: DemoMember[] },
  { startWeekOffset, workoutsByWeek, ...fields }: ChallengeDefinition,
): Promise<void> {
  const challengeId = drawUuid(random);
  const startDate = addWeeks(getWeekStart(today), startWeekOffset);
  const workoutIdsByWeek = workoutsByWeek.map((workouts) => workouts.map(({ id }) => id));
  const plan = { ...fields, coachId, challengeId, startDate, workoutIdsByWeek };
  await saveChallenge(transaction, plan, addWeeks(startDate, -1));
  if (fields.status === 'draft') {
    return;
  }

  const period = { startDate, weeks: workoutsByWeek.length };
  const startMs = getInstantMs({ date: startDate, time: '00:00' }, timezone);
  const endMs = getInstantMs({ date: getChallengeEndDate(period), time: '00:00' }, timezone);
  const participants = members.filter(
    ({ joinedAtMs, idleWeekCount }) =>
      joinedAtMs < startMs && idleWeekCount <= Math.max(-startWeekOffset, 0),
  );
  const entries = participants.map(({ userId, logs }) => ({
    ...calculateContribution(period, logs),
    challengeId,
    userId,
    joinedAt: toTimestamp(Math.min(startMs, nowMs)),
    // Leaves the hourly job no week to announce.
    announcedWeekCount: countUnlockedWeeks(period, today),
  }));
  await transaction.insertInto('challengeEntries').values(entries).execute();

  const logs = participants.flatMap((participant) => participant.logs);
  const lastSnapshotMs = Math.min(endMs, nowMs);
  for (let takenAtMs = startMs; takenAtMs <= lastSnapshotMs; takenAtMs += SNAPSHOT_INTERVAL_MS) {
    const savedLogs = logs.filter((log) => getLogEndMs(log) <= takenAtMs);
    await insertSnapshot(transaction, {
      challengeId,
      takenAt: toTimestamp(takenAtMs),
      progressTotal: convertToGoalUnit(calculateContribution(period, savedLogs), fields.goalUnit),
    });
  }
}
