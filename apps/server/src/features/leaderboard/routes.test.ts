import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { getLeaderboardEndpoint } from '@coached/api/endpoints/leaderboard';
import { describe, expect, test } from 'vitest';
import { blockMember } from '../../../test/feedFixtures.ts';
import {
  addFriend,
  createFriendship,
  insertTeammateStreaks,
} from '../../../test/friendFixtures.ts';
import { saveLogsOn } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

const MONDAYS = ['2027-01-11', '2027-01-04', '2026-12-28'];

async function createMemberWithStreak(displayName: string, weekCount: number, coachId?: string) {
  const member = await server.createMember({ displayName, daysPerWeek: 1, coachId });
  await saveLogsOn(member, MONDAYS.slice(0, weekCount));
  return member;
}

/** Returns rows of rank, name and streak. */
async function listRows(member, scope: string) {
  const { items } = await member.call(getLeaderboardEndpoint, { query: { scope } });
  return items.map(({ rank, displayName, streakWeekCount }) => [
    rank,
    displayName,
    streakWeekCount,
  ]);
}

test('ties share a rank, and the next rank is skipped', async () => {
  const { coachId } = await server.createCoach();
  await createMemberWithStreak('Cy', 0, coachId);
  await createMemberWithStreak('Ben', 2, coachId);
  const ana = await createMemberWithStreak('Ana', 2, coachId);

  expect(await listRows(ana, 'teammates')).toEqual([
    [1, 'Ana', 2],
    [1, 'Ben', 2],
    [3, 'Cy', 0],
  ]);
});

test('the friends scope omits a teammate who has not accepted a request', async () => {
  const { coachId } = await server.createCoach();
  const ana = await createMemberWithStreak('Ana', 1, coachId);
  await createFriendship(ana, await createMemberWithStreak('Friend', 2));
  await addFriend(ana, await createMemberWithStreak('Teammate', 3, coachId));

  expect(await listRows(ana, 'friends')).toEqual([
    [1, 'Friend', 2],
    [2, 'Ana', 1],
  ]);
});

test('a member without a coach has no teammates', async () => {
  const ana = await createMemberWithStreak('Ana', 0);
  await createFriendship(ana, await createMemberWithStreak('Friend', 2));

  expect(await listRows(ana, 'teammates')).toEqual([[1, 'Ana', 0]]);
});

test.each(['friends', 'teammates'])(
  'among %s, a lapsed streak reads 0 without a write',
  async (scope) => {
    const { coachId } = await server.createCoach();
    const ana = await createMemberWithStreak('Ana', 0, coachId);
    await createFriendship(ana, await createMemberWithStreak('Ben', 3, coachId));

    server.clock.setTime('2027-01-24T23:59:59Z');
    expect(await listRows(ana, scope)).toEqual([
      [1, 'Ben', 3],
      [2, 'Ana', 0],
    ]);
    server.clock.setTime('2027-01-25T00:00:00Z');
    expect(await listRows(ana, scope)).toEqual([
      [1, 'Ana', 0],
      [1, 'Ben', 0],
    ]);
  },
);

test('long lapsed streaks do not displace a current one from the top 50', async () => {
  const coach = await server.createCoach();
  const { coachId } = coach;
  const expiresAt = '2027-01-11T00:00:00Z';
  await insertTeammateStreaks(server, { coachId, memberCount: 60, streakWeekCount: 30, expiresAt });
  await createMemberWithStreak('Ben', 1, coachId);

  const [firstRow] = await listRows(coach, 'teammates');

  expect(firstRow).toEqual([1, 'Ben', 1]);
});

describe('below the top 50', () => {
  /** 60 teammates and Ben are ahead of Ana. */
  async function createLargeCommunity() {
    const { coachId } = await server.createCoach();
    await insertTeammateStreaks(server, { coachId, memberCount: 60, streakWeekCount: 9 });
    const ben = await createMemberWithStreak('Ben', 2, coachId);
    return { coachId, ben, ana: await createMemberWithStreak('Ana', 1, coachId) };
  }

  test('the caller follows the top rows with the true rank', async () => {
    const { ana } = await createLargeCommunity();

    expect((await listRows(ana, 'teammates')).slice(49)).toEqual([
      [1, 'Teammate', 9],
      [62, 'Ana', 1],
    ]);
  });

  test.each([
    ['is tied', ({ ana }) => ana.saveLog({ startedAt: '2027-01-04T12:00:00Z' })],
    ['has left', ({ ben, coachId }) => ben.call(leaveCoachEndpoint, { params: { coachId } })],
    ['is deleted', ({ ben }) => ben.call(deleteAccountEndpoint, {})],
    ['has blocked the caller', ({ ana, ben }) => blockMember(ben, ana)],
  ])('a teammate who %s is not ahead', async (_description, applyChange) => {
    const community = await createLargeCommunity();

    await applyChange(community);

    const [rank] = (await listRows(community.ana, 'teammates')).at(-1);
    expect(rank).toBe(61);
  });
});

test('a blocked teammate has no row and leaves no gap in the ranks', async () => {
  const { coachId } = await server.createCoach();
  const ana = await createMemberWithStreak('Ana', 1, coachId);
  const ben = await createMemberWithStreak('Ben', 2, coachId);
  await blockMember(ana, ben);

  expect(await listRows(ana, 'teammates')).toEqual([[1, 'Ana', 1]]);
});

test('a member keeps the streak when the coach is deleted', async () => {
  const coach = await server.createCoach();
  const ana = await createMemberWithStreak('Ana', 2, coach.coachId);

  await coach.call(deleteAccountEndpoint, {});

  expect(await listRows(ana, 'teammates')).toEqual([[1, 'Ana', 2]]);
});

test('needs a subscription', async () => {
  const visitor = await server.createVisitor();

  await expect(listRows(visitor, 'friends')).rejects.toMatchObject({ status: 402 });
});
