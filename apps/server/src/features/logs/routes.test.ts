import { randomUUID } from 'node:crypto';
import { listLogRevisionsEndpoint, listLogsEndpoint } from '@coached/api/endpoints/logs';
import { describe, expect, test } from 'vitest';
import { deleteLog, editLog, listLogs } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

describe('saving', () => {
  test('stores one log for concurrent requests with one clientId', async () => {
    const member = await server.createMember();
    const log = { clientId: randomUUID() };

    await Promise.all([member.saveLog(log), member.saveLog(log), member.saveLog(log)]);

    expect(await listLogs(member)).toHaveLength(1);
  });

  test('returns the stored log for a repeated clientId with other values', async () => {
    const member = await server.createMember();
    const log = await member.saveLog({
      durationSec: 600,
      distanceKm: 1.23456,
      note: 'Easy',
      rpe: 3,
    });

    expect(await member.saveLog({ clientId: log.clientId, durationSec: 900 })).toEqual(log);
  });

  test('keeps the logs of two members with one clientId apart', async () => {
    const { clientId } = await (await server.createMember()).saveLog({ note: 'First' });
    const otherMember = await server.createMember();

    expect(await otherMember.saveLog({ clientId, note: 'Second' })).toMatchObject({
      note: 'Second',
    });
  });

  test('derives the title and focus tags from the workout', async () => {
    const coach = await server.createCoach();
    const workout = await server.insertPick({
      coachId: coach.coachId,
      title: 'Squats and push-ups',
    });

    expect(await coach.saveLog({ workoutId: workout.id })).toMatchObject({
      title: 'Squats and push-ups',
      focusTags: ['upper', 'lower', 'full_body'],
    });
  });

  test('rejects a workout that the member cannot read', async () => {
    const draft = await server.insertWorkout({ coachId: (await server.createCoach()).coachId });
    const member = await server.createMember();

    await expect(member.saveLog({ workoutId: draft.id })).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['durationSec', 700 * 60],
    ['durationSec', 59],
    ['distanceKm', 0.0001],
    ['distanceKm', 301],
    ['activityType', null],
    ['rpe', 11],
    ['startedAt', '2027-01-14T00:00:00Z'],
    ['startedAt', '2027-02-30T12:00:00Z'],
  ])('rejects %s %j and names the field', async (field, value) => {
    const member = await server.createMember();

    await expect(member.saveLog({ [field]: value })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(field),
    });
  });
});

describe('at 2027-01-07T19:00Z in Pacific/Auckland', () => {
  async function saveLogAtNoon(date: string) {
    server.clock.setTime('2027-01-07T19:00:00Z');
    const member = await server.createMember();
    return member.saveLog({ startedAt: `${date}T12:00:00+13:00`, timezone: 'Pacific/Auckland' });
  }

  test('accepts a log on January 8', async () => {
    await expect(saveLogAtNoon('2027-01-08')).resolves.toMatchObject({ localDate: '2027-01-08' });
  });

  test('rejects a log on January 9', async () => {
    await expect(saveLogAtNoon('2027-01-09')).rejects.toMatchObject({ status: 400 });
  });
});

describe('gating', () => {
  async function createExpiredMember(expiresAt: string) {
    const member = await server.createMember();
    await server.runSql('update entitlements set expires_at = $1 where user_id = $2', [
      expiresAt,
      member.userId,
    ]);
    return member;
  }

  test('requires a subscription', async () => {
    const visitor = await server.createVisitor();

    await expect(visitor.saveLog()).rejects.toMatchObject({ status: 402 });
  });

  test('accepts a session that started 24 hours after the entitlement expired', async () => {
    const member = await createExpiredMember('2027-01-05T12:00:00Z');

    await expect(member.saveLog({ startedAt: '2027-01-06T12:00:00Z' })).resolves.toHaveProperty(
      'id',
    );
  });

  test('rejects a session that started later than that', async () => {
    const member = await createExpiredMember('2027-01-05T12:00:00Z');

    await expect(member.saveLog({ startedAt: '2027-01-06T12:00:01Z' })).rejects.toMatchObject({
      status: 402,
    });
  });
});

describe('editing and deleting', () => {
  test('changes only the fields of the edit', async () => {
    const member = await server.createMember();
    const log = await member.saveLog({ note: 'Windy', isShared: false });

    await editLog(member, log, { rpe: 8 });

    expect(await listLogs(member)).toEqual([{ ...log, rpe: 8, revision: expect.any(Number) }]);
  });

  test('moves the local date with startedAt', async () => {
    const member = await server.createMember();
    const log = await member.saveLog();

    expect(await editLog(member, log, { startedAt: '2027-01-10T08:00:00Z' })).toMatchObject({
      localDate: '2027-01-10',
    });
  });

  test('rejects an edit that makes the log invalid', async () => {
    const member = await server.createMember();

    await expect(
      editLog(member, await member.saveLog(), { activityType: null }),
    ).rejects.toMatchObject({ status: 400 });
  });

  test('does not edit the log of another member', async () => {
    const log = await (await server.createMember()).saveLog();

    await expect(editLog(await server.createMember(), log, { rpe: 1 })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('returns the deleted log', async () => {
    const member = await server.createMember();
    const log = await member.saveLog();

    expect(await deleteLog(member, log)).toEqual(log);
  });

  test('accepts a repeated deletion', async () => {
    const member = await server.createMember();
    const log = await member.saveLog();
    await deleteLog(member, log);

    await expect(deleteLog(member, log)).resolves.toEqual({});
  });

  test('does not restore a deleted log when its save is repeated', async () => {
    const member = await server.createMember();
    const log = await member.saveLog();
    await deleteLog(member, log);

    await expect(member.saveLog({ clientId: log.clientId })).rejects.toMatchObject({
      code: 'log_deleted',
    });
  });
});

describe('reading', () => {
  test('continues after the first 20 logs', async () => {
    const member = await server.createMember();
    await Promise.all(Array.from({ length: 21 }, () => member.saveLog()));
    const firstPage = await member.call(listLogsEndpoint, { query: {} });

    const secondPage = await member.call(listLogsEndpoint, {
      query: { cursor: firstPage.nextCursor },
    });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(21);
  });

  test('lists only the changes after a revision', async () => {
    const member = await server.createMember();
    const editedLog = await member.saveLog();
    const deletedLog = await member.saveLog();
    const unchangedLog = await member.saveLog();
    await editLog(member, editedLog, { rpe: 5 });
    await deleteLog(member, deletedLog);

    const { items } = await member.call(listLogRevisionsEndpoint, {
      query: { afterRevision: unchangedLog.revision },
    });

    expect(items).toMatchObject([
      { clientId: editedLog.clientId, log: { rpe: 5 } },
      { clientId: deletedLog.clientId, log: null },
    ]);
  });
});
