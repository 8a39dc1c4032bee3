import { randomUUID } from 'node:crypto';
import { builtInMovements } from '@coached/content/builtInMovements';
import { buildWorkout } from '@coached/domain/test/fixtures';
import type { Workout } from '@coached/domain/workout';
import { toTimestamp } from '@coached/domain/zonedTime';
import { CompiledQuery } from 'kysely';
import { createSession } from '../src/features/auth/sessions.ts';
import { createCoach } from '../src/features/coaches/createCoach.ts';
import { toWorkoutRow } from '../src/features/workouts/workoutRow.ts';
import type { Services } from '../src/services.ts';

const DEFAULT_BLOCKS = ['air-squat', 'push-up'].map((slug) => ({
  movementId: builtInMovements.find(({ demoSlug }) => demoSlug === slug).id,
  reps: 10,
}));

/** Returns the test steps that bypass the API. Their arguments and results are JSON values. */
export function createPrivilegedSteps(services: Services) {
  const { database, clock } = services;

  async function insertRows(tableName, rows) {
    await database.insertInto(tableName).values(rows).execute();
  }

  /** The default is a 10-minute AMRAP of air squats and push-ups. */
  async function insertWorkout(overrides: Partial<Workout>) {
    const workout = buildWorkout({ id: randomUUID(), blocks: DEFAULT_BLOCKS, ...overrides });
    await insertRows('workouts', toWorkoutRow(workout));
    return workout;
  }

  return {
    insertRows,
    insertWorkout,
    createSession: (email: string) => createSession(services, email, clock.getNowMs()),
    createCoachAccount: (coach) =>
      database.transaction().execute((transaction) => createCoach(transaction, coach)),

    /** Inserts a workout of `coachId` as a pick, and returns the workout. */
    async insertPick({ position = 0, publishedAt = toTimestamp(clock.getNowMs()), ...overrides }) {
      const workout = await insertWorkout(overrides);
      await insertRows('coachPicks', {
        coachId: workout.coachId,
        workoutId: workout.id,
        position,
        publishedAt,
      });
      return workout;
    },

    async runSql(statement: string, parameters: unknown[] = []) {
      return (await database.executeQuery(CompiledQuery.raw(statement, parameters))).rows;
    },
  };
}
