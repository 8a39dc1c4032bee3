import { HOUR_MS } from '@coached/domain/duration';
import { drawUuid } from '@coached/domain/generator/random';
import { insertReport } from '../../src/features/moderation/reportQueries.ts';
import { SPAM_COMMENT } from './content/commentThreads.ts';
import { setRequestTime, type DemoContext } from './demoContext.ts';
import { getMemberByName, type DemoMember } from './insertMember.ts';
import { getLogEndMs } from './simulateHistory.ts';

/** Inserts a spam comment and its open report, without the email to the operator. */
export async function insertSpamReport(
  { transaction, random, nowMs }: DemoContext,
  { coachId, members }: { coachId: string; members: DemoMember[] },
): Promise<void> {
  const author = getMemberByName(members, 'Kyle Brandt');
  const reporter = getMemberByName(members, 'Ruth Goldberg');
  const reportedAtMs = nowMs - 30 * HOUR_MS;
  const post = reporter.logs.findLast((log) => log.isShared && getLogEndMs(log) < reportedAtMs);
  if (!post) {
    throw new Error(`demo member "${reporter.name}" has no shared log`);
  }

  const commentId = drawUuid(random);
  await setRequestTime(transaction, reportedAtMs);
  await transaction
    .insertInto('reactions')
    .values({
      id: commentId,
      logId: post.id,
      userId: author.userId,
      type: 'comment',
      text: SPAM_COMMENT,
    })
    .execute();
  await insertReport(transaction, {
    targetType: 'comment',
    targetId: commentId,
    content: SPAM_COMMENT,
    reason: 'Spam',
    authorId: author.userId,
    reporterId: reporter.userId,
    coachId,
  });
}
