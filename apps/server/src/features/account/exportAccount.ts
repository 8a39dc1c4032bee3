import type { ExportedData } from '@coached/api/endpoints/account';
import type { Database } from '../../database/database.ts';
import type { Caller } from '../../database/runAsUser.ts';
import type { DB } from '../../database/tables.ts';

type QueryByTable = Partial<Record<keyof DB, { execute(): Promise<Record<string, unknown>[]> }>>;

function selectTrainingRows(database: Database, userId: string): QueryByTable {
  return {
    workoutLogs: database
      .selectFrom('workoutLogs')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('startedAt'),
    privateLogFields: database
      .selectFrom('privateLogFields')
      .selectAll()
      .where('userId', '=', userId),
    personalRecords: database
      .selectFrom('personalRecords')
      .selectAll()
      .where('userId', '=', userId),
    memberStreaks: database.selectFrom('memberStreaks').selectAll().where('userId', '=', userId),
    scheduledWorkouts: database
      .selectFrom('scheduledWorkouts')
      .selectAll()
      .where('userId', '=', userId),
    challengeEntries: database
      .selectFrom('challengeEntries')
      .selectAll()
      .where('userId', '=', userId),
  };
}

function selectAccountRows(database: Database, userId: string): QueryByTable {
  return {
    users: database
      .selectFrom('users')
      .select(['id', 'displayName', 'avatarUrl', 'role'])
      .where('id', '=', userId),
    userEmails: database.selectFrom('userEmails').selectAll().where('userId', '=', userId),
    profiles: database.selectFrom('profiles').selectAll().where('userId', '=', userId),
    entitlements: database.selectFrom('entitlements').selectAll().where('userId', '=', userId),
    subscriptions: database
      .selectFrom('subscriptions')
      .select(['store', 'plan', 'isTrial', 'expiresAt'])
      .where('userId', '=', userId),
  };
}

function selectCommunityRows(database: Database, { userId, coachId }: Caller): QueryByTable {
  return {
    memberships: database.selectFrom('memberships').selectAll().where('userId', '=', userId),
    reactions: database.selectFrom('reactions').selectAll().where('userId', '=', userId),
    userBlocks: database.selectFrom('userBlocks').selectAll().where('blockerId', '=', userId),
    reports: database
      .selectFrom('reports')
      .select(['targetType', 'targetId', 'reason', 'createdAt'])
      .where('reporterId', '=', userId),
    friendships: database
      .selectFrom('friendships')
      .select(['requesterId', 'addresseeId', 'createdAt'])
      // The status would tell a requester that they were declined.
      .select((builder) => builder('status', '=', 'accepted').as('isAccepted'))
      .where((builder) => builder.or({ requesterId: userId, addresseeId: userId })),
    friendChallenges: database
      .selectFrom('friendChallenges')
      .selectAll()
      .where((builder) => builder.or({ fromId: userId, toId: userId })),
    coachMessages: database
      .selectFrom('coachMessages')
      .select(['coachId', 'userId', 'text', 'workoutId', 'sentAt'])
      .where((builder) => builder('userId', '=', userId).or('coachId', '=', coachId)),
  };
}

/** A member's `coachId` is null, which equals no value in SQL. */
function selectAuthoredRows(database: Database, { userId, coachId }: Caller): QueryByTable {
  const challenges = database.selectFrom('challenges').where('coachId', '=', coachId);
  return {
    workouts: database
      .selectFrom('workouts')
      .selectAll()
      .where((builder) => builder('ownerId', '=', userId).or('coachId', '=', coachId)),
    coaches: database.selectFrom('coaches').selectAll().where('userId', '=', userId),
    movements: database.selectFrom('movements').selectAll().where('coachId', '=', coachId),
    coachPicks: database.selectFrom('coachPicks').selectAll().where('coachId', '=', coachId),
    announcements: database.selectFrom('announcements').selectAll().where('coachId', '=', coachId),
    challenges: challenges.selectAll(),
    challengeWeekWorkouts: database
      .selectFrom('challengeWeekWorkouts')
      .selectAll()
      .where('challengeId', 'in', challenges.select('id')),
  };
}

/** Row-level security also admits rows that others share, so each query names the caller. */
export async function exportAccount(transaction: Database, caller: Caller): Promise<ExportedData> {
  const queryByTable = {
    ...selectAccountRows(transaction, caller.userId),
    ...selectTrainingRows(transaction, caller.userId),
    ...selectCommunityRows(transaction, caller),
    ...selectAuthoredRows(transaction, caller),
  };
  const data: ExportedData = {};
  for (const [tableName, query] of Object.entries(queryByTable)) {
    data[tableName] = await query.execute();
  }
  return data;
}
