import { describe, expect, test } from 'vitest';
import { applyChangeToComments, applyChangeToPosts } from './feedChange.ts';

const POST = {
  logId: 'log-1',
  author: { userId: 'ana' },
  reactionCounts: [{ symbol: 'kudos', count: 3, isGiven: true }],
  commentCount: 5,
  ownCommentIds: ['comment-1'],
};

describe.each([
  [
    'taking back kudos',
    { type: 'set_reaction', logId: 'log-1', symbol: 'kudos', isGiven: false },
    { reactionCounts: [{ symbol: 'kudos', count: 2, isGiven: false }] },
  ],
  [
    'giving the first emoji',
    { type: 'set_reaction', logId: 'log-1', symbol: '🔥', isGiven: true },
    { reactionCounts: [...POST.reactionCounts, { symbol: '🔥', count: 1, isGiven: true }] },
  ],
  [
    'adding a comment',
    { type: 'add_comment', logId: 'log-1', comment: { id: 'comment-2' } },
    { commentCount: 6 },
  ],
  ['removing a comment', { type: 'remove_comment', commentId: 'comment-1' }, { commentCount: 4 }],
])('%s', (_description, change, expectedFields) => {
  test('changes the count once, also when it is applied twice', () => {
    expect([change, change].reduce(applyChangeToPosts, [POST])).toMatchObject([expectedFields]);
  });

  test('keeps the identity of another post', () => {
    const otherPost = { ...POST, logId: 'log-2', ownCommentIds: [] };

    expect(applyChangeToPosts([otherPost], change)[0]).toBe(otherPost);
  });
});

test('does not repeat a queued comment that the response already includes', () => {
  const comment = { id: 'comment-1' };

  expect(applyChangeToComments([comment], { type: 'add_comment', comment })).toEqual([comment]);
});

test('removes the comments of a blocked author', () => {
  const comments = [{ author: { userId: 'ana' } }, { author: { userId: 'ben' } }];

  expect(applyChangeToComments(comments, { type: 'remove_author', userId: 'ana' })).toEqual([
    { author: { userId: 'ben' } },
  ]);
});
