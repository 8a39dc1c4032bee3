import type { FriendChallenge } from '@coached/api/endpoints/friendChallenges';
import {
  calculateFriendChallengeExpiry,
  isOpenStatus,
  type FriendChallengeAnswer,
} from '@coached/domain/friendChallenge';
import { ApiError } from '../../http/ApiError.ts';
import { getSenderName, lockFriendship } from '../friends/changeFriendship.ts';
import { enqueuePush } from '../push/enqueuePush.ts';
import { getWorkout } from '../workouts/queries.ts';
import { insertFriendChallenge, listUnexpiredChallenges, storeAnswer } from './queries.ts';
import {
  getFriendChallenge,
  listFriendChallenges,
  type FriendChallengeContext,
} from './readFriendChallenges.ts';

/** Limits the challenges, and so the notifications, that one friend sends another in 7 days. */
const MAX_UNEXPIRED_CHALLENGE_COUNT = 10;

type NewChallenge = { id: string; toId: string; workoutId: string };

async function createFriendChallenge(
  { transaction, userId, nowMs }: FriendChallengeContext,
  challenge: NewChallenge,
): Promise<void> {
  const workout = await getWorkout(transaction, challenge.workoutId);
  const senderName = await getSenderName(transaction, userId, challenge.toId);
  const expiresAt = calculateFriendChallengeExpiry(nowMs);
  await insertFriendChallenge(transaction, { ...challenge, fromId: userId, expiresAt });
  await enqueuePush(transaction, [challenge.toId], {
    type: 'friend_challenge',
    id: challenge.id,
    title: 'New challenge',
    body: `${senderName} challenged you to “${workout.title}”.`,
  });
}

/** A repeated `id`, or a repetition of an open challenge, returns the stored challenge. */
export async function sendFriendChallenge(
  context: FriendChallengeContext,
  { id, toId, workoutId }: NewChallenge,
): Promise<FriendChallenge> {
  const { transaction, userId } = context;
  const friendship = await lockFriendship(transaction, [userId, toId]);
  if (friendship?.status !== 'accepted') {
    throw new ApiError('not_friends', `body/toId ${toId} is not a friend of user ${userId}`);
  }
  const [storedChallenge] = await listFriendChallenges(context, id);
  if (storedChallenge?.toId === toId && storedChallenge.workout.id === workoutId) {
    return storedChallenge;
  }

  const unexpiredChallenges = await listUnexpiredChallenges(transaction, { fromId: userId, toId });
  const openChallenge = unexpiredChallenges.find(
    (challenge) => challenge.workoutId === workoutId && isOpenStatus(challenge.status),
  );
  if (openChallenge) {
    return getFriendChallenge(context, openChallenge.id);
  }
  if (unexpiredChallenges.length >= MAX_UNEXPIRED_CHALLENGE_COUNT) {
    throw new ApiError(
      'friend_challenge_limit_reached',
      `user ${toId} has ${MAX_UNEXPIRED_CHALLENGE_COUNT} unexpired challenges from user ${userId}`,
    );
  }
  await createFriendChallenge(context, { id, toId, workoutId });
  return getFriendChallenge(context, id);
}

/** An answer that was queued offline can arrive after the challenge has closed, which is no error. */
export async function answerFriendChallenge(
  context: FriendChallengeContext,
  challengeId: string,
  answer: FriendChallengeAnswer,
): Promise<FriendChallenge> {
  await storeAnswer(context.transaction, challengeId, answer);
  const challenge = await getFriendChallenge(context, challengeId);
  if (challenge.toId !== context.userId) {
    throw new ApiError('forbidden', `only the recipient can answer challenge ${challengeId}`);
  }
  return challenge;
}
