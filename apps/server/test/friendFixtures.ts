import { randomUUID } from 'node:crypto';
import {
  listFriendChallengesEndpoint,
  sendFriendChallengeEndpoint,
} from '@coached/api/endpoints/friendChallenges';
import {
  addFriendEndpoint,
  listFriendshipsEndpoint,
  removeFriendEndpoint,
} from '@coached/api/endpoints/friends';

export function addFriend(member, { userId }) {
  return member.call(addFriendEndpoint, { params: { userId } });
}

export function removeFriend(member, { userId }) {
  return member.call(removeFriendEndpoint, { params: { userId } });
}

export async function listFriendships(member) {
  return (await member.call(listFriendshipsEndpoint, {})).items;
}

export async function createFriendship(requester, addressee) {
  await addFriend(requester, addressee);
  await addFriend(addressee, requester);
}

/** Returns the subscribers Ana Silva and Ben Cole, who are not friends. */
export async function createMemberPair(server) {
  return {
    ana: await server.createMember({ displayName: 'Ana Silva' }),
    ben: await server.createMember({ displayName: 'Ben Cole' }),
  };
}

export async function createFriendPair(server) {
  const { ana, ben } = await createMemberPair(server);
  await createFriendship(ana, ben);
  return { ana, ben };
}

export function sendFriendChallenge(sender, recipient, workoutId: string, id = randomUUID()) {
  return sender.call(sendFriendChallengeEndpoint, {
    params: { friendChallengeId: id },
    body: { toId: recipient.userId, workoutId },
  });
}

export async function listFriendChallenges(member) {
  return (await member.call(listFriendChallengesEndpoint, {})).items;
}

export function deleteEntitlement(server, { userId }) {
  return server.runSql('delete from entitlements where user_id = $1', [userId]);
}

/** Inserts `memberCount` teammates with the same streak, which by default has not lapsed. */
export function insertTeammateStreaks(
  server,
  { coachId, memberCount, streakWeekCount, expiresAt = '2027-01-25T00:00:00Z' },
) {
  return server.runSql(
    `with new_users as (
       insert into users (display_name) select 'Teammate' from generate_series(1, $1) returning id
     )
     insert into member_streaks (user_id, coach_id, streak_week_count, expires_at)
     select id, $2, $3, $4 from new_users`,
    [memberCount, coachId, streakWeekCount, expiresAt],
  );
}
