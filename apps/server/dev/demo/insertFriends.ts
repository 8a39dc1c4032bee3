import { DAY_MS, HOUR_MS } from '@coached/domain/duration';
import { calculateFriendChallengeExpiry } from '@coached/domain/friendChallenge';
import { drawUuid } from '@coached/domain/generator/random';
import { toTimestamp } from '@coached/domain/zonedTime';
import { updateCompletion } from '../../src/features/friendChallenges/queries.ts';
import { DEMO_MEMBER } from './demoAccounts.ts';
import type { DemoContext } from './demoContext.ts';
import type { DemoLog } from './insertLogs.ts';
import { getMemberByName, type DemoMember } from './insertMember.ts';

const FRIEND_NAMES = [
  'Priya Raman',
  'Marcus Webb',
  'Sofía Navarro',
  'Kenji Watanabe',
  'Hannah Lindqvist',
  'Jasper Cole',
  'Ingrid Solberg',
];

type Pair = { sender: DemoMember; recipient: DemoMember };
type FriendChallenge = Pair & { workoutId: string; sentAtMs: number; wasAccepted: boolean };

/** Uses the sender's latest workout that the recipient has not logged since `sentAtMs`. */
function planOpenChallenge({ sender, recipient }: Pair, sentAtMs: number): FriendChallenge {
  const laterLogs = recipient.logs.filter((log) => Date.parse(log.startedAt) >= sentAtMs);
  const workoutId = sender.logs.findLast(
    (log) =>
      log.kind === 'workout' && laterLogs.every((later) => later.workoutId !== log.workoutId),
  )?.workoutId;
  if (!workoutId) {
    throw new Error(`"${sender.name}" has no workout to send to "${recipient.name}"`);
  }
  return { sender, recipient, workoutId, sentAtMs, wasAccepted: false };
}

/** Dates the challenge before the recipient's latest time for a workout that both have shared. */
function planCompletedChallenge({ sender, recipient }: Pair): FriendChallenge {
  const hasSharedTime = (log: DemoLog): boolean => log.isShared && log.timeSec !== null;
  const senderWorkoutIds = sender.logs.filter(hasSharedTime).map(({ workoutId }) => workoutId);
  const log = recipient.logs
    .filter(hasSharedTime)
    .findLast(({ workoutId }) => senderWorkoutIds.includes(workoutId));
  if (!log?.workoutId) {
    throw new Error(`"${sender.name}" and "${recipient.name}" have no timed workout in common`);
  }
  const sentAtMs = Date.parse(log.startedAt) - DAY_MS;
  return { sender, recipient, workoutId: log.workoutId, sentAtMs, wasAccepted: true };
}

async function insertFriendChallenge(
  { transaction, random }: DemoContext,
  { sender, recipient, workoutId, sentAtMs, wasAccepted }: FriendChallenge,
): Promise<void> {
  const toId = recipient.userId;
  const expiresAt = calculateFriendChallengeExpiry(sentAtMs);
  await transaction
    .insertInto('friendChallenges')
    .values({
      id: drawUuid(random),
      fromId: sender.userId,
      toId,
      workoutId,
      wasAccepted,
      expiresAt,
    })
    .execute();
  await updateCompletion(transaction, { toId, workoutId });
}

/** Gives the demo member friends, a request in each direction and friend challenges, without pushes. */
export async function insertFriends(context: DemoContext, members: DemoMember[]): Promise<void> {
  const { transaction, nowMs } = context;
  const member = getMemberByName(members, DEMO_MEMBER.name);
  const getIncomingPair = (name: string): Pair => ({
    sender: getMemberByName(members, name),
    recipient: member,
  });
  const getOutgoingPair = (name: string): Pair => ({
    sender: member,
    recipient: getMemberByName(members, name),
  });

  const insertFriendships = async (
    pairs: Pair[],
    status: 'accepted' | 'pending',
    ageMs: number,
  ): Promise<void> => {
    const rows = pairs.map(({ sender, recipient }) => ({
      requesterId: sender.userId,
      addresseeId: recipient.userId,
      status,
      createdAt: toTimestamp(nowMs - ageMs),
    }));
    await transaction.insertInto('friendships').values(rows).execute();
  };
  const requests = [getIncomingPair('Chloé Martin'), getOutgoingPair('Omar Haddad')];
  await insertFriendships(FRIEND_NAMES.map(getOutgoingPair), 'accepted', 90 * DAY_MS);
  await insertFriendships(requests, 'pending', 5 * HOUR_MS);

  const challenges = [
    planOpenChallenge(getIncomingPair('Marcus Webb'), nowMs - 20 * HOUR_MS),
    {
      ...planOpenChallenge(getOutgoingPair('Hannah Lindqvist'), nowMs - 2 * DAY_MS),
      wasAccepted: true,
    },
    planCompletedChallenge(getIncomingPair('Priya Raman')),
    planCompletedChallenge(getOutgoingPair('Sofía Navarro')),
  ];
  for (const challenge of challenges) {
    await insertFriendChallenge(context, challenge);
  }
}
