import type { CoachPick } from '@coached/api/endpoints/picks';
import type { Timestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../database/database.ts';
import { WORKOUT_COLUMNS } from '../workouts/workoutRow.ts';

export async function listPublishedPicks(
  database: Database,
  coachId: string,
  now: Timestamp,
): Promise<CoachPick[]> {
  const rows = await database
    .selectFrom('coachPicks')
    .innerJoin('workouts', 'workouts.id', 'coachPicks.workoutId')
    .select(['position', 'publishedAt', ...WORKOUT_COLUMNS])
    .where('coachPicks.coachId', '=', coachId)
    .where('publishedAt', '<=', now)
    .orderBy('position')
    .execute();
  return rows.map(({ position, publishedAt, ...workout }) => ({ position, publishedAt, workout }));
}
