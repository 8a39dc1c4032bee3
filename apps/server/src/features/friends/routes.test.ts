import { randomUUID } from 'node:crypto';
import { unblockMemberEndpoint } from '@coached/api/endpoints/moderation';
import { describe, expect, test } from 'vitest';
import { blockMember } from '../../../test/feedFixtures.ts';
import {
  addFriend,
  createFriendPair,
  createMemberPair,
  deleteEntitlement,
  listFriendships,
  removeFriend,
} from '../../../test/friendFixtures.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

/** Ana has sent Ben a request. */
async function createRequest() {
  const { ana, ben } = await createMemberPair(server);
  const token = await registerTestDevice(ben);
  await addFriend(ana, ben);
  return { ana, ben, token };
}

async function deliverPushMessages(token: string) {
  await server.runQueuedJobs();
  return server.takePushMessages(token);
}

describe('a request', () => {
  test('is outgoing for its requester and incoming for its addressee', async () => {
    const { ana, ben } = await createRequest();

    expect(await listFriendships(ana)).toMatchObject([
      { userId: ben.userId, relation: 'outgoing' },
    ]);
    expect(await listFriendships(ben)).toMatchObject([
      { userId: ana.userId, relation: 'incoming' },
    ]);
  });

  test('is accepted by a request in the other direction', async () => {
    const { ana, ben } = await createRequest();

    expect(await addFriend(ben, { userId: ana.userId.toUpperCase() })).toEqual({
      requesterId: ana.userId,
      addresseeId: ben.userId,
      status: 'accepted',
    });
  });

  test('is accepted by a concurrent request in the other direction', async () => {
    const { ana, ben } = await createMemberPair(server);

    await Promise.all([addFriend(ana, ben), addFriend(ben, ana)]);

    expect(await listFriendships(ana)).toMatchObject([{ relation: 'friend' }]);
  });

  test('notifies once, however often it is repeated or withdrawn', async () => {
    const { ana, ben, token } = await createRequest();

    await addFriend(ana, ben);
    await removeFriend(ana, ben);
    await addFriend(ana, ben);

    expect(await deliverPushMessages(token)).toEqual([
      {
        type: 'friend_request',
        id: ana.userId,
        title: 'New friend request',
        body: 'Ana Silva wants to be your friend.',
      },
    ]);
  });

  test('disappears for both members when it is withdrawn', async () => {
    const { ana, ben } = await createRequest();

    await removeFriend(ana, ben);

    expect([await listFriendships(ana), await listFriendships(ben)]).toEqual([[], []]);
  });

  test('cannot be accepted after it is withdrawn', async () => {
    const { ana, ben } = await createRequest();
    await removeFriend(ana, ben);

    expect(await addFriend(ben, ana)).toMatchObject({ requesterId: ben.userId, status: 'pending' });
  });

  test('cannot be accepted by its requester under row-level security', async () => {
    const { ana } = await createRequest();

    const update = server.runAs(ana, (transaction) =>
      transaction.updateTable('friendships').set({ status: 'accepted' }).execute(),
    );

    await expect(update).rejects.toThrow('row-level security');
  });

  test('to oneself is invalid', async () => {
    const member = await server.createMember();

    await expect(addFriend(member, member)).rejects.toMatchObject({ status: 400 });
  });

  test.each([
    ['does not exist', async () => ({ userId: randomUUID() })],
    ['has not completed onboarding', () => server.createUser()],
  ])('to a user who %s is not found', async (_description, createAddressee) => {
    const member = await server.createMember();

    await expect(addFriend(member, await createAddressee())).rejects.toMatchObject({ status: 404 });
  });

  test('beyond 500 friends and sent requests is refused and saves nothing', async () => {
    const { ana, ben } = await createMemberPair(server);
    await server.runSql(
      `with addressees as (insert into users (display_name) select 'A' from generate_series(1, 500) returning id)
       insert into friendships (requester_id, addressee_id) select $1, id from addressees`,
      [ana.userId],
    );

    await expect(addFriend(ana, ben)).rejects.toMatchObject({ code: 'friend_limit_reached' });
    expect(await listFriendships(ben)).toEqual([]);
  });
});

describe('a declined request', () => {
  test('still reads as outgoing to its requester', async () => {
    const { ana, ben } = await createRequest();

    await removeFriend(ben, ana);

    expect(await listFriendships(ana)).toMatchObject([{ relation: 'outgoing' }]);
  });

  test('does not reach its addressee again when it is withdrawn and repeated', async () => {
    const { ana, ben, token } = await createRequest();
    await removeFriend(ben, ana);

    await removeFriend(ana, ben);
    await addFriend(ana, ben);

    expect(await listFriendships(ben)).toEqual([]);
    expect(await deliverPushMessages(token)).toHaveLength(1);
  });

  test('is not reset when its requester blocks and unblocks the addressee', async () => {
    const { ana, ben } = await createRequest();
    await removeFriend(ben, ana);

    await blockMember(ana, ben);
    await ana.call(unblockMemberEndpoint, { params: { userId: ben.userId } });
    await addFriend(ana, ben);

    expect(await listFriendships(ben)).toEqual([]);
  });

  test('can still be accepted by its addressee', async () => {
    const { ana, ben } = await createRequest();
    await removeFriend(ben, ana);

    expect(await addFriend(ben, ana)).toMatchObject({ status: 'accepted' });
  });
});

test('a friend sees the time of an unshared log, and nothing else about it', async () => {
  const { ana, ben } = await createFriendPair(server);
  await ben.saveLog({ startedAt: '2027-01-12T07:00:00Z', isShared: false, note: 'Sore', rpe: 9 });

  expect(await listFriendships(ana)).toEqual([
    {
      userId: ben.userId,
      displayName: 'Ben Cole',
      avatarUrl: null,
      relation: 'friend',
      lastTrainedAt: '2027-01-12T07:00:00.000Z',
    },
  ]);
});

test('neither member can send a request after a block', async () => {
  const { ana, ben } = await createMemberPair(server);
  await blockMember(ana, ben);

  await expect(addFriend(ben, ana)).rejects.toMatchObject({ status: 404 });
  await expect(addFriend(ana, ben)).rejects.toMatchObject({ status: 404 });
});

describe('without a subscription', () => {
  test('accepting a request is refused', async () => {
    const { ana, ben } = await createRequest();
    await deleteEntitlement(server, ben);

    await expect(addFriend(ben, ana)).rejects.toMatchObject({ status: 402 });
  });

  test('the list has no last-trained times', async () => {
    const { ana } = await createFriendPair(server);
    await deleteEntitlement(server, ana);

    const [friend] = await listFriendships(ana);

    expect(friend).not.toHaveProperty('lastTrainedAt');
  });

  test('unfriending ends the friendship for both members', async () => {
    const { ana, ben } = await createFriendPair(server);
    await deleteEntitlement(server, ana);

    await removeFriend(ana, ben);

    expect([await listFriendships(ana), await listFriendships(ben)]).toEqual([[], []]);
  });
});
