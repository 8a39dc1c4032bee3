import { getMessageCutoff } from '@coached/domain/coachMessage';
import type { Database } from '../../database/database.ts';
import { lockKey } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getCoach } from '../coaches/queries.ts';
import { enqueuePush } from '../push/enqueuePush.ts';
import { isPickableWorkout } from '../studio/picks/queries.ts';
import { findRecipient, hasMessage, insertMessage, type NewMessage } from './queries.ts';

async function assertCanReceiveMessage(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  const recipient = await findRecipient(transaction, userId);
  if (!recipient) {
    throw new ApiError('not_found', `userId ${userId} is not an active member of the caller`);
  }
  if (recipient.isMuted) {
    throw new ApiError('coach_messages_muted', `user ${userId} does not accept coach messages`);
  }
  if (recipient.lastMessageAt !== null && recipient.lastMessageAt > getMessageCutoff(nowMs)) {
    throw new ApiError(
      'coach_message_limit_reached',
      `user ${userId} has received a message in the last 7 days`,
    );
  }
}

/** Repeating `message.id` changes nothing. */
export async function sendCoachMessage(
  transaction: Database,
  message: NewMessage,
  nowMs: number,
): Promise<void> {
  const { id, coachId, userId, text, workoutId } = message;
  await lockKey(transaction, `coach_message:${userId}`);
  if (await hasMessage(transaction, { id, userId })) {
    return;
  }
  await assertCanReceiveMessage(transaction, userId, nowMs);
  if (workoutId !== null && !(await isPickableWorkout(transaction, { coachId, workoutId }))) {
    throw new ApiError(
      'not_found',
      `workoutId ${workoutId} is archived or not the caller's to send`,
    );
  }
  await insertMessage(transaction, message);
  const { name } = await getCoach(transaction, coachId);
  await enqueuePush(transaction, [userId], { type: 'coach_message', id, title: name, body: text });
}
