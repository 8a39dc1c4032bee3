import type { Movement } from '../movement.ts';
import type { Focus, Goal, Level, Setup } from '../trainingOptions.ts';
import { isFallbackMovement } from './movementFit.ts';
import { usesEquipment } from './sessionRules.ts';

export type SessionProfile = { focus: Focus; setup: Setup; level: Level; goal: Goal };

/** A factor above 1 makes a movement more likely while its condition holds. */
type Preference = [condition: boolean, factor: number];

function multiplyFactors(preferences: Preference[]): number {
  return preferences.reduce(
    (weight, [condition, factor]) => (condition ? weight * factor : weight),
    1,
  );
}

/** Returns how well `movement` suits the session, whatever else the session contains. */
export function calculateBaseWeight(
  movement: Movement,
  candidates: readonly Movement[],
  profile: SessionProfile,
): number {
  const { focus, goal, level, setup } = profile;
  const isPrimaryFocus = movement.focusTags[0] === focus;
  if (goal === 'mobility') {
    return multiplyFactors([
      [isPrimaryFocus, 2],
      [usesEquipment(movement), 0.02],
      [usesEquipment(movement) && movement.level !== 'beginner', 0.01],
      [movement.level === 'advanced', 0.01],
      [isFallbackMovement(movement, candidates, profile), 0.1],
    ]);
  }
  return multiplyFactors([
    [isPrimaryFocus, 2],
    [movement.level === level, 2],
    [level === 'advanced' && movement.level === 'beginner', 0.5],
    [level !== 'beginner' && movement.sections.includes('warm_up'), 0.2],
    [usesEquipment(movement), 3],
    [movement.setups.every((setup) => setup === 'gym'), 2],
    [isFallbackMovement(movement, candidates, profile), 0.01],
    // A pull without equipment has almost no resistance.
    [setup !== 'bodyweight' && movement.pattern === 'pull' && !usesEquipment(movement), 0.05],
    [goal === 'strength' && usesEquipment(movement), 5],
    [goal === 'strength' && movement.equipment === 'barbell', 4],
    [goal === 'strength' && movement.pattern === 'cardio', 0.05],
    [goal === 'strength' && movement.focusTags.includes('conditioning'), 0.3],
    [goal === 'strength' && movement.avoidTags.includes('jumping'), 0.3],
    [goal === 'fat_loss' && movement.focusTags.includes('conditioning'), 3],
  ]);
}

/** Returns how well `movement` follows the movements that were `selected` before it. */
export function calculateSequenceWeight(movement: Movement, selected: readonly Movement[]): number {
  const previous = selected.at(-1);
  const isEarly = selected.length < 2;
  const isCompound =
    movement.pattern !== 'mobility' &&
    movement.focusTags.includes('full_body') &&
    !movement.focusTags.includes('core') &&
    !movement.sections.includes('warm_up');
  const sameEquipmentCount = selected.filter(
    ({ equipment }) => equipment === movement.equipment,
  ).length;
  const sameStressMovements = selected.filter(({ avoidTags }) =>
    avoidTags.some((tag) => movement.avoidTags.includes(tag)),
  );
  return multiplyFactors([
    // Compound lifts come first, while the member is fresh.
    [isEarly && isCompound, 200],
    // Whole-body lifts, such as a clean and a high pull, tire the same muscles.
    [previous?.focusTags[0] === 'full_body' && movement.focusTags[0] === 'full_body', 0.05],
    // Few implements keep the transitions short, but each barbell lift needs its own load.
    [!isEarly && usesEquipment(movement) && sameEquipmentCount === 0, 0.4],
    [movement.equipment === 'barbell' && sameEquipmentCount >= 2, 0.02],
    // The avoid tags double as a record of which joints a movement stresses.
    [previous !== undefined && sameStressMovements.includes(previous), 0.04],
    [sameStressMovements.length >= 2, 0.3],
    // Core work alternates between holding and moving.
    [previous?.pattern === 'core' && previous.isTimed === movement.isTimed, 0.1],
  ]);
}
