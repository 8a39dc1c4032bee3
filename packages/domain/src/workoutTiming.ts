import { z } from 'zod';
import type { WorkoutFormat } from './trainingOptions.ts';

const MAX_RUNG_COUNT = 50;

function createRangeSchema(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

const capSec = createRangeSchema(30, 10_800, 'Enter a time cap from 30 seconds to 180 minutes.');
const intervalSec = createRangeSchema(10, 1200, 'Enter an interval from 10 seconds to 20 minutes.');
const workSec = createRangeSchema(5, 1200, 'Enter a work time from 5 seconds to 20 minutes.');
const restSec = createRangeSchema(0, 1200, 'Enter a rest time of at most 20 minutes.');
const rounds = createRangeSchema(1, 100, 'Enter 1 to 100 rounds.');
const rungReps = createRangeSchema(1, 200, 'Enter 1 to 200 reps.');
const ladderStep = createRangeSchema(-100, 100, 'Enter a step from -100 to 100.');

/** The settings of all formats. `workoutTimingSchema` states which ones each format requires. */
export const formatParamsSchema = z
  .object({
    capSec,
    intervalSec,
    workSec,
    restSec,
    rounds,
    ladderStart: rungReps,
    ladderStep,
    ladderEnd: rungReps,
  })
  .partial();
export type FormatParams = z.infer<typeof formatParamsSchema>;

type LadderParams = { ladderStart: number; ladderStep: number; ladderEnd: number };

function countRungs({ ladderStart, ladderStep, ladderEnd }: LadderParams): number {
  return (ladderEnd - ladderStart) / ladderStep + 1;
}

function isValidLadder(ladder: LadderParams): boolean {
  const rungCount = countRungs(ladder);
  return Number.isInteger(rungCount) && rungCount >= 2 && rungCount <= MAX_RUNG_COUNT;
}

/** Returns the reps of each rung, such as `[21, 15, 9]`. */
export function listRungReps(ladder: LadderParams): number[] {
  return Array.from(
    { length: countRungs(ladder) },
    (_, rungIndex) => ladder.ladderStart + rungIndex * ladder.ladderStep,
  );
}

export const workoutTimingSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('amrap'), formatParams: z.object({ capSec }) }),
  z.object({ format: z.literal('emom'), formatParams: z.object({ intervalSec, rounds }) }),
  z.object({
    format: z.literal('for_time'),
    formatParams: z.object({
      rounds: rounds.default(1),
      restSec: restSec.default(0),
      capSec: capSec.optional(),
    }),
  }),
  z.object({
    format: z.literal('circuit'),
    formatParams: z.object({ rounds, workSec, restSec: restSec.default(0) }),
  }),
  z.object({
    format: z.literal('ladder'),
    formatParams: z
      .object({ ladderStart: rungReps, ladderStep, ladderEnd: rungReps, capSec: capSec.optional() })
      .refine(isValidLadder, {
        path: ['ladderStep'],
        error: `Choose a step that lands on the last rung, with 2 to ${MAX_RUNG_COUNT} rungs.`,
      }),
  }),
]);
export type WorkoutTiming = z.infer<typeof workoutTimingSchema>;

/** Narrows `formatParams` to the settings of `format`. Throws when a required one is missing. */
export function getWorkoutTiming(workout: {
  format: WorkoutFormat;
  formatParams: FormatParams;
}): WorkoutTiming {
  return workoutTimingSchema.parse(workout);
}
