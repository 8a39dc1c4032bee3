import { listScheduleEndpoint } from '@coached/api/endpoints/schedule';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { describe, expect, test } from 'vitest';
import {
  deleteScheduleEntry,
  listSchedule,
  scheduleWorkout,
} from '../../../test/scheduleFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const [workout] = libraryWorkouts;
const workoutId = workout.id;

async function createMemberWithEntry(entryFields = {}, profile = {}) {
  const member = await server.createMember(profile);
  return { member, entry: await scheduleWorkout(member, { workoutId, ...entryFields }) };
}

describe('saving', () => {
  test('replaces the entry with the same id, in either letter case', async () => {
    const { member, entry } = await createMemberWithEntry({ reminderMin: 15 });

    await scheduleWorkout(member, { id: entry.id.toUpperCase(), workoutId, reminderMin: 60 });

    expect(await listSchedule(member)).toMatchObject([{ id: entry.id, reminderMin: 60, workout }]);
  });

  test('requires a subscription', async () => {
    const visitor = await server.createVisitor();

    await expect(scheduleWorkout(visitor, { workoutId })).rejects.toMatchObject({ status: 402 });
  });

  test.each([{ reminderMin: 10 }, { startsAt: '2027-02-30T10:00:00Z' }])(
    'rejects %j',
    async (fields) => {
      await expect(createMemberWithEntry(fields)).rejects.toMatchObject({ status: 400 });
    },
  );

  test('converts startsAt to UTC', async () => {
    const { entry } = await createMemberWithEntry({ startsAt: '2027-01-14T14:00:00+14:00' });

    expect(entry.startsAt).toBe('2027-01-14T00:00:00.000Z');
  });

  test('rejects a coach’s unpublished workout', async () => {
    const { coachId } = await server.createCoach();
    const { id } = await server.insertWorkout({ coachId });

    await expect(createMemberWithEntry({ workoutId: id })).rejects.toMatchObject({ status: 404 });
  });

  test('rejects the id of another member’s entry', async () => {
    const { entry } = await createMemberWithEntry();

    await expect(createMemberWithEntry({ id: entry.id })).rejects.toMatchObject({ status: 403 });
  });
});

describe('deleting', () => {
  test('can be repeated', async () => {
    const { member, entry } = await createMemberWithEntry();

    await deleteScheduleEntry(member, entry);
    await deleteScheduleEntry(member, entry);

    expect(await listSchedule(member)).toEqual([]);
  });

  test('keeps another member’s entry', async () => {
    const { member, entry } = await createMemberWithEntry();

    await deleteScheduleEntry(await server.createVisitor(), entry);

    expect(await listSchedule(member)).toHaveLength(1);
  });
});

describe('listing', () => {
  test('omits the entries of other members', async () => {
    await createMemberWithEntry();

    expect(await listSchedule(await server.createVisitor())).toEqual([]);
  });

  test.each([
    [{ startsFrom: '2027-01-13T18:00:00Z' }, 1],
    [{ startsFrom: '2027-01-13T18:00:01Z' }, 0],
    [{ startsBefore: '2027-01-13T18:00:00Z' }, 0],
    [{ startsBefore: '2027-01-13T18:00:01Z' }, 1],
  ])('the range %j contains an entry at 18:00 %i times', async (range, expectedCount) => {
    const { member } = await createMemberWithEntry({ startsAt: '2027-01-13T18:00:00Z' });

    expect(await listSchedule(member, range)).toHaveLength(expectedCount);
  });

  test('pages through entries with one start time', async () => {
    const member = await server.createMember();
    const entries = await Promise.all(
      Array.from({ length: 21 }, () => scheduleWorkout(member, { workoutId })),
    );

    const { items, nextCursor } = await member.call(listScheduleEndpoint, { query: {} });
    const laterItems = await listSchedule(member, { cursor: nextCursor });

    expect([...items, ...laterItems].map(({ id }) => id)).toEqual(
      entries.map(({ id }) => id).sort(),
    );
  });

  test.each([
    ['UTC', 'planned'],
    ['Pacific/Auckland', 'missed'],
  ])('at noon UTC, an entry of 06:00 UTC for a member in %s is %s', async (timezone, status) => {
    const { member } = await createMemberWithEntry(
      { startsAt: '2027-01-13T06:00:00Z' },
      { timezone },
    );

    expect(await listSchedule(member)).toMatchObject([{ status }]);
  });

  test('a log that syncs late makes a missed entry done', async () => {
    const timezone = 'America/Los_Angeles';
    const { member } = await createMemberWithEntry(
      { startsAt: '2027-01-10T22:00:00-08:00' },
      { timezone },
    );

    await member.saveLog({ workoutId, startedAt: '2027-01-10T07:00:00-08:00', timezone });

    expect(await listSchedule(member)).toMatchObject([{ status: 'done' }]);
  });
});
