import type { Workout } from '@coached/domain/workout';
import type { Database } from '../../../database/database.ts';
import { matchSearchText } from '../../../database/matchSearchText.ts';
import { PAGE_ROW_LIMIT, type CreationKey } from '../../../http/pagination.ts';
import { WORKOUT_COLUMNS } from '../../workouts/workoutRow.ts';

type WorkoutFilters = { coachId: string; search: string; status: 'active' | 'archived' };

/** Omits the versions that have been replaced. */
export function listCoachWorkouts(
  database: Database,
  { coachId, search, status }: WorkoutFilters,
  afterKey: CreationKey | null,
): Promise<(Workout & CreationKey)[]> {
  let query = database
    .selectFrom('workouts')
    .select([...WORKOUT_COLUMNS, 'createdAt'])
    .where('coachId', '=', coachId)
    .where('replacementId', 'is', null)
    .where('archivedAt', status === 'archived' ? 'is not' : 'is', null)
    .where((builder) => matchSearchText(builder.ref('searchText'), search));
  if (afterKey) {
    query = query.where((builder) =>
      builder(
        builder.refTuple('createdAt', 'id'),
        '<',
        builder.tuple(afterKey.createdAt, afterKey.id),
      ),
    );
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(PAGE_ROW_LIMIT).execute();
}
