import { DAY_MS } from '@coached/domain/duration';
import { createRandom } from '@coached/domain/generator/random';
import { getLocalDate } from '@coached/domain/zonedTime';
import { lockKey } from '../../src/database/locks.ts';
import { findUserByEmail } from '../../src/features/account/queries.ts';
import { endChallengesJob } from '../../src/features/challenges/jobs.ts';
import type { Services } from '../../src/services.ts';
import type { CommunityDefinition } from './content/communityDefinition.ts';
import { dumbbellCommunity } from './content/dumbbellCommunity.ts';
import { kettlebellCommunity } from './content/kettlebellCommunity.ts';
import { DEMO_MEMBER, DEMO_VISITOR, DUMBBELL_COACH } from './demoAccounts.ts';
import { setRequestTime, type DemoContext } from './demoContext.ts';
import { insertChallenge } from './insertChallenge.ts';
import { insertCoach } from './insertCoach.ts';
import { insertFriends } from './insertFriends.ts';
import { getMemberByName, insertMember, type DemoMember } from './insertMember.ts';
import { insertReactions } from './insertReactions.ts';
import { insertSchedule } from './insertSchedule.ts';
import { insertSpamReport } from './insertSpamReport.ts';
import { onboardUser } from './onboardUser.ts';

const SEED = 1;

async function insertCommunity(
  context: DemoContext,
  community: CommunityDefinition,
): Promise<{ coachId: string; members: DemoMember[] }> {
  const { coachId, userId: coachUserId } = await insertCoach(context, community);
  const members: DemoMember[] = [];
  for (const member of community.members) {
    members.push(await insertMember(context, { ...community, coachId }, member));
  }
  for (const challenge of community.challenges) {
    await insertChallenge(context, { coachId, members }, challenge);
  }
  await insertReactions(context, { coachUserId, members });
  return { coachId, members };
}

async function insertDemoData(context: DemoContext): Promise<void> {
  const community = await insertCommunity(context, dumbbellCommunity);
  const otherCommunity = await insertCommunity(context, kettlebellCommunity);
  const demoMember = getMemberByName(community.members, DEMO_MEMBER.name);

  await insertFriends(context, [...community.members, ...otherCommunity.members]);
  await insertSchedule(context, demoMember, dumbbellCommunity.picks);
  await insertSpamReport(context, community);
  await onboardUser(context, {
    email: DEMO_VISITOR.email,
    coachId: community.coachId,
    createdAtMs: context.nowMs - DAY_MS,
    answers: { displayName: DEMO_VISITOR.name },
  });
}

/**
 * Loads two communities whose history ends at the current time, in one transaction. Queues no email
 * or push. Changes nothing when the first demo coach already exists.
 */
export async function loadDemoData(
  services: Services,
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const today = getLocalDate(nowMs, timezone);
  await services.database.transaction().execute(async (transaction) => {
    await lockKey(transaction, 'demo_data');
    if (await findUserByEmail(transaction, DUMBBELL_COACH.email)) {
      return;
    }
    await insertDemoData({ transaction, random: createRandom(SEED), nowMs, timezone, today });
    await setRequestTime(transaction, nowMs);
    await endChallengesJob.run({ ...services, database: transaction }, {});
  });
}
