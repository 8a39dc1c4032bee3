import type { Friendship } from '@coached/api/endpoints/friends';
import { MAX_FRIEND_COUNT } from '@coached/domain/friendship';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import { lockKey } from '../../database/locks.ts';
import type { Friendships } from '../../database/tables.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueuePush } from '../push/enqueuePush.ts';
import {
  countFriendsAndSentRequests,
  deleteFriendship,
  findFriendship,
  insertFriendRequest,
  listFindableUsers,
  updateFriendship,
} from './queries.ts';

/** Serializes the transactions about one pair of users, and returns the pair's row if it has one. */
export async function lockFriendship(
  transaction: Database,
  userIds: [string, string],
): Promise<Selectable<Friendships> | null> {
  await lockKey(transaction, `friendship:${userIds.toSorted().join(':')}`);
  return findFriendship(transaction, userIds);
}

/** Returns the display name of `userId`. Throws unless the two users can find each other. */
export async function getSenderName(
  transaction: Database,
  userId: string,
  otherUserId: string,
): Promise<string> {
  const users = await listFindableUsers(transaction, [userId, otherUserId]);
  const sender = users.find(({ id }) => id === userId);
  if (!sender) {
    throw new ApiError('conflict', `user ${userId} has not completed onboarding`);
  }
  if (!users.some(({ id }) => id === otherUserId)) {
    throw new ApiError('not_found', `user ${otherUserId} does not exist or is not visible`);
  }
  return sender.displayName;
}

/** Runs after the change, which the error rolls back. */
async function assertWithinFriendLimit(transaction: Database, userId: string): Promise<void> {
  if ((await countFriendsAndSentRequests(transaction, userId)) > MAX_FRIEND_COUNT) {
    throw new ApiError(
      'friend_limit_reached',
      `user ${userId} already has ${MAX_FRIEND_COUNT} friends and sent requests`,
    );
  }
}

/** Accepts the request of `otherUserId`, or sends one. Only a new request notifies its addressee. */
export async function addFriend(
  transaction: Database,
  userId: string,
  otherUserId: string,
): Promise<Friendship> {
  if (otherUserId === userId) {
    throw new ApiError('invalid_input', 'params/userId is the id of the caller');
  }
  const friendship = await lockFriendship(transaction, [userId, otherUserId]);
  const senderName = await getSenderName(transaction, userId, otherUserId);
  if (friendship?.status === 'accepted') {
    return { ...friendship, status: 'accepted' };
  }
  if (friendship?.addresseeId === userId && !friendship.isWithdrawn) {
    await updateFriendship(transaction, friendship, { status: 'accepted' });
    await assertWithinFriendLimit(transaction, userId);
    return { ...friendship, status: 'accepted' };
  }

  const request = { requesterId: userId, addresseeId: otherUserId };
  if (friendship?.requesterId === userId) {
    await updateFriendship(transaction, request, { isWithdrawn: false });
  } else {
    // A pair has one row, so this request replaces one that the other user has withdrawn.
    if (friendship) {
      await deleteFriendship(transaction, friendship);
    }
    await insertFriendRequest(transaction, request);
    await enqueuePush(transaction, [otherUserId], {
      type: 'friend_request',
      id: userId,
      title: 'New friend request',
      body: `${senderName} wants to be your friend.`,
    });
  }
  await assertWithinFriendLimit(transaction, userId);
  return { ...request, status: 'pending' };
}

/** Ends the friendship, withdraws the own request, or declines the request of `otherUserId`. */
export async function removeFriend(
  transaction: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const friendship = await lockFriendship(transaction, [userId, otherUserId]);
  if (!friendship) {
    return;
  }
  if (friendship.status === 'accepted') {
    await deleteFriendship(transaction, friendship);
  } else if (friendship.requesterId === userId) {
    await updateFriendship(transaction, friendship, { isWithdrawn: true });
  } else {
    await updateFriendship(transaction, friendship, { status: 'declined' });
  }
}
