import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB, ReportTargetType } from '../../database/tables.ts';
import { ApiError } from '../../http/ApiError.ts';

// Row-level security hides other communities and blocked members. These queries also hide what the
// caller has reported, and the caller's own logs that are not posts.

function selectReportedIds(database: Database, targetType: ReportTargetType): Expression<string> {
  return database
    .selectFrom('reports')
    .select('targetId')
    .where('reporterId', '=', sql<string>`current_user_id()`)
    .where('targetType', '=', targetType)
    .$asScalar();
}

export function selectVisiblePosts(
  database: Database,
): SelectQueryBuilder<DB, 'workoutLogs', object> {
  return database
    .selectFrom('workoutLogs')
    .where('isShared', '=', true)
    .where('isPostRemoved', '=', false)
    .where('workoutLogs.id', 'not in', selectReportedIds(database, 'post'));
}

export function selectVisibleComments(
  database: Database,
  logId: string | Expression<string>,
): SelectQueryBuilder<DB, 'reactions', object> {
  return database
    .selectFrom('reactions')
    .where('logId', '=', logId)
    .where('type', '=', 'comment')
    .where('reactions.id', 'not in', selectReportedIds(database, 'comment'));
}

export function createPostNotFoundError(logId: string): ApiError {
  return new ApiError('not_found', `no post with logId ${logId} is visible to the caller`);
}

export async function assertPostIsVisible(database: Database, logId: string): Promise<void> {
  await selectVisiblePosts(database)
    .select('id')
    .where('id', '=', logId)
    .executeTakeFirstOrThrow(() => createPostNotFoundError(logId));
}
