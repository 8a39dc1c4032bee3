import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  deleteLog,
  editLog,
  FOR_TIME_FIELDS,
  listLogs,
  listRecords,
} from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const { coachId } = await server.createCoach();
const forTime = await server.insertPick({ coachId, ...FOR_TIME_FIELDS });
const amrap = await server.insertPick({ coachId, position: 1 });

function saveTime(member, date: string, timeSec: number) {
  return member.saveLog({ workoutId: forTime.id, startedAt: `${date}T12:00:00Z`, timeSec });
}

async function listFlaggedTimes({ userId }) {
  const rows = await server.runSql(
    'select time_sec from workout_logs where user_id = $1 and has_record order by started_at',
    [userId],
  );
  return rows.map(({ timeSec }) => timeSec);
}

test('lists only the current record, with the log that set it', async () => {
  const member = await server.createMember();
  await saveTime(member, '2027-01-04', 600);
  const log = await saveTime(member, '2027-01-06', 540);

  expect(await listRecords(member)).toEqual([
    {
      userId: member.userId,
      metric: 'best_time',
      movementId: null,
      workoutId: forTime.id,
      value: 540,
      extraReps: 0,
      logId: log.id,
      setAt: '2027-01-06T12:00:00.000Z',
    },
  ]);
});

test('restores the earlier record when a mistaken time is deleted', async () => {
  const member = await server.createMember();
  await saveTime(member, '2027-01-04', 600);

  await deleteLog(member, await saveTime(member, '2027-01-05', 54));

  expect(await listRecords(member)).toMatchObject([{ value: 600 }]);
});

test('does not compare a new time with a deleted one', async () => {
  const member = await server.createMember();
  await saveTime(member, '2027-01-04', 600);
  await deleteLog(member, await saveTime(member, '2027-01-05', 54));

  await saveTime(member, '2027-01-06', 540);

  expect(await listRecords(member)).toMatchObject([{ value: 540 }]);
});

test('removes a record when its log is edited to not as prescribed', async () => {
  const member = await server.createMember();

  await editLog(member, await saveTime(member, '2027-01-04', 600), { isAsPrescribed: false });

  expect(await listRecords(member)).toEqual([]);
});

test('stores the rounds and no load for a bodyweight AMRAP', async () => {
  const member = await server.createMember();

  await member.saveLog({ workoutId: amrap.id, rounds: 7 });

  expect(await listRecords(member)).toMatchObject([{ metric: 'max_rounds', value: 7 }]);
});

test('stores one record for repeated loads of an unknown movement', async () => {
  const member = await server.createMember();
  const movementId = randomUUID();
  const loads = [
    { movementId, loadKg: 40 },
    { movementId: movementId.toUpperCase(), loadKg: 60 },
  ];

  await member.saveLog({ workoutId: amrap.id, loads });

  expect(await listRecords(member)).toMatchObject([{ movementId, value: 60 }]);
});

test('stores the record of a workoutId in upper case', async () => {
  const member = await server.createMember();

  await member.saveLog({ workoutId: amrap.id.toUpperCase(), rounds: 7 });

  expect(await listRecords(member)).toMatchObject([{ workoutId: amrap.id, value: 7 }]);
});

test('stores the record of a log whose local date is before its UTC date', async () => {
  const member = await server.createMember();
  const logStart = { startedAt: '2027-01-04T03:30:00Z', timezone: 'America/Los_Angeles' };

  await member.saveLog({ workoutId: amrap.id, rounds: 7, ...logStart });

  expect(await listRecords(member)).toMatchObject([{ value: 7 }]);
});

test('flags each log that was a record when it started', async () => {
  const member = await server.createMember();

  await saveTime(member, '2027-01-04', 600);
  await saveTime(member, '2027-01-05', 620);
  await saveTime(member, '2027-01-06', 540);

  expect(await listFlaggedTimes(member)).toEqual([600, 540]);
});

test('moves the flag to a faster log that is back-dated', async () => {
  const member = await server.createMember();
  await saveTime(member, '2027-01-06', 600);

  await saveTime(member, '2027-01-04', 540);

  expect(await listFlaggedTimes(member)).toEqual([540]);
});

test('keeps the revision of a log whose flag changes', async () => {
  const member = await server.createMember();
  const log = await saveTime(member, '2027-01-06', 600);

  await saveTime(member, '2027-01-04', 540);

  expect(await listLogs(member)).toContainEqual(log);
});

test('hides records from a teammate', async () => {
  await saveTime(await server.createMember({ coachId }), '2027-01-04', 600);
  const teammate = await server.createMember({ coachId });

  const rows = await server.runAs(teammate, (transaction) =>
    transaction.selectFrom('personalRecords').selectAll().execute(),
  );

  expect(rows).toEqual([]);
});

test('requires a subscription', async () => {
  await expect(listRecords(await server.createVisitor())).rejects.toMatchObject({ status: 402 });
});
