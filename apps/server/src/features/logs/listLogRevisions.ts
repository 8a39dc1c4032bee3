import type { LogRevision } from '@coached/api/endpoints/logs';
import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { selectOwnLogs } from './queries.ts';

const REVISION_PAGE_SIZE = 200;

export async function listLogRevisions(
  transaction: Database,
  userId: string,
  afterRevision: number,
): Promise<{ items: LogRevision[]; hasMore: boolean }> {
  // Without the lock, a save and a deletion between the two reads would make the client skip the save.
  await lockMember(transaction, userId);
  const logs = await selectOwnLogs(transaction, userId)
    .where('revision', '>', afterRevision)
    .orderBy('revision')
    .limit(REVISION_PAGE_SIZE + 1)
    .execute();
  const deletions = await transaction
    .selectFrom('deletedLogs')
    .select(['clientId', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', afterRevision)
    .orderBy('revision')
    .limit(REVISION_PAGE_SIZE + 1)
    .execute();

  const revisions = [
    ...logs.map((log) => ({ clientId: log.clientId, revision: log.revision, log })),
    ...deletions.map((deletion) => ({ ...deletion, log: null })),
  ].sort((first, second) => first.revision - second.revision);
  return {
    items: revisions.slice(0, REVISION_PAGE_SIZE),
    hasMore: revisions.length > REVISION_PAGE_SIZE,
  };
}
