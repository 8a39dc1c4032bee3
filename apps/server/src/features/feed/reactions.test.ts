import { randomUUID } from 'node:crypto';
import {
  deleteReactionBySymbolEndpoint,
  deleteReactionEndpoint,
  listCommentsEndpoint,
} from '@coached/api/endpoints/feed';
import { describe, expect, test } from 'vitest';
import {
  createTeammatePost,
  getPost,
  insertComments,
  listCommentTexts,
  saveComment,
  saveReaction,
} from '../../../test/feedFixtures.ts';
import { deleteEntitlement } from '../../../test/friendFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

function listStoredReactions(logId: string) {
  return server.runSql('select * from reactions where log_id = $1', [logId]);
}

function deleteReaction(user, { id }) {
  return user.call(deleteReactionEndpoint, { params: { reactionId: id } });
}

describe('kudos and emoji', () => {
  test('a post counts each symbol and marks those of the viewer', async () => {
    const { coach, viewer, logId } = await createTeammatePost(server);
    await saveReaction(viewer, { logId, type: 'kudos' });
    await saveReaction(coach, { logId, type: 'kudos' });
    await saveReaction(coach, { logId, type: 'emoji', emoji: '🔥' });

    expect(new Set((await getPost(viewer, logId)).reactionCounts)).toEqual(
      new Set([
        { symbol: 'kudos', count: 2, isGiven: true },
        { symbol: '🔥', count: 1, isGiven: false },
      ]),
    );
  });

  test.each([{ type: 'kudos' }, { type: 'emoji', emoji: '💪' }])(
    'two devices that give the same $type at once get one reaction',
    async (fields) => {
      const { viewer, logId } = await createTeammatePost(server);
      const body = { logId, ...fields };

      const [first, second] = await Promise.all([
        saveReaction(viewer, body),
        saveReaction(viewer, body),
      ]);

      expect(second).toEqual(first);
    },
  );

  test.each([
    ['kudos', '❤️'],
    ['❤️', 'kudos'],
  ])('deleting %s without its id leaves %s', async (symbol, remainingSymbol) => {
    const { viewer, logId } = await createTeammatePost(server);
    await saveReaction(viewer, { logId, type: 'kudos' });
    await saveReaction(viewer, { logId, type: 'emoji', emoji: '❤️' });

    await viewer.call(deleteReactionBySymbolEndpoint, { params: { logId, symbol } });

    expect((await getPost(viewer, logId)).reactionCounts).toMatchObject([
      { symbol: remainingSymbol },
    ]);
  });
});

describe('comments', () => {
  test('accepts 280 copies of U+1F4AA, not counting the spaces around them', async () => {
    const { viewer, logId } = await createTeammatePost(server);

    await saveComment(viewer, logId, ` ${'💪'.repeat(280)}\n`);

    expect(await listCommentTexts(viewer, logId)).toEqual(['💪'.repeat(280)]);
  });

  test('a repeated reactionId returns the stored comment', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    const comment = await saveComment(viewer, logId, 'First');

    const repeat = saveReaction(
      viewer,
      { logId, type: 'comment', text: 'Second' },
      comment.id.toUpperCase(),
    );

    expect(await repeat).toEqual(comment);
  });

  test('the reactionId of another member is a conflict', async () => {
    const { author, viewer, logId } = await createTeammatePost(server);
    const { id } = await saveComment(author, logId, 'First');

    const request = saveReaction(viewer, { logId, type: 'comment', text: 'Second' }, id);

    await expect(request).rejects.toMatchObject({ code: 'conflict' });
  });

  test('the second page holds the comments before the newest 20', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    await insertComments(server, { logId, userId: viewer.userId, commentCount: 22 });
    const params = { logId };
    const { nextCursor } = await viewer.call(listCommentsEndpoint, { params, query: {} });

    expect(
      await viewer.call(listCommentsEndpoint, { params, query: { cursor: nextCursor } }),
    ).toMatchObject({
      items: [{ text: 'Comment 2' }, { text: 'Comment 1' }],
      nextCursor: null,
    });
  });

  test('deleting an own comment needs no subscription', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    const comment = await saveComment(viewer, logId, 'Nice');
    await deleteEntitlement(server, viewer);

    await deleteReaction(viewer, comment);

    expect(await listStoredReactions(logId)).toEqual([]);
  });

  test('deleting a comment that is already gone succeeds', async () => {
    expect(await deleteReaction(await server.createVisitor(), { id: randomUUID() })).toEqual({});
  });

  test('a member cannot delete the comment of another', async () => {
    const { author, viewer, logId } = await createTeammatePost(server);
    const comment = await saveComment(viewer, logId, 'Nice');

    await expect(deleteReaction(author, comment)).rejects.toMatchObject({ code: 'forbidden' });
    expect(await listCommentTexts(viewer, logId)).toEqual(['Nice']);
  });
});

describe('a refused reaction saves nothing', () => {
  test.each([
    [
      '281 copies of U+1F4AA',
      { type: 'comment', text: '💪'.repeat(281) },
      'at most 280 characters',
    ],
    ['a blank comment', { type: 'comment', text: ' \n' }, 'Write a comment'],
    ['a comment with U+0000', { type: 'comment', text: 'a\0' }, 'can’t be displayed'],
    ['an emoji outside the six', { type: 'emoji', emoji: '🍕' }, 'body/emoji'],
    ['kudos with text', { type: 'kudos', text: 'Nice' }, 'body/text'],
  ])('for %s', async (_description, fields, expectedMessage) => {
    const { viewer, logId } = await createTeammatePost(server);

    await expect(saveReaction(viewer, { logId, ...fields })).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining(expectedMessage),
    });
    expect(await listStoredReactions(logId)).toEqual([]);
  });

  test('for a post that the caller cannot see', async () => {
    const { logId } = await createTeammatePost(server);
    const stranger = await server.createMember();

    await expect(saveComment(stranger, logId, 'Nice')).rejects.toMatchObject({ code: 'not_found' });
    expect(await listStoredReactions(logId)).toEqual([]);
  });

  test('without a subscription', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    await deleteEntitlement(server, viewer);

    await expect(saveReaction(viewer, { logId, type: 'kudos' })).rejects.toMatchObject({
      status: 402,
    });
    expect(await listStoredReactions(logId)).toEqual([]);
  });
});
