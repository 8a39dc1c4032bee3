import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { getStudioHomeEndpoint } from '@coached/api/endpoints/studioHome';
import { describe, expect, test } from 'vitest';
import { deleteLog, saveLogsOn } from '../../../../test/logFixtures.ts';
import {
  createCoachedMember,
  insertMembers,
  sendCoachMessage,
} from '../../../../test/studioCommunityFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();

function getHome(coach) {
  return coach.call(getStudioHomeEndpoint, {});
}

describe('on 2027-01-13, the count of active members', () => {
  test.each([
    [1, ['2027-01-07']],
    [1, ['2027-01-01', '2027-01-12', '2027-01-13']],
    [0, ['2027-01-05']],
  ])('is %i for one member with logs on %j', async (expected, logDates) => {
    const { coach, member } = await createCoachedMember(server);

    await saveLogsOn(member, logDates);

    expect((await getHome(coach)).activeMemberCount).toBe(expected);
  });

  test.each([
    ['deletes the log', ({ member, log }) => deleteLog(member, log)],
    ['leaves', ({ member, coachId }) => member.call(leaveCoachEndpoint, { params: { coachId } })],
    ['deletes their account', ({ member }) => member.call(deleteAccountEndpoint, {})],
  ])('drops when the member %s', async (_action, performAction) => {
    const { coach, member } = await createCoachedMember(server);
    const log = await member.saveLog();

    await performAction({ member, log, coachId: coach.coachId });

    expect((await getHome(coach)).activeMemberCount).toBe(0);
  });
});

describe('at noon on 2027-01-13, the attention list', () => {
  test.each([
    { joinedAt: '2027-01-10T12:01:00Z', logDates: [], expected: [] },
    { joinedAt: '2027-01-10T12:00:00Z', logDates: [], expected: ['not_started'] },
    { joinedAt: '2027-01-08T12:00:00Z', logDates: ['2027-01-01'], expected: ['not_started'] },
    { joinedAt: '2026-12-01T12:00:00Z', logDates: ['2027-01-07'], expected: [] },
    { joinedAt: '2026-12-01T12:00:00Z', logDates: ['2027-01-06'], expected: ['inactive'] },
  ])(
    'gives $expected after joining at $joinedAt and logs on $logDates',
    async ({ logDates, expected, ...options }) => {
      const { coach, member } = await createCoachedMember(server, options);

      await saveLogsOn(member, logDates);

      expect((await getHome(coach)).attentionItems.map(({ reason }) => reason)).toEqual(expected);
    },
  );

  test('has at most 5 members for one reason', async () => {
    const coach = await server.createCoach();
    await insertMembers(server, coach, 6);

    expect((await getHome(coach)).attentionItems).toHaveLength(5);
  });

  test('omits the members of other coaches', async () => {
    await createCoachedMember(server);

    expect((await getHome(await server.createCoach())).attentionItems).toEqual([]);
  });
});

test.each([
  ['2027-01-24T23:59:00Z', 'inactive'],
  ['2027-01-25T00:00:00Z', 'streak_lost'],
  ['2027-02-01T00:00:00Z', 'inactive'],
])('at %s, a streak that ends on 2027-01-25 gives the one reason %s', async (time, reason) => {
  const { coach, member } = await createCoachedMember(server, { daysPerWeek: 1 });
  await saveLogsOn(member, ['2027-01-13']);

  server.clock.setTime(time);

  expect((await getHome(coach)).attentionItems).toMatchObject([{ userId: member.userId, reason }]);
});

test.each([
  ['2027-01-20T11:59:00Z', 0],
  ['2027-01-20T12:00:00Z', 1],
])(
  'at %s, a member messaged at noon on 2027-01-13 is listed %i times',
  async (time, expectedCount) => {
    const { coach, member } = await createCoachedMember(server);
    await sendCoachMessage(coach, member);

    server.clock.setTime(time);

    expect((await getHome(coach)).attentionItems).toHaveLength(expectedCount);
  },
);
