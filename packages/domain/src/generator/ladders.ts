import type { Level } from '../trainingOptions.ts';
import { LEVEL_RULES } from './levelRules.ts';

export type Ladder = { ladderStart: number; ladderStep: number; ladderEnd: number };

/** Descending rep schemes of 3 to 10 rungs, as start, step and end. */
const CUSTOMARY_LADDERS = [
  [21, -6, 9],
  [21, -3, 9],
  [21, -3, 6],
  [20, -5, 10],
  [20, -4, 8],
  [20, -2, 10],
  [20, -2, 6],
  [18, -3, 6],
  [16, -2, 6],
  [15, -3, 9],
  [15, -3, 6],
  [14, -2, 6],
  [12, -3, 6],
  [12, -2, 8],
  [12, -2, 6],
  [12, -1, 8],
  [12, -1, 6],
  [10, -2, 6],
  [10, -1, 6],
  [10, -1, 5],
  [9, -2, 5],
  [8, -1, 6],
  [8, -1, 5],
  [7, -1, 5],
] as const;

/** Returns the customary ladders whose every rung is within the reps per set of `level`. */
export function listLadders(level: Level, isAscending: boolean): Ladder[] {
  const { minSetReps, maxSetReps } = LEVEL_RULES[level];
  return CUSTOMARY_LADDERS.filter(([start, , end]) => start <= maxSetReps && end >= minSetReps).map(
    ([start, step, end]) =>
      isAscending
        ? { ladderStart: end, ladderStep: -step, ladderEnd: start }
        : { ladderStart: start, ladderStep: step, ladderEnd: end },
  );
}
