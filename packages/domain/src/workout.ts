import { z } from 'zod';
import { createTextSchema } from './text.ts';
import { focusSchema, levelSchema, setupSchema, workoutFormatSchema } from './trainingOptions.ts';
import { roundForStorage } from './units.ts';
import { formatParamsSchema, workoutTimingSchema } from './workoutTiming.ts';

export const MAX_BLOCK_COUNT = 40;

export const loadKgSchema = z
  .number()
  .overwrite(roundForStorage)
  .min(0, 'Enter a load of 0 or more.')
  .max(600, 'Enter a load of at most 600 kg (1,322 lb).');

export const blockSchema = z.object({
  movementId: z.uuid(),
  /** In a ladder, a block without a quantity takes the reps of each rung. */
  reps: z.int().min(1).max(1000).optional(),
  seconds: z.int().min(1).max(3600).optional(),
  distanceMeters: z.int().min(1).max(50_000).optional(),
  calorieCount: z.int().min(1).max(1000).optional(),
  /** True when the quantity applies to each side, which doubles the time of the block. */
  isPerSide: z.boolean().optional(),
  loadKg: loadKgSchema.optional(),
  /** The lighter load in "95/65 lb". */
  scaledLoadKg: loadKgSchema.optional(),
  note: createTextSchema(200).optional(),
});
export type Block = z.infer<typeof blockSchema>;

const timedBlockSchema = blockSchema.required({ seconds: true });
export type TimedBlock = z.infer<typeof timedBlockSchema>;

const workoutContentShape = {
  title: createTextSchema(80).min(1, 'Enter a title.'),
  /** The author's intent and scaling advice. */
  description: createTextSchema(2000).default(''),
  focus: focusSchema,
  level: levelSchema,
  setup: setupSchema,
  format: workoutFormatSchema,
  formatParams: formatParamsSchema,
  warmUpBlocks: z.array(timedBlockSchema).max(MAX_BLOCK_COUNT).default([]),
  blocks: z.array(blockSchema).min(1, 'Add a movement.').max(MAX_BLOCK_COUNT),
  coolDownBlocks: z.array(timedBlockSchema).max(MAX_BLOCK_COUNT).default([]),
};

/** What the author of a workout supplies. */
export const workoutContentSchema = z
  .object(workoutContentShape)
  .superRefine((content, context) => {
    const issues = workoutTimingSchema.safeParse(content).error?.issues ?? [];
    for (const { path, message } of issues) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
export type WorkoutContent = z.infer<typeof workoutContentSchema>;

export const workoutSchema = z.object({
  id: z.uuid(),
  coachId: z.uuid().nullable(),
  generated: z.boolean(),
  ownerId: z.uuid().nullable(),
  /** Includes the warm-up and the cool-down. */
  estMinutes: z.int(),
  ...workoutContentShape,
});
export type Workout = z.infer<typeof workoutSchema>;

export function listAllBlocks(workout: WorkoutContent): Block[] {
  return [...workout.warmUpBlocks, ...workout.blocks, ...workout.coolDownBlocks];
}

export function hasQuantity({ reps, seconds, distanceMeters, calorieCount }: Block): boolean {
  return (reps ?? seconds ?? distanceMeters ?? calorieCount) !== undefined;
}

/** Returns `blocks` as they are performed on a ladder rung of `rungReps`. */
export function applyRungReps(blocks: readonly Block[], rungReps: number): Block[] {
  return blocks.map((block) => (hasQuantity(block) ? block : { ...block, reps: rungReps }));
}
