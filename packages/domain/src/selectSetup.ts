import type { MovementById } from './movement.ts';
import type { Setup } from './trainingOptions.ts';
import { listAllBlocks, type Workout } from './workout.ts';

const SETUPS_BEST_EQUIPPED_FIRST: Setup[] = ['gym', 'dumbbell', 'kettlebell', 'home', 'bodyweight'];

export function selectBestEquippedSetup(setups: readonly Setup[]): Setup {
  return SETUPS_BEST_EQUIPPED_FIRST.find((setup) => setups.includes(setup)) ?? 'bodyweight';
}

/** Returns the best-equipped of the `setups` that allow the most movements of `workout`. */
export function selectSetupForWorkout(
  setups: readonly Setup[],
  workout: Workout,
  movementById: MovementById,
): Setup {
  const countPossibleBlocks = (setup: Setup): number =>
    listAllBlocks(workout).filter(({ movementId }) =>
      movementById.get(movementId)?.setups.includes(setup),
    ).length;
  const highestCount = Math.max(...setups.map(countPossibleBlocks));
  return selectBestEquippedSetup(
    setups.filter((setup) => countPossibleBlocks(setup) === highestCount),
  );
}
