import type { Post, PostComment, ReactionCount } from '@coached/domain/feed/post';
import type { PublicMember } from '@coached/domain/publicMember';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/tables.ts';
import { PAGE_ROW_LIMIT, selectPage, type CreationKey } from '../../http/pagination.ts';
import {
  createPostNotFoundError,
  selectVisibleComments,
  selectVisiblePosts,
} from './visibility.ts';

type PostRow = Post & CreationKey;

function selectAuthor(userIdColumn: string): RawBuilder<PublicMember> {
  return sql`(
    select json_build_object('userId', id, 'displayName', display_name, 'avatarUrl', avatar_url)
    from users where id = ${sql.ref(userIdColumn)}
  )`;
}

const reactionCountsSubquery = sql<ReactionCount[]>`array(
  select json_build_object(
    'symbol', coalesce(emoji, 'kudos'),
    'count', count(*),
    'isGiven', bool_or(user_id = (select current_user_id()))
  )
  from reactions where log_id = workout_logs.id and type <> 'comment'
  group by emoji
)`;

function selectPosts(database: Database): SelectQueryBuilder<DB, 'workoutLogs', PostRow> {
  const comments = selectVisibleComments(database, sql.ref('workoutLogs.id'));
  const ownComments = comments.where('reactions.userId', '=', sql<string>`current_user_id()`);
  return selectVisiblePosts(database).select([
    'id',
    'id as logId',
    'createdAt',
    'title',
    'workoutFormat',
    'startedAt',
    'localDate',
    'durationSec',
    'distanceKm',
    'rounds',
    'extraReps',
    'timeSec',
    'hasRecord',
    'isAdapted',
    selectAuthor('workoutLogs.userId').as('author'),
    reactionCountsSubquery.as('reactionCounts'),
    sql<number>`${comments.select(database.fn.countAll().as('count'))}`.as('commentCount'),
    sql<string[]>`array${ownComments.select('reactions.id')}`.as('ownCommentIds'),
  ]);
}

/**
 * Selects a superset of the ids on a feed page: one page from the community, and at most one page
 * each from the caller and their friends. Every part is a bounded index scan, at any depth.
 */
function selectCandidateIds(database: Database, afterKey: CreationKey | null): RawBuilder<string> {
  const postKeys = selectVisiblePosts(database).select(['id', 'createdAt']);
  // With a constant limit, the planner can expect fewer rows than that and sort the whole history.
  const page = selectPage(postKeys, afterKey).limit(sql<number>`(select ${PAGE_ROW_LIMIT}::int)`);
  const communityPage = page.where('coachId', '=', sql<string>`(select current_community_id())`);
  // A post that is older than a full community page belongs to a later page. Under row-level
  // security, this bound is an index condition only when it is a single subquery.
  const oldestTime = sql<string>`(
    select case when count(*) = ${PAGE_ROW_LIMIT} then min(created_at) else '-infinity' end
    from community_page
  )`;
  const authorPage = page
    .where('userId', '=', sql.ref<string>('authorId'))
    .where('createdAt', '>=', oldestTime);
  return sql`
    with community_page as ${communityPage}
    select id from community_page
    union
    select id from unnest(current_friend_ids() || current_user_id()) as author_id,
      lateral ${authorPage} as author_page`;
}

export function selectFeedPage(
  database: Database,
  afterKey: CreationKey | null,
): SelectQueryBuilder<DB, 'workoutLogs', PostRow> {
  const candidateIds = selectCandidateIds(database, afterKey);
  const posts = selectPosts(database).where('id', '=', sql<string>`any(array(${candidateIds}))`);
  // PostgreSQL evaluates the subqueries of the select list after the sort and the limit.
  return selectPage(posts, null);
}

export function getPost(database: Database, logId: string): Promise<Post> {
  return selectPosts(database)
    .where('id', '=', logId)
    .executeTakeFirstOrThrow(() => createPostNotFoundError(logId));
}

export function listComments(
  database: Database,
  logId: string,
  afterKey: CreationKey | null,
): Promise<PostComment[]> {
  return selectPage(selectVisibleComments(database, logId), afterKey)
    .select(['id', 'text', 'createdAt', selectAuthor('reactions.userId').as('author')])
    .$narrowType<{ text: string }>()
    .execute();
}
