import type { CoachProfile } from '@coached/api/endpoints/studioProfile';
import type { CoachProfileInput } from '@coached/domain/coachProfile';
import type { Database } from '../../../database/database.ts';

const PROFILE_COLUMNS = [
  'id',
  'name',
  'bio',
  'defaultLoadUnit',
  'inviteCode',
  'memberCount',
] as const;

export function getCoachProfile(database: Database, coachId: string): Promise<CoachProfile> {
  return database
    .selectFrom('coaches')
    .select(PROFILE_COLUMNS)
    .where('id', '=', coachId)
    .executeTakeFirstOrThrow();
}

export function updateCoachProfile(
  database: Database,
  coachId: string,
  changes: CoachProfileInput | { inviteCode: string },
): Promise<CoachProfile> {
  return database
    .updateTable('coaches')
    .set(changes)
    .where('id', '=', coachId)
    .returning(PROFILE_COLUMNS)
    .executeTakeFirstOrThrow();
}
