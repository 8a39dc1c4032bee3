import { listChallengesEndpoint } from '@coached/api/endpoints/challenges';
import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { listFriendChallengesEndpoint } from '@coached/api/endpoints/friendChallenges';
import { listFriendshipsEndpoint } from '@coached/api/endpoints/friends';
import { listRecordsEndpoint } from '@coached/api/endpoints/records';
import { listScheduleEndpoint } from '@coached/api/endpoints/schedule';
import { getStreakEndpoint } from '@coached/api/endpoints/streaks';
import { getStudioHomeEndpoint } from '@coached/api/endpoints/studioHome';
import { expect, test } from 'vitest';
import { TEST_START_TIME } from '../../test/testClock.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { theCommute } from './content/dumbbellWorkouts.ts';
import { loadDemoData } from './loadDemoData.ts';

const emptyServer = await setUpTestServer();
const server = await setUpTestServer();
await loadDemoData(server.services, 'UTC');
const member = await server.createUser('member@example.com');
const coach = await server.createUser('coach@example.com');

test('creates two coaches and 40 subscribers', async () => {
  const rows = await server.runSql(
    'select role, count(*) from users join entitlements on user_id = id group by role order by role',
  );

  expect(rows).toEqual([
    { role: 'member', count: 40 },
    { role: 'coach', count: 2 },
  ]);
});

test('leaves the visitor without a subscription', async () => {
  const visitor = await server.createUser('visitor@example.com');

  await expect(visitor.call(listRecordsEndpoint, {})).rejects.toMatchObject({ status: 402 });
});

test('gives the visitor a full page of the feed', async () => {
  const visitor = await server.createUser('visitor@example.com');

  expect((await visitor.call(listFeedEndpoint, { query: {} })).items).toHaveLength(20);
});

test('gives the demo member a streak of 7 weeks', async () => {
  const streak = await member.call(getStreakEndpoint, {
    params: { userId: member.userId },
    query: {},
  });

  expect(streak).toMatchObject({ streakWeekCount: 7, weeklyGoal: 4 });
});

test('lets the demo member beat their first time in the benchmark', async () => {
  const records = await server.runSql(
    'select value from personal_records where user_id = $1 and workout_id = $2',
    [member.userId, theCommute.id],
  );

  expect(records.length).toBeGreaterThan(1);
});

test('gives the demo member friends and a request in each direction', async () => {
  const { items } = await member.call(listFriendshipsEndpoint, {});

  expect(new Set(items.map(({ relation }) => relation))).toEqual(
    new Set(['friend', 'incoming', 'outgoing']),
  );
});

test('gives the demo member open and completed friend challenges', async () => {
  const { items } = await member.call(listFriendChallengesEndpoint, {});

  expect(items.map(({ status }) => status).sort()).toEqual([
    'accepted',
    'completed',
    'completed',
    'sent',
  ]);
});

test('schedules a workout for the demo member today', async () => {
  const { items } = await member.call(listScheduleEndpoint, { query: {} });

  expect(items[0]).toMatchObject({ startsAt: '2027-01-13T18:30:00.000Z', status: 'planned' });
});

test('puts comments on the first page of the feed', async () => {
  const { items } = await member.call(listFeedEndpoint, { query: {} });

  expect(items.filter(({ commentCount }) => commentCount > 0).length).toBeGreaterThan(5);
});

test('runs a challenge in its third week, whose total equals a recount', async () => {
  const [{ id, coachId, logCount }] = await server.runSql(`
    select challenges.id, challenges.coach_id, count(*) as log_count
    from challenges
    join challenge_entries on challenge_id = challenges.id
    join workout_logs using (user_id)
    where start_date = '2026-12-28' and local_date >= start_date
    group by challenges.id`);

  const { items } = await member.call(listChallengesEndpoint, { params: { coachId }, query: {} });

  expect(items).toContainEqual(
    expect.objectContaining({ id, status: 'active', progressTotal: logCount }),
  );
});

test('records the total of the running challenge every 6 hours since its start', async () => {
  const [{ count }] = await server.runSql(`
    select count(*) from challenge_snapshots join challenges on id = challenge_id
    where start_date = '2026-12-28'`);

  expect(count).toBe(67);
});

test('fills the attention list with each reason', async () => {
  const { attentionItems } = await coach.call(getStudioHomeEndpoint, {});

  expect(new Set(attentionItems.map(({ reason }) => reason))).toEqual(
    new Set(['not_started', 'streak_lost', 'inactive']),
  );
});

test('leaves the coach an open report', async () => {
  expect(await coach.call(getStudioHomeEndpoint, {})).toMatchObject({ hasOpenReport: true });
});

test('dates no post or reaction in the future', async () => {
  const futureRows = await server.runSql(
    `select id from workout_logs where created_at > $1
    union all select id from reactions where created_at > $1`,
    [TEST_START_TIME],
  );

  expect(futureRows).toEqual([]);
});

test('queues no email or push', async () => {
  expect(await server.runSql('select task_identifier from graphile_worker.jobs')).toEqual([]);
});

test('changes nothing when it runs again on a later day', async () => {
  const listLogs = () => server.runSql('select * from workout_logs order by id');
  const logs = await listLogs();
  server.clock.setTime('2027-01-20T12:00:00.000Z');

  await loadDemoData(server.services, 'UTC');

  expect(await listLogs()).toEqual(logs);
});

test('stores nothing when a late step fails', async () => {
  await emptyServer.runSql('alter table reports add constraint reject_all check (false)');

  await expect(loadDemoData(emptyServer.services, 'UTC')).rejects.toThrow('reject_all');

  expect(await emptyServer.runSql('select id from users')).toEqual([]);
});
