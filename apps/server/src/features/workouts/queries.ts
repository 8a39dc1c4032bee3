import type { LibraryFilters } from '@coached/api/endpoints/workouts';
import type { Workout } from '@coached/domain/workout';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { matchSearchText } from '../../database/matchSearchText.ts';
import { ApiError } from '../../http/ApiError.ts';
import { PAGE_ROW_LIMIT } from '../../http/pagination.ts';
import { WORKOUT_COLUMNS } from './workoutRow.ts';

export const libraryKeySchema = z.object({ searchRank: z.int32(), libraryPosition: z.int32() });
type LibraryKey = z.infer<typeof libraryKeySchema>;

/** Returns the workouts whose title alone matches `search` first, and each group in library order. */
export function listLibraryWorkouts(
  database: Database,
  { focus, level, format, setup, minMinutes, maxMinutes, search }: LibraryFilters,
  afterKey: LibraryKey | null,
): Promise<(Workout & LibraryKey)[]> {
  const isTitleMatch = search ? matchSearchText(sql`normalize_search_text(title)`, search) : true;
  const searchRank = sql<number>`case when ${isTitleMatch} then 0 else 1 end`;
  let query = database
    .selectFrom('workouts')
    .select([...WORKOUT_COLUMNS, 'libraryPosition', searchRank.as('searchRank')])
    .where('libraryPosition', 'is not', null)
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
  if (afterKey) {
    query = query.where(
      sql`(${searchRank}, library_position)`,
      '>',
      sql`(${afterKey.searchRank}, ${afterKey.libraryPosition})`,
    );
  }
  return query.orderBy('searchRank').orderBy('libraryPosition').limit(PAGE_ROW_LIMIT).execute();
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
