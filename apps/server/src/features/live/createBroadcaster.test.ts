import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { signOutEndpoint } from '@coached/api/endpoints/auth';
import { joinCoachEndpoint, leaveCoachEndpoint } from '@coached/api/endpoints/coaches';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestChallenge } from '../../../test/challengeFixtures.ts';
import { connectAs } from '../../../test/liveFixtures.ts';
import { setUpTestServer, startTestServer } from '../../../test/testServer.ts';

// Requests go to `server` and sockets to `socketServer`. They share only the database.
const server = await setUpTestServer();
const socketServer = await startTestServer(server.databaseUrl);
afterAll(() => socketServer.stop());

const ONE_POST = { type: 'new_posts', postCount: 1 };

async function createFriend(user, options = {}) {
  const friend = await server.createMember(options);
  await server.insertRows('friendships', {
    requesterId: user.userId,
    addresseeId: friend.userId,
    status: 'accepted',
  });
  return friend;
}

/** Returns a connected participant of a challenge, and another participant. */
async function connectParticipant() {
  const challenge = await createTestChallenge(server);
  const member = await challenge.createParticipant();
  const teammate = await challenge.createParticipant();
  await waitUntilDelivered();
  return { challenge, member, teammate, socket: await connectAs(socketServer, member) };
}

/** Events are delivered in order, so the arrival of a marker shows that all earlier ones were sent. */
async function waitUntilDelivered() {
  const { coach, id } = await createTestChallenge(server);
  const markerSocket = await connectAs(socketServer, coach);
  server.services.liveEvents.publish({ type: 'challenge_changed', challengeId: id });
  await markerSocket.takeMessagesUntil({ challengeId: id });
}

async function takeUpdates(socket) {
  await waitUntilDelivered();
  return socket.takeMessages().filter(({ type }) => type !== 'resync' && type !== 'heartbeat');
}

describe('a socket receives', () => {
  test('the new total and a post count for a log, and none of its fields', async () => {
    const { challenge, teammate, socket } = await connectParticipant();

    await teammate.saveLog({ note: 'Sore knee', rpe: 9 });

    expect(await takeUpdates(socket)).toEqual([
      {
        type: 'challenge_progress',
        challengeId: challenge.id,
        progressTotal: 1,
        goalTarget: 10,
        participantCount: 2,
        progressRevision: 3,
      },
      ONE_POST,
    ]);
  });

  test('one message for many simultaneous changes of a challenge', async () => {
    const { challenge, socket } = await connectParticipant();

    // PostgreSQL would merge identical payloads by itself, so each gets an index.
    await server.runSql(
      `select pg_notify('live_events', json_build_object(
         'type', 'challenge_changed', 'challengeId', $1::text, 'index', generate_series(1, 50)
       )::text)`,
      [challenge.id],
    );

    expect(await takeUpdates(socket)).toHaveLength(1);
  });

  test('the lower participant count after an account deletion', async () => {
    const { teammate, socket } = await connectParticipant();

    await teammate.call(deleteAccountEndpoint, {});

    expect(await takeUpdates(socket)).toMatchObject([{ participantCount: 1 }]);
  });

  test.each([
    ['a friend in no community', ({ member }) => createFriend(member)],
    [
      'a friend who is also a teammate',
      ({ member, challenge }) => createFriend(member, { coachId: challenge.coachId }),
    ],
    ['the coach', ({ challenge }) => challenge.coach],
  ])('a count of one for a post of %s', async (_author, getAuthor) => {
    const context = await connectParticipant();

    await (await getAuthor(context)).saveLog();

    expect(await takeUpdates(context.socket)).toEqual([ONE_POST]);
  });

  test('the posts of a community that its user joined while connected', async () => {
    const coach = await server.createCoach();
    const visitor = await server.createVisitor();
    const socket = await connectAs(socketServer, visitor);

    await visitor.call(joinCoachEndpoint, { params: { coachId: coach.coachId } });
    await coach.saveLog();

    expect(await takeUpdates(socket)).toEqual([ONE_POST]);
  });
});

describe('a socket receives no post count', () => {
  test.each([
    ['a log of its own user', ({ member }) => member.saveLog()],
    ['an unshared log', ({ teammate }) => teammate.saveLog({ isShared: false })],
    ['a log in another community', async () => (await server.createCoach()).saveLog()],
  ])('for %s', async (_log, saveLog) => {
    const context = await connectParticipant();

    await saveLog(context);

    expect(await takeUpdates(context.socket)).not.toContainEqual(ONE_POST);
  });

  test('for a stranger when neither has a community', async () => {
    const socket = await connectAs(socketServer, await server.createVisitor());

    await (await server.createMember()).saveLog();

    expect(await takeUpdates(socket)).toEqual([]);
  });

  test.each([
    ['member', 'teammate'],
    ['teammate', 'member'],
  ])('after the %s blocks the %s', async (blocker, blocked) => {
    const { socket, ...users } = await connectParticipant();

    await server.insertRows('userBlocks', {
      blockerId: users[blocker].userId,
      blockedId: users[blocked].userId,
    });
    await users.teammate.saveLog();

    expect(await takeUpdates(socket)).toMatchObject([{ type: 'challenge_progress' }]);
  });

  test('after the friendship ends', async () => {
    const member = await server.createMember();
    const friend = await createFriend(member);
    const socket = await connectAs(socketServer, member);

    await server.runSql('delete from friendships where requester_id = $1', [member.userId]);
    await friend.saveLog();

    expect(await takeUpdates(socket)).toEqual([]);
  });
});

test.each([
  ['leaves', (member, coachId) => member.call(leaveCoachEndpoint, { params: { coachId } })],
  [
    'is removed',
    ({ userId }) =>
      server.runSql(
        `update memberships set status = 'left', is_removed = true where user_id = $1`,
        [userId],
      ),
  ],
])(
  'a socket receives nothing from a community after its user %s',
  async (_change, endMembership) => {
    const { challenge, member, teammate, socket } = await connectParticipant();

    await endMembership(member, challenge.coachId);
    await teammate.saveLog();

    expect(await takeUpdates(socket)).toEqual([]);
  },
);

test.each([
  ['is deleted', (user) => user.call(deleteAccountEndpoint, {}), 4401],
  [
    'signs out',
    ({ refreshToken }) => server.call(signOutEndpoint, { body: { refreshToken } }),
    4401,
  ],
  [
    'is suspended',
    ({ userId }) => server.runSql('update users set suspended_at = now() where id = $1', [userId]),
    4403,
  ],
])('a socket closes when its user %s', async (_change, revokeAccess, expectedCode) => {
  const user = await server.createUser();
  const socket = await connectAs(socketServer, user);

  await revokeAccess(user);

  expect(await socket.waitForCloseCode()).toBe(expectedCode);
});
