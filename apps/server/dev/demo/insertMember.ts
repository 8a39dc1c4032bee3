import { DAY_MS } from '@coached/domain/duration';
import { drawInteger, drawUuid, type Random } from '@coached/domain/generator/random';
import { goalSchema } from '@coached/domain/trainingOptions';
import { toTimestamp } from '@coached/domain/zonedTime';
import { saveSubscription } from '../../src/features/subscriptions/saveSubscription.ts';
import type { CommunityDefinition, MemberDefinition } from './content/communityDefinition.ts';
import type { DemoContext } from './demoContext.ts';
import { insertLogs, type DemoLog } from './insertLogs.ts';
import { onboardUser } from './onboardUser.ts';
import { drawItem } from './sampling.ts';
import { simulateHistory } from './simulateHistory.ts';

export type DemoMember = Required<MemberDefinition> & {
  userId: string;
  joinedAtMs: number;
  logs: DemoLog[];
};

function applyDefaults(random: Random, definition: MemberDefinition): Required<MemberDefinition> {
  const localPart = definition.name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return {
    email: `${localPart}@example.com`,
    goal: drawItem(random, goalSchema.options),
    activityTypes: ['run', drawItem(random, ['ride', 'swim', 'walk'] as const)],
    idleWeekCount: 0,
    joinedDaysAgo: drawInteger(random, 92, 180),
    ...definition,
  };
}

/** Inserts a member of `community` with an annual subscription and a training history. */
export async function insertMember(
  context: DemoContext,
  community: CommunityDefinition & { coachId: string },
  definition: MemberDefinition,
): Promise<DemoMember> {
  const { transaction, random, nowMs } = context;
  const { coachId, setup } = community;
  const member = applyDefaults(random, definition);
  const { email, name, goal, level, daysPerWeek } = member;
  const joinedAtMs = nowMs - member.joinedDaysAgo * DAY_MS;

  const userId = await onboardUser(context, {
    email,
    coachId,
    createdAtMs: joinedAtMs,
    answers: { displayName: name, goal, level, daysPerWeek, setups: ['bodyweight', setup] },
  });
  const renewsAt = toTimestamp(joinedAtMs + 365 * DAY_MS);
  await saveSubscription(transaction, {
    userId,
    store: 'app_store',
    purchaseId: drawUuid(random),
    plan: 'annual',
    renewsAt,
    expiresAt: renewsAt,
  });
  const history = simulateHistory(context, community, { ...member, joinedAtMs });
  const logs = await insertLogs(context, { userId, coachId }, history);
  return { ...member, userId, joinedAtMs, logs };
}

export function getMemberByName(members: DemoMember[], name: string): DemoMember {
  const member = members.find((candidate) => candidate.name === name);
  if (!member) {
    throw new Error(`no demo member has the name "${name}"`);
  }
  return member;
}
