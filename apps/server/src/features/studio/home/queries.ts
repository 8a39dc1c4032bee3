import type { AttentionItem, StudioHome } from '@coached/api/endpoints/studioHome';
import { getAttentionCutoffs, type Attention } from '@coached/domain/attention';
import { getMessageCutoff } from '@coached/domain/coachMessage';
import { toTimestamp } from '@coached/domain/zonedTime';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../../database/database.ts';

const MAX_MEMBERS_PER_REASON = 5;

export function getHomeSummary(
  database: Database,
  coachId: string,
  nowMs: number,
): Promise<Omit<StudioHome, 'attentionItems'>> {
  const { lastTrainedBy } = getAttentionCutoffs(nowMs);
  return database
    .selectNoFrom([
      sql<number>`(
        select coalesce(sum(member_count), 0)::int from last_trained_counts
        where coach_id = ${coachId} and hour_start >= date_trunc('hour', ${lastTrainedBy}, 'UTC')
      )`.as('activeMemberCount'),
      sql<boolean>`exists (select from coach_picks where coach_id = ${coachId})`.as('hasPick'),
      sql<boolean>`exists (
        select from challenges where coach_id = ${coachId} and status <> 'draft'
      )`.as('hasPublishedChallenge'),
      sql<boolean>`exists (
        select from reports where coach_id = ${coachId} and status = 'open'
      )`.as('hasOpenReport'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the most recent cases of each reason. No member meets two of the conditions. */
export async function listAttentionItems(
  database: Database,
  coachId: string,
  nowMs: number,
): Promise<AttentionItem[]> {
  const selectItems = (
    reason: Attention['reason'],
    sinceColumn: 'joined_at' | 'expires_at' | 'last_trained_at',
    condition: Expression<unknown>,
  ): RawBuilder<AttentionItem> => sql`(
    select user_id, display_name, ${reason}::text as reason, ${sql.ref(sinceColumn)} as since
    from member_streaks join users on users.id = user_id
    where coach_id = ${coachId} and ${condition} and not exists (
      select from coach_messages
      where coach_messages.user_id = member_streaks.user_id and sent_at > ${getMessageCutoff(nowMs)}
    )
    order by since desc
    limit ${MAX_MEMBERS_PER_REASON}
  )`;

  const { joinedBy, streakLostAfter, lastTrainedBy } = getAttentionCutoffs(nowMs);
  const hasNotStarted = sql`not has_trained_since_joining and joined_at <= ${joinedBy}`;
  const hasLostStreak = sql`has_trained_since_joining
    and expires_at > ${streakLostAfter} and expires_at <= ${toTimestamp(nowMs)}`;
  const isInactive = sql`has_trained_since_joining
    and last_trained_at <= ${lastTrainedBy} and (${hasLostStreak}) is not true`;

  const { rows } = await sql<AttentionItem>`
    ${selectItems('not_started', 'joined_at', hasNotStarted)}
    union all ${selectItems('streak_lost', 'expires_at', hasLostStreak)}
    union all ${selectItems('inactive', 'last_trained_at', isInactive)}
  `.execute(database);
  return rows;
}
