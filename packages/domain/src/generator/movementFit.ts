import { isLoadedMovement, type AvoidTag, type Movement } from '../movement.ts';
import type { Level, Setup } from '../trainingOptions.ts';
import { compareLevels } from './levelRules.ts';

export type MemberConstraints = { setup: Setup; level: Level; avoidTags: readonly AvoidTag[] };

export type MisfitReason = 'setup' | 'level' | AvoidTag;

/** Returns the first constraint that `movement` violates, or null when it fits. */
export function findMisfitReason(
  movement: Movement,
  { setup, level, avoidTags }: MemberConstraints,
): MisfitReason | null {
  if (!movement.setups.includes(setup)) {
    return 'setup';
  }
  if (compareLevels(movement.level, level) > 0) {
    return 'level';
  }
  return movement.avoidTags.find((tag) => avoidTags.includes(tag)) ?? null;
}

export function listFittingMovements(
  movements: readonly Movement[],
  constraints: MemberConstraints,
): Movement[] {
  return movements.filter((movement) => findMisfitReason(movement, constraints) === null);
}

/** At one level, the variant with more avoid tags is harder: a jumping jack against a step jack. */
function isHarderVariant(variant: Movement, movement: Movement): boolean {
  return (
    variant.variantGroupId === movement.variantGroupId &&
    !isLoadedMovement(variant) &&
    (compareLevels(variant.level, movement.level) > 0 ||
      variant.avoidTags.length > movement.avoidTags.length)
  );
}

/**
 * Returns true for a movement that fits but that a coach would program last: furniture in a gym,
 * or a beginner's regression for a member who can do a harder variant from `candidates`.
 */
export function isFallbackMovement(
  movement: Movement,
  candidates: readonly Movement[],
  { setup, level }: Pick<MemberConstraints, 'setup' | 'level'>,
): boolean {
  if (setup === 'gym' && (movement.equipment === 'chair' || movement.equipment === 'backpack')) {
    return true;
  }
  return (
    level !== 'beginner' &&
    movement.level === 'beginner' &&
    !isLoadedMovement(movement) &&
    candidates.some((candidate) => isHarderVariant(candidate, movement))
  );
}
