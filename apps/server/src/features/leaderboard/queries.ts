import {
  TOP_TEAMMATE_COUNT,
  type LeaderboardEntry,
  type LeaderboardScope,
} from '@coached/api/endpoints/leaderboard';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

const RANK_AMONG_ROWS = sql`rank() over (order by streak_week_count desc)`;

const EXPRESSIONS_BY_SCOPE = {
  friends: { memberIds: sql`current_friend_ids()`, rank: RANK_AMONG_ROWS },
  teammates: {
    memberIds: sql`list_top_teammate_ids(${TOP_TEAMMATE_COUNT})`,
    // Teammates between the top rows and the caller are not among the rows.
    rank: sql`case user_id
      when (select current_user_id()) then count_teammates_ahead(streak_week_count) + 1
      else ${RANK_AMONG_ROWS}
    end`,
  },
};

/** The result always contains the caller. Members who share a rank are ordered by name. */
export async function listLeaderboardEntries(
  transaction: Database,
  scope: LeaderboardScope,
): Promise<LeaderboardEntry[]> {
  const { memberIds, rank } = EXPRESSIONS_BY_SCOPE[scope];
  const { rows } = await sql<LeaderboardEntry>`
    select members.*, ${rank} as rank
    from (
      select users.id as user_id, display_name, avatar_url,
        current_streak(streak_week_count, expires_at) as streak_week_count
      from users
      left join member_streaks on member_streaks.user_id = users.id
      where users.id = any ((select ${memberIds} || current_user_id())::uuid[])
    ) as members
    order by rank, normalize_search_text(display_name), user_id`.execute(transaction);
  return rows;
}
