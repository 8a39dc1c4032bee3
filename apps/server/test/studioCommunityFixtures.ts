import { randomUUID } from 'node:crypto';
import { sendCoachMessageEndpoint } from '@coached/api/endpoints/coachMessages';

/** Returns a coach and their subscribed member Ana Silva, who by default joined on 2026-12-01. */
export async function createCoachedMember(
  server,
  { joinedAt = '2026-12-01T12:00:00Z', ...profile } = {},
) {
  const coach = await server.createCoach();
  const member = await server.createMember({
    coachId: coach.coachId,
    displayName: 'Ana Silva',
    ...profile,
  });
  await server.runSql('update memberships set joined_at = $1 where user_id = $2', [
    joinedAt,
    member.userId,
  ]);
  return { coach, member };
}

/** Inserts "Member 1" to "Member `memberCount`", who all joined on 2027-01-01 and never trained. */
export function insertMembers(server, { coachId }, memberCount: number) {
  return server.runSql(
    `with members as (
       insert into users (display_name) select 'Member ' || generate_series(1, $2) returning id
     )
     insert into memberships (user_id, coach_id, joined_at)
     select id, $1, '2027-01-01 12:00Z' from members`,
    [coachId, memberCount],
  );
}

export function sendCoachMessage(coach, { userId }, { messageId = randomUUID(), ...fields } = {}) {
  return coach.call(sendCoachMessageEndpoint, {
    params: { messageId },
    body: { userId, text: 'How is your week going?', workoutId: null, ...fields },
  });
}
