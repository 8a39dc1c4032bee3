import { randomUUID } from 'node:crypto';
import {
  listBlockedMembersEndpoint,
  unblockMemberEndpoint,
} from '@coached/api/endpoints/moderation';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { describe, expect, test } from 'vitest';
import {
  blockMember,
  createTeammatePost,
  getPost,
  listFeedLogIds,
  saveComment,
  saveReaction,
} from '../../../test/feedFixtures.ts';
import { createFriendPair, sendFriendChallenge } from '../../../test/friendFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

function unblockMember(user, { userId }) {
  return user.call(unblockMemberEndpoint, { params: { userId } });
}

describe.each([
  ['viewer', 'author'],
  ['author', 'viewer'],
])('after the %s blocks the %s', (blockerRole, blockedRole) => {
  test('the viewer no longer sees the post', async () => {
    const fixture = await createTeammatePost(server);

    await blockMember(fixture[blockerRole], fixture[blockedRole]);

    expect(await listFeedLogIds(fixture.viewer)).toEqual([]);
  });

  test('the viewer cannot comment on the post', async () => {
    const fixture = await createTeammatePost(server);

    await blockMember(fixture[blockerRole], fixture[blockedRole]);

    await expect(saveComment(fixture.viewer, fixture.logId, 'Hi')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('the author no longer sees the reactions of the viewer', async () => {
    const fixture = await createTeammatePost(server);
    const { author, viewer, logId } = fixture;
    await saveComment(viewer, logId, 'Slow');
    await saveReaction(viewer, { logId, type: 'kudos' });

    await blockMember(fixture[blockerRole], fixture[blockedRole]);

    expect(await getPost(author, logId)).toMatchObject({ commentCount: 0, reactionCounts: [] });
  });
});

test('a block ends the friendship', async () => {
  const { ana, ben } = await createFriendPair(server);

  await blockMember(ben, ana);

  expect(
    await server.runSql('select * from friendships where requester_id = $1', [ana.userId]),
  ).toEqual([]);
});

test('a block ends the open friend challenges in both directions', async () => {
  const { ana, ben } = await createFriendPair(server);
  await sendFriendChallenge(ana, ben, libraryWorkouts[0].id);
  await sendFriendChallenge(ben, ana, libraryWorkouts[1].id);

  await blockMember(ana, ben);

  expect(
    await server.runSql('select * from friend_challenges where $1 in (from_id, to_id)', [
      ana.userId,
    ]),
  ).toEqual([]);
});

test('a member without a subscription who blocks twice has one block', async () => {
  const visitor = await server.createVisitor();
  const otherVisitor = await server.createVisitor({ displayName: 'Ana Silva' });

  await blockMember(visitor, otherVisitor);
  await blockMember(visitor, otherVisitor);

  expect((await visitor.call(listBlockedMembersEndpoint, { query: {} })).items).toEqual([
    { userId: otherVisitor.userId, displayName: 'Ana Silva', avatarUrl: null },
  ]);
});

test('unblocking shows the posts again', async () => {
  const { author, viewer, logId } = await createTeammatePost(server);
  await blockMember(viewer, author);

  await unblockMember(viewer, author);

  expect(await listFeedLogIds(viewer)).toEqual([logId]);
});

test('the blocked member cannot lift the block', async () => {
  const { author, viewer } = await createTeammatePost(server);
  await blockMember(author, viewer);

  await unblockMember(viewer, author);

  expect(await listFeedLogIds(viewer)).toEqual([]);
});

test('blocking the own id is invalid, also in upper case', async () => {
  const visitor = await server.createVisitor();

  await expect(
    blockMember(visitor, { userId: visitor.userId.toUpperCase() }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('blocking an unknown user is not found', async () => {
  const visitor = await server.createVisitor();

  await expect(blockMember(visitor, { userId: randomUUID() })).rejects.toMatchObject({
    code: 'not_found',
  });
});
