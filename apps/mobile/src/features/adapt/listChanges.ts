import type { Adaptation, BlockChange, Substitution } from '@coached/domain/adaptWorkout';
import {
  formatBlockLoad,
  formatBlockQuantity,
  formatTiming,
  joinDetails,
} from '@coached/domain/formatWorkout';
import type { MovementById, WorkoutSection } from '@coached/domain/movement';
import type { LoadUnit } from '@coached/domain/units';
import type { Block, Workout } from '@coached/domain/workout';
import { getMovementName } from '../movements/useMovements.ts';

const REASON_TEXTS: Record<Substitution['reason'], string> = {
  setup: 'Needs other equipment',
  level: 'Above your level',
  jumping: 'You avoid jumping',
  deep_knee_bend: 'You avoid deep knee bends',
  kneeling: 'You avoid kneeling',
  overhead: 'You avoid overhead movements',
  wrist_load: 'You avoid weight on the wrists',
};

const SECTION_TEXTS: Record<WorkoutSection, string | null> = {
  warm_up: 'Warm-up',
  main: null,
  cool_down: 'Cool-down',
};

export type ChangeSide = { title: string; details?: string };

export type Change = { reason: string; original: ChangeSide; adapted: ChangeSide };

/** Returns every difference between `original` and its adaptation, in the member's words. */
export function listChanges(
  original: Workout,
  { workout, substitutions, adjustments }: Adaptation,
  { movementById, loadUnit }: { movementById: MovementById; loadUnit: LoadUnit },
): Change[] {
  const describeBlock = (block: Block): ChangeSide => ({
    title: getMovementName(movementById, block.movementId),
    details: joinDetails([formatBlockQuantity(block), formatBlockLoad(block, loadUnit)]),
  });
  const describeChange = (
    { section, originalBlock, block }: BlockChange,
    reason: string,
  ): Change => ({
    reason: joinDetails([SECTION_TEXTS[section], reason]),
    original: describeBlock(originalBlock),
    adapted: block ? describeBlock(block) : { title: 'Left out' },
  });

  const changes = [
    ...substitutions.map((change) => describeChange(change, REASON_TEXTS[change.reason])),
    ...adjustments.map((change) => describeChange(change, 'Scaled')),
  ];
  if (formatTiming(workout) !== formatTiming(original)) {
    changes.push({
      reason: 'Timing',
      original: { title: formatTiming(original) },
      adapted: { title: formatTiming(workout) },
    });
  }
  return changes;
}
