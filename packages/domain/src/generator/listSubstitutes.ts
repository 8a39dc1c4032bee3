import { isLoadedMovement, type Movement, type WorkoutSection } from '../movement.ts';
import type { Focus } from '../trainingOptions.ts';
import { compareLevels } from './levelRules.ts';
import { isFallbackMovement, listFittingMovements, type MemberConstraints } from './movementFit.ts';
import { getQuantityUnit } from './prescribeBlock.ts';
import { usesEquipment } from './sessionRules.ts';

type SubstituteInput = {
  movements: readonly Movement[];
  constraints: MemberConstraints;
  focus: Focus;
  section: WorkoutSection;
  /** The movements that the workout already contains. */
  usedMovementIds: ReadonlySet<string>;
};

/** The pattern outweighs all other criteria together, and so does the variant group after it. */
function calculateSimilarity(candidate: Movement, original: Movement, focus: Focus): number {
  // A load replaces the difficulty of an implement or of a skill, such as a handstand push-up.
  const needsLoad =
    original.pattern !== 'cardio' && (usesEquipment(original) || original.level === 'advanced');
  const criteria: [isMet: boolean, score: number][] = [
    [candidate.pattern === original.pattern, 1000],
    [candidate.variantGroupId === original.variantGroupId, 100],
    [candidate.focusTags.includes(focus), 8],
    // This separates vertical from horizontal presses and pulls.
    [candidate.avoidTags.includes('overhead') === original.avoidTags.includes('overhead'), 7],
    [isLoadedMovement(candidate) === needsLoad, 6],
    [getQuantityUnit(candidate) === getQuantityUnit(original), 4],
    [candidate.secondsPerMeter !== null && original.secondsPerMeter !== null, 6],
    [candidate.isPerSide === original.isPerSide, 3],
    [candidate.equipment === original.equipment, 2],
  ];
  const sharedFocusCount = candidate.focusTags.filter((tag) =>
    original.focusTags.includes(tag),
  ).length;
  const sharedStressCount = candidate.avoidTags.filter((tag) =>
    original.avoidTags.includes(tag),
  ).length;
  const levelDifference = compareLevels(candidate.level, original.level);
  // An easier substitute is safer than a harder one.
  const levelPenalty = Math.max(5 * levelDifference, -2 * levelDifference);
  return criteria.reduce(
    (total, [isMet, score]) => (isMet ? total + score : total),
    sharedFocusCount + sharedStressCount - levelPenalty,
  );
}

/** Returns the unused movements that fit the member, from most to least similar to `original`. */
export function listSubstitutes(original: Movement, input: SubstituteInput): Movement[] {
  const { movements, constraints, focus, section, usedMovementIds } = input;
  const candidates = listFittingMovements(movements, constraints).filter(({ sections }) =>
    sections.includes(section),
  );
  const usedGroupIds = candidates
    .filter(({ id }) => usedMovementIds.has(id))
    .map(({ variantGroupId }) => variantGroupId);
  const calculatePenalty = (candidate: Movement): number =>
    (isFallbackMovement(candidate, candidates, constraints) ? 12 : 0) +
    (usedGroupIds.includes(candidate.variantGroupId) ? 12 : 0);

  return candidates
    .filter(({ id }) => !usedMovementIds.has(id))
    .map((candidate) => ({
      candidate,
      score: calculateSimilarity(candidate, original, focus) - calculatePenalty(candidate),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}
