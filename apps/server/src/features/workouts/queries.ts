import type { LibraryFilters } from '@coached/api/endpoints/workouts';
import type { Workout } from '@coached/domain/workout';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { matchSearchText } from '../../database/matchSearchText.ts';
import { ApiError } from '../../http/ApiError.ts';
import { PAGE_ROW_LIMIT } from '../../http/pagination.ts';
import { WORKOUT_COLUMNS } from './workoutRow.ts';

export const libraryKeySchema = z.object({ libraryPosition: z.int32() });
type LibraryKey = z.infer<typeof libraryKeySchema>;

export function listLibraryWorkouts(
  database: Database,
  { focus, level, format, setup, minMinutes, maxMinutes, search }: LibraryFilters,
  afterKey: LibraryKey | null,
): Promise<(Workout & LibraryKey)[]> {
  let query = database
    .selectFrom('workouts')
    .select([...WORKOUT_COLUMNS, 'libraryPosition'])
    .where('libraryPosition', '>', afterKey?.libraryPosition ?? -1)
    .$narrowType<LibraryKey>()
    .where('archivedAt', 'is', null)
    .where((builder) => builder.and({ focus, level, format, setup }));
  if (minMinutes !== undefined) {
    query = query.where('estMinutes', '>=', minMinutes);
  }
  if (maxMinutes !== undefined) {
    query = query.where('estMinutes', '<=', maxMinutes);
  }
  if (search) {
    query = query.where((builder) => matchSearchText(builder.ref('searchText'), search));
  }
  return query.orderBy('libraryPosition').limit(PAGE_ROW_LIMIT).execute();
}

export function getWorkout(database: Database, workoutId: string): Promise<Workout> {
  return database
    .selectFrom('workouts')
    .select(WORKOUT_COLUMNS)
    .where('id', '=', workoutId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `workoutId ${workoutId} does not exist or is not readable`),
    );
}
