import { DAY_MS, HOUR_MS } from '@coached/domain/duration';
import { emojiSchema } from '@coached/domain/feed/reaction';
import { drawBoolean, drawInteger, drawUuid, type Random } from '@coached/domain/generator/random';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Insertable } from 'kysely';
import type { Reactions } from '../../src/database/tables.ts';
import { COMMENT_THREADS, type CommentThread } from './content/commentThreads.ts';
import { DEMO_MEMBER } from './demoAccounts.ts';
import type { DemoContext } from './demoContext.ts';
import type { DemoLog } from './insertLogs.ts';
import type { DemoMember } from './insertMember.ts';
import { drawItem, drawItems } from './sampling.ts';
import { getLogEndMs } from './simulateHistory.ts';

const MAX_POST_AGE_MS = 14 * DAY_MS;
const MAX_REACTION_DELAY_MS = 4 * HOUR_MS;

type Reaction = Omit<Insertable<Reactions>, 'id' | 'logId' | 'createdAt'>;
type Audience = { authorId: string; coachUserId: string; teammateIds: string[] };

function drawSymbols(random: Random, post: DemoLog, { teammateIds }: Audience): Reaction[] {
  const maxCount = post.hasRecord ? 9 : 5;
  const emojis = drawItems(random, emojiSchema.options, 2);
  const kudosUserIds = drawItems(random, teammateIds, drawInteger(random, 1, maxCount));
  const emojiUserIds = drawItems(random, teammateIds, drawInteger(random, 0, maxCount - 3));
  return [
    ...kudosUserIds.map((userId): Reaction => ({ userId, type: 'kudos' })),
    ...emojiUserIds.map((userId): Reaction => ({
      userId,
      type: 'emoji',
      emoji: drawItem(random, emojis),
    })),
  ];
}

/** Removes and returns the first of `threads` that suits `post`, so that a feed repeats none. */
function takeThread(threads: CommentThread[], post: DemoLog): CommentThread | undefined {
  const topic = post.activityType ?? (post.hasRecord ? 'record' : 'workout');
  const index = threads.findIndex((thread) => thread.topic === topic);
  return index === -1 ? undefined : threads.splice(index, 1)[0];
}

function assignSpeakers(
  random: Random,
  { comments }: CommentThread,
  audience: Audience,
): Reaction[] {
  return comments.map(([speaker, text]) => {
    const userIdBySpeaker = {
      author: audience.authorId,
      coach: audience.coachUserId,
      teammate: drawItem(random, audience.teammateIds),
    };
    return { userId: userIdBySpeaker[speaker], type: 'comment', text };
  });
}

/** Gives the recent posts of a community kudos and emoji, and the newest ones comments too. */
export async function insertReactions(
  { transaction, random, nowMs }: DemoContext,
  { coachUserId, members }: { coachUserId: string; members: DemoMember[] },
): Promise<void> {
  const activeUserIds = members
    .filter(({ idleWeekCount }) => idleWeekCount === 0)
    .map(({ userId }) => userId);
  const posts = members
    .flatMap(({ logs }) => logs)
    .filter((log) => log.isShared && nowMs - getLogEndMs(log) < MAX_POST_AGE_MS)
    .sort((first, second) => getLogEndMs(second) - getLogEndMs(first));
  const demoMemberId = members.find(({ email }) => email === DEMO_MEMBER.email)?.userId;
  const unusedThreads = [...COMMENT_THREADS];

  const rows = posts.flatMap((post) => {
    const teammateIds = activeUserIds.filter((userId) => userId !== post.userId);
    const audience = { authorId: post.userId, coachUserId, teammateIds };
    const isCommented = post.userId === demoMemberId || drawBoolean(random, 0.6);
    const thread = isCommented ? takeThread(unusedThreads, post) : undefined;
    const comments = thread ? assignSpeakers(random, thread, audience) : [];
    const reactions = [...drawSymbols(random, post, audience), ...comments];

    const postedAtMs = getLogEndMs(post);
    const intervalMs = Math.min(nowMs - postedAtMs, MAX_REACTION_DELAY_MS) / (reactions.length + 1);
    return reactions.map((reaction, index) => ({
      ...reaction,
      id: drawUuid(random),
      logId: post.id,
      createdAt: toTimestamp(postedAtMs + (index + 1) * intervalMs),
    }));
  });
  await transaction.insertInto('reactions').values(rows).execute();
}
