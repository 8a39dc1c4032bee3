import { saveGeneratedWorkoutEndpoint } from '@coached/api/endpoints/generatedWorkouts';
import { workoutSchema, type Workout } from '@coached/domain/workout';
import { atom } from 'jotai';
import unionBy from 'lodash/unionBy';
import type { Account } from '../../account/account.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import { enqueueWrite, isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';

/** An older generated workout is fetched like any other workout. */
const MAX_STORED_WORKOUT_COUNT = 30;

const syncedWorkoutsAtom = createStoredAtom<Workout[]>('generatedWorkouts', []);

const saveGeneratedWorkoutWrite = defineWrite({
  kind: 'save_generated_workout',
  inputSchema: workoutSchema,
  describe: ({ title }) => `Save the generated workout “${title}”`,
  async send({ apiClient, store }, body) {
    const workout = await apiClient.call(saveGeneratedWorkoutEndpoint, {
      params: { workoutId: body.id },
      body,
    });
    const workouts = unionBy([workout], store.get(syncedWorkoutsAtom), 'id');
    store.set(syncedWorkoutsAtom, workouts.slice(0, MAX_STORED_WORKOUT_COUNT));
  },
});

export const generatedWorkoutWrites: Write[] = [saveGeneratedWorkoutWrite];

/** The generated workouts that this phone has queued or saved, newest first. */
export const generatedWorkoutsAtom = atom((get) => {
  const queuedWorkouts = get(writeQueueAtom)
    .filter((entry) => isEntryOf(saveGeneratedWorkoutWrite, entry))
    .map(({ input }) => input)
    .reverse();
  return unionBy(queuedWorkouts, get(syncedWorkoutsAtom), 'id');
});

/** Queues `workout` once. The queue keeps its order, so any later write can refer to the workout. */
export function saveGeneratedWorkout(account: Account, workout: Workout): void {
  if (!account.store.get(generatedWorkoutsAtom).some(({ id }) => id === workout.id)) {
    enqueueWrite(account, saveGeneratedWorkoutWrite, workout);
  }
}
