import type { Movement } from '../movement.ts';
import { calculateSequenceWeight } from './movementWeights.ts';
import type { PatternSlot } from './patternSlots.ts';
import { shuffleByWeight, type Random } from './random.ts';
import { usesEquipment } from './sessionRules.ts';

export type Candidate = { movement: Movement; weight: number };

type SelectionInput = {
  candidates: readonly Candidate[];
  slots: readonly PatternSlot[];
  isEquipmentRequired: boolean;
  random: Random;
};

/** Returns the candidates that satisfy `predicate`, or all of them when none does. */
function narrowCandidates(
  candidates: readonly Candidate[],
  predicate: (movement: Movement) => boolean,
): readonly Candidate[] {
  const matches = candidates.filter(({ movement }) => predicate(movement));
  return matches.length > 0 ? matches : candidates;
}

/** Fills each slot from another variant group. Returns null when there are too few groups. */
export function selectMovements({
  candidates,
  slots,
  isEquipmentRequired,
  random,
}: SelectionInput): Movement[] | null {
  const selected: Movement[] = [];
  let unused = candidates;
  for (const slot of slots) {
    let options = narrowCandidates(unused, ({ pattern }) => slot.includes(pattern));
    if (isEquipmentRequired && selected.filter(usesEquipment).length * 2 <= selected.length) {
      options = narrowCandidates(options, usesEquipment);
    }
    const [choice] = shuffleByWeight(
      random,
      options,
      ({ movement, weight }) => weight * calculateSequenceWeight(movement, selected),
    );
    if (!choice) {
      return null;
    }
    selected.push(choice.movement);
    unused = unused.filter(
      ({ movement }) => movement.variantGroupId !== choice.movement.variantGroupId,
    );
  }
  return selected;
}
