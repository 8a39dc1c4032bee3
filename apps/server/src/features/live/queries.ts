import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Everything that decides which updates a user may receive. */
export type Viewer = {
  userId: string;
  communityId: string | null;
  friendIds: string[];
  blockedIds: string[];
};

export type PostOrigin = { authorId: string; communityId: string | null };

/** Returns the viewer whose row-level security `transaction` is under. */
export function getViewer(transaction: Database): Promise<Viewer> {
  return transaction
    .selectNoFrom([
      sql<string>`current_user_id()`.as('userId'),
      sql<string | null>`current_community_id()`.as('communityId'),
      sql<string[]>`current_friend_ids()`.as('friendIds'),
      sql<string[]>`current_blocked_ids()`.as('blockedIds'),
    ])
    .executeTakeFirstOrThrow();
}

export async function hasSession(database: Database, sessionId: string): Promise<boolean> {
  const session = await database
    .selectFrom('authSessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session !== undefined;
}

export function listPostOrigins(database: Database, logIds: string[]): Promise<PostOrigin[]> {
  return database
    .selectFrom('workoutLogs')
    .select(['userId as authorId', 'coachId as communityId'])
    .where('id', '=', sql<string>`any(${logIds})`)
    .where('isShared', '=', true)
    .execute();
}
