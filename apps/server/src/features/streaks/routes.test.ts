import { saveProfileEndpoint } from '@coached/api/endpoints/profile';
import { getStreakEndpoint } from '@coached/api/endpoints/streaks';
import { expect, test } from 'vitest';
import { listLogs, saveLogsOn } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { TEST_PROFILE } from '../../../test/testUsers.ts';

const server = await setUpTestServer();

function getStreak(member, query = {}) {
  return member.call(getStreakEndpoint, { params: { userId: member.userId }, query });
}

test('returns the streak and the count of the current week', async () => {
  const member = await server.createMember({ daysPerWeek: 2 });
  await saveLogsOn(member, ['2027-01-04', '2027-01-06', '2027-01-11']);

  expect(await getStreak(member)).toEqual({
    streakWeekCount: 1,
    trainingDayCount: 1,
    weeklyGoal: 2,
  });
});

test('calculates the streak for the date that the device sends', async () => {
  const member = await server.createMember({ daysPerWeek: 2 });
  await saveLogsOn(member, ['2027-01-04', '2027-01-06', '2027-01-11']);

  expect(await getStreak(member, { today: '2027-01-18' })).toMatchObject({ streakWeekCount: 0 });
});

test('keeps the goal of earlier weeks after the goal is raised', async () => {
  const member = await server.createMember({ daysPerWeek: 2 });
  await saveLogsOn(member, ['2027-01-04', '2027-01-06', '2027-01-11', '2027-01-13']);
  server.clock.setTime('2027-01-19T12:00:00Z');

  await member.call(saveProfileEndpoint, { body: { ...TEST_PROFILE, daysPerWeek: 4 } });

  expect(await getStreak(member)).toMatchObject({ streakWeekCount: 2, weeklyGoal: 4 });
});

test('keeps the date of a log after the member changes time zone', async () => {
  const member = await server.createMember({ timezone: 'America/Los_Angeles' });
  await member.saveLog({ startedAt: '2027-01-11T06:00:00Z', timezone: 'America/Los_Angeles' });

  await member.call(saveProfileEndpoint, {
    body: { ...TEST_PROFILE, timezone: 'America/New_York' },
  });

  expect(await listLogs(member)).toMatchObject([{ localDate: '2027-01-10' }]);
});

test('stores the streak of concurrent saves, with its expiry at local midnight', async () => {
  const member = await server.createMember({ daysPerWeek: 3, timezone: 'Europe/Paris' });

  await saveLogsOn(member, ['2027-01-11', '2027-01-12', '2027-01-13']);

  expect(
    await server.runSql('select * from member_streaks where user_id = $1', [member.userId]),
  ).toMatchObject([{ streakWeekCount: 1, expiresAt: '2027-01-24T23:00:00.000Z' }]);
});

test('refuses the figures of another member', async () => {
  const { userId } = await server.createMember();
  const stranger = await server.createMember();

  await expect(getStreak({ ...stranger, userId })).rejects.toMatchObject({ status: 403 });
});
