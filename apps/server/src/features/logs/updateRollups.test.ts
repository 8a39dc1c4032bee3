import { calculateRecords } from '@coached/domain/progress/calculateRecords';
import { calculateStreak } from '@coached/domain/progress/calculateStreak';
import { getResultKey } from '@coached/domain/progress/results';
import { createTestUuid } from '@coached/domain/test/fixtures';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteLog, editLog, FOR_TIME_FIELDS, listLogs } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const { coachId } = await server.createCoach();
const forTime = await server.insertPick({ coachId, ...FOR_TIME_FIELDS });
const amrap = await server.insertPick({ coachId, position: 1 });

// Every range is small, so that requests often share a log, a start time or a result.
const clientIds = fc.constantFrom(...[1, 2, 3, 4, 5, 6].map(createTestUuid));
const editableFields = {
  startedAt: fc.constantFrom(
    '2026-12-23T12:00:00Z',
    '2027-01-03T23:30:00Z',
    '2027-01-04T03:30:00Z',
    '2027-01-06T12:00:00Z',
    '2027-01-12T12:00:00Z',
  ),
  timezone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles'),
  timeSec: fc.constantFrom(540, 570, 600, null),
  rounds: fc.constantFrom(5, 6, 7, null),
  extraReps: fc.constantFrom(3, null),
  isAsPrescribed: fc.constantFrom(true, true, true, false),
  loads: fc.array(
    fc.record({
      movementId: fc.constantFrom(...[11, 12].map(createTestUuid)),
      loadKg: fc.constantFrom(0, 20, 22.5, 61.235),
    }),
    { maxLength: 3 },
  ),
};
const saves = fc.record({
  kind: fc.constant('save'),
  log: fc.record({
    clientId: clientIds,
    workoutId: fc.constantFrom(forTime.id, amrap.id),
    ...editableFields,
  }),
});
const edits = fc.record({
  kind: fc.constant('edit'),
  log: fc.record({ clientId: clientIds }),
  changes: fc.record(editableFields, { requiredKeys: [] }),
});
const deletions = fc.record({
  kind: fc.constant('delete'),
  log: fc.record({ clientId: clientIds }),
});
const writes = fc.oneof(
  { arbitrary: saves, weight: 4 },
  { arbitrary: edits, weight: 3 },
  { arbitrary: deletions, weight: 1 },
);
const writeBatches = fc.array(fc.array(writes, { minLength: 1, maxLength: 4 }), {
  minLength: 4,
  maxLength: 8,
});

const SENDER_BY_KIND = {
  save: (member, { log }) => member.saveLog(log),
  edit: (member, { log, changes }) => editLog(member, log, changes),
  delete: (member, { log }) => deleteLog(member, log),
};

/** Sends every write twice, all at once. Only a write to a missing or deleted log may fail. */
async function sendConcurrently(member, batch) {
  const outcomes = await Promise.allSettled(
    [...batch, ...batch].map((write) => SENDER_BY_KIND[write.kind](member, write)),
  );
  const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  expect(errors.filter(({ code }) => code !== 'not_found' && code !== 'log_deleted')).toEqual([]);
}

function describeRecord(result, logId: string, setAt: string) {
  return `${getResultKey(result)} ${result.value}+${result.extraReps} in ${logId} at ${setAt}`;
}

async function readRollups({ userId }) {
  const [streak] = await server.runSql('select * from member_streaks where user_id = $1', [userId]);
  const records = await server.runSql('select * from personal_records where user_id = $1', [
    userId,
  ]);
  const flaggedLogs = await server.runSql(
    'select id from workout_logs where user_id = $1 and has_record',
    [userId],
  );
  return {
    streakWeekCount: streak.streakWeekCount,
    records: records.map((record) => describeRecord(record, record.logId, record.setAt)).sort(),
    flaggedLogIds: new Set(flaggedLogs.map(({ id }) => id)),
  };
}

function recountRollups(logs) {
  const { streakWeekCount } = calculateStreak({
    logDates: logs.map(({ localDate }) => localDate),
    weeklyGoalHistory: [{ weekStart: '2027-01-11', weeklyGoal: 1 }],
    today: '2027-01-13',
  });
  const records = calculateRecords(logs);
  return {
    streakWeekCount,
    records: records
      .map((record) => describeRecord(record, record.log.id, record.log.startedAt))
      .sort(),
    flaggedLogIds: new Set(records.map(({ log }) => log.id)),
  };
}

async function expectRecountAfterEachBatch(batches) {
  const member = await server.createMember({ daysPerWeek: 1 });
  for (const batch of batches) {
    await sendConcurrently(member, batch);
    expect(await readRollups(member)).toEqual(recountRollups(await listLogs(member)));
  }
}

test('keeps the streak and records equal to a recount under duplicated, concurrent writes', async () => {
  await fc.assert(fc.asyncProperty(writeBatches, expectRecountAfterEachBatch), {
    seed: 1,
    numRuns: 25,
    endOnFailure: true,
  });
});
