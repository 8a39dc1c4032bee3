import { randomUUID } from 'node:crypto';
import { leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  createTeammatePost,
  getPost,
  listFeedLogIds,
  saveComment,
} from '../../../test/feedFixtures.ts';
import { addFriend, createFriendship } from '../../../test/friendFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { selectFeedPage } from './postQueries.ts';

const server = await setUpTestServer();

describe('visibility', () => {
  test.each(['author', 'viewer', 'coach'])('the %s sees a post of the community', async (role) => {
    const fixture = await createTeammatePost(server);

    expect(await listFeedLogIds(fixture[role])).toEqual([fixture.logId]);
  });

  test('a friend sees a post of another community', async () => {
    const { author, logId } = await createTeammatePost(server);
    const friend = await server.createMember();
    await createFriendship(friend, author);

    expect(await listFeedLogIds(friend)).toEqual([logId]);
  });

  test('a teammate who is also a friend sees a post once', async () => {
    const { author, viewer, logId } = await createTeammatePost(server);
    await createFriendship(viewer, author);

    expect(await listFeedLogIds(viewer)).toEqual([logId]);
  });

  test('a teammate without a subscription reads the feed', async () => {
    const { coach, logId } = await createTeammatePost(server);
    const visitor = await server.createVisitor({ coachId: coach.coachId });

    expect(await listFeedLogIds(visitor)).toEqual([logId]);
  });

  test('an unanswered friend request reveals no post', async () => {
    const { author, logId } = await createTeammatePost(server);
    const requester = await server.createMember();
    await addFriend(requester, author);

    expect(await listFeedLogIds(requester)).toEqual([]);
    await expect(getPost(requester, logId)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a member who has left no longer sees the posts of the community', async () => {
    const { coach, viewer } = await createTeammatePost(server);

    await viewer.call(leaveCoachEndpoint, { params: { coachId: coach.coachId } });

    expect(await listFeedLogIds(viewer)).toEqual([]);
  });

  test.each(['author', 'viewer', 'coach'])(
    'an unshared log is not in the feed of the %s',
    async (role) => {
      const fixture = await createTeammatePost(server, { isShared: false });

      expect(await listFeedLogIds(fixture[role])).toEqual([]);
    },
  );
});

describe('content', () => {
  test('a post has the title, duration, score and record of its log', async () => {
    const { coach, author, viewer } = await createTeammatePost(server);
    const workout = await server.insertPick({ coachId: coach.coachId, title: 'Engine Room' });
    const log = await author.saveLog({ workoutId: workout.id, durationSec: 600, rounds: 7 });

    expect(await getPost(viewer, log.id)).toMatchObject({
      author: { displayName: 'Ana Silva' },
      title: 'Engine Room',
      durationSec: 600,
      rounds: 7,
      hasRecord: true,
    });
  });

  test.each([
    ['viewer', '/v1/feed'],
    ['viewer', '/v1/posts/:logId'],
    ['viewer', '/v1/posts/:logId/comments'],
    ['coach', '/v1/feed'],
    ['coach', '/v1/posts/:logId'],
    ['coach', '/v1/posts/:logId/comments'],
  ])('the %s gets no note, RPE, loads or email address from %s', async (role, path) => {
    const [movement] = await server.runSql('select id from movements limit 1');
    const loads = [{ movementId: movement.id, loadKg: 83.25 }];
    const fixture = await createTeammatePost(server, { note: 'Sore knee', rpe: 9, loads });
    await saveComment(fixture.author, fixture.logId, 'Thanks');

    const { body } = await server.http.inject({
      url: path.replace(':logId', fixture.logId),
      headers: { authorization: `Bearer ${fixture[role].accessToken}` },
    });

    expect(body).toContain('Ana Silva');
    expect(body).not.toMatch(/note|Sore knee|rpe|load|83\.25|@/i);
  });
});

describe('paging', () => {
  /** Returns the sort keys of `postCount` posts, `intervalMinutes` apart, that end at noon. */
  function insertPosts({ userId, coachId, postCount, intervalMinutes }) {
    return server.runSql(
      `insert into workout_logs (user_id, coach_id, client_id, kind, activity_type, title,
         focus_tags, started_at, timezone, local_date, duration_sec, created_at)
       select $1, $2, gen_random_uuid(), 'activity', 'run', 'Run', '{}', '2027-01-12', 'UTC',
         '2027-01-12', 600, timestamptz '2027-01-12 12:00Z' - n * $4 * interval '1 minute'
       from generate_series(1, $3) as n
       returning id, created_at`,
      [userId, coachId, postCount, intervalMinutes],
    );
  }

  async function listAllLogIds(user, cursor?: string) {
    const { items, nextCursor } = await user.call(listFeedEndpoint, { query: { cursor } });
    const laterLogIds = nextCursor === null ? [] : await listAllLogIds(user, nextCursor);
    return [...items.map(({ logId }) => logId), ...laterLogIds];
  }

  test.each([
    ['the community posts more often', 1, 7],
    ['the friend posts more often', 7, 1],
    ['all posts have one timestamp', 0, 0],
  ])(
    'lists every post once, newest first, when %s',
    async (_case, communityMinutes, friendMinutes) => {
      const { userId, coachId } = await server.createCoach();
      const viewer = await server.createMember({ coachId });
      const friend = await server.createMember();
      await createFriendship(viewer, friend);
      const posts = [
        ...(await insertPosts({
          userId,
          coachId,
          postCount: 45,
          intervalMinutes: communityMinutes,
        })),
        ...(await insertPosts({
          userId: friend.userId,
          coachId: null,
          postCount: 45,
          intervalMinutes: friendMinutes,
        })),
      ];
      const expectedLogIds = posts
        .toSorted((first, second) =>
          first.createdAt + first.id < second.createdAt + second.id ? 1 : -1,
        )
        .map(({ id }) => id);

      expect(await listAllLogIds(viewer)).toEqual(expectedLogIds);
    },
  );

  async function getLogReadCount(transaction) {
    const { rows } = await sql`select seq_tup_read + idx_tup_fetch as read_count
      from pg_stat_xact_user_tables where relname = 'workout_logs'`.execute(transaction);
    return rows[0].readCount;
  }

  test('a page in the middle of 4,000 posts reads fewer than 200 logs', async () => {
    const coach = await server.createCoach();
    const friend = await server.createMember();
    await createFriendship(coach, friend);
    await insertPosts({ ...coach, postCount: 2000, intervalMinutes: 60 });
    await insertPosts({ ...friend, coachId: null, postCount: 2000, intervalMinutes: 60 });
    await server.runSql('analyze workout_logs');
    const afterKey = { createdAt: '2026-12-01T00:00:00Z', id: randomUUID() };

    const readCount = await server.runAs(coach, async (transaction) => {
      const initialReadCount = await getLogReadCount(transaction);
      await selectFeedPage(transaction, afterKey).execute();
      return (await getLogReadCount(transaction)) - initialReadCount;
    });

    expect(readCount).toBeGreaterThan(20);
    expect(readCount).toBeLessThan(200);
  });

  test('rejects a malformed cursor', async () => {
    const member = await server.createVisitor();

    await expect(listAllLogIds(member, 'page-2')).rejects.toMatchObject({ code: 'invalid_input' });
  });
});
