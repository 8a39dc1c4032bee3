import { getCommunityEndpoint, joinCoachEndpoint } from '@coached/api/endpoints/coaches';
import {
  listCoachedMembersEndpoint,
  removeMemberEndpoint,
} from '@coached/api/endpoints/studioMembers';
import { describe, expect, test } from 'vitest';
import { createCoachedMember, insertMembers } from '../../../../test/studioCommunityFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();

function listMembers(coach, query = {}) {
  return coach.call(listCoachedMembersEndpoint, { query });
}

function removeMember(coach, { userId }) {
  return coach.call(removeMemberEndpoint, { params: { userId } });
}

test('a member’s streak and last-trained time include unshared logs', async () => {
  const { coach, member } = await createCoachedMember(server, { daysPerWeek: 1 });

  await member.saveLog({ startedAt: '2027-01-12T07:00:00Z', isShared: false });

  expect((await listMembers(coach)).items).toMatchObject([
    { streakWeekCount: 1, lastTrainedAt: '2027-01-12T07:00:00.000Z' },
  ]);
});

describe('in a community of 1,001 members', async () => {
  const { coach } = await createCoachedMember(server, { displayName: 'José O’Neil' });
  await insertMembers(server, coach, 1000);

  test.each([
    ['jose', ['José O’Neil']],
    ['  ONEIL jo ', ['José O’Neil']],
    ['member 1000', ['Member 1000']],
    ['%', []],
    ["'; --\\", []],
  ])('the search "%s" finds %j', async (search, expected) => {
    const { items } = await listMembers(coach, { search });

    expect(items.map(({ displayName }) => displayName)).toEqual(expected);
  });

  test.each(['', 'member', 'member 1'])(
    'two pages of the search "%s" do not overlap',
    async (search) => {
      const firstPage = await listMembers(coach, { search });
      const secondPage = await listMembers(coach, { search, cursor: firstPage.nextCursor });

      const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
      expect(new Set(userIds).size).toBe(40);
    },
  );
});

describe('a removed member', async () => {
  const { coach, member } = await createCoachedMember(server);
  await removeMember(coach, member);

  test('is not listed', async () => {
    expect((await listMembers(coach)).items).toEqual([]);
  });

  test('has no community', async () => {
    expect(await member.call(getCommunityEndpoint, {})).toMatchObject({ coach: null });
  });

  test('cannot rejoin', async () => {
    await expect(
      member.call(joinCoachEndpoint, { params: { coachId: coach.coachId } }),
    ).rejects.toMatchObject({ code: 'member_removed' });
  });
});

describe('another coach', async () => {
  const { member } = await createCoachedMember(server, { displayName: 'Ana Silva' });
  const otherCoach = await server.createCoach();

  test.each(['', 'ana'])('does not find the member with the search "%s"', async (search) => {
    expect((await listMembers(otherCoach, { search })).items).toEqual([]);
  });

  test('cannot remove the member', async () => {
    await expect(removeMember(otherCoach, member)).rejects.toMatchObject({ code: 'not_found' });
  });
});
