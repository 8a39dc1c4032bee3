import type { Reaction } from '@coached/api/endpoints/feed';
import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import {
  findReaction,
  findReactionBySymbol,
  insertReaction,
  type NewReaction,
} from './reactionQueries.ts';
import { assertPostIsVisible } from './visibility.ts';

async function getRepeatedReaction(
  transaction: Database,
  { id, userId, logId, type, emoji }: NewReaction,
): Promise<Reaction> {
  const storedReaction =
    type === 'comment'
      ? await findReaction(transaction, id)
      : await findReactionBySymbol(transaction, { logId, userId, symbol: emoji ?? 'kudos' });
  if (storedReaction?.userId !== userId || storedReaction.type !== type) {
    throw new ApiError('conflict', `reactionId ${id} belongs to another reaction`);
  }
  return storedReaction;
}

/** A repeated comment id, kudos or emoji returns the stored reaction and changes nothing. */
export async function saveReaction(
  transaction: Database,
  reaction: NewReaction,
): Promise<Reaction> {
  // Stops another device from deleting the stored reaction between the insert and the lookup.
  await lockMember(transaction, reaction.userId);
  await assertPostIsVisible(transaction, reaction.logId);
  const insertedReaction = await insertReaction(transaction, reaction);
  return insertedReaction ?? getRepeatedReaction(transaction, reaction);
}
