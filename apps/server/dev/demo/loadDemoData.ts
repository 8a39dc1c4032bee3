import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { workoutFormatSchema } from '@coached/domain/trainingOptions';
import { toTimestamp } from '@coached/domain/zonedTime';
import { findUserByEmail } from '../../src/features/account/queries.ts';
import { createCoach } from '../../src/features/coaches/createCoach.ts';
import type { Services } from '../../src/services.ts';
import { DEMO_COACH } from './demoAccounts.ts';

/** Changes nothing when the demo coach already exists. */
export async function loadDemoData({ database, clock }: Services): Promise<void> {
  if (await findUserByEmail(database, DEMO_COACH.email)) {
    return;
  }
  const { coachId } = await createCoach(database, DEMO_COACH);
  const publishedAt = toTimestamp(clock.getNowMs());
  const picks = workoutFormatSchema.options
    .flatMap((format) => libraryWorkouts.find((workout) => workout.format === format) ?? [])
    .map((workout, position) => ({ coachId, workoutId: workout.id, position, publishedAt }));
  await database.insertInto('coachPicks').values(picks).execute();
}
