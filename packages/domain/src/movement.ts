import { z } from 'zod';
import { createTextSchema } from './text.ts';
import { focusSchema, levelSchema, setupSchema } from './trainingOptions.ts';

export const movementPatternSchema = z.enum([
  'squat',
  'lunge',
  'hinge',
  'push',
  'pull',
  'core',
  'carry',
  'cardio',
  'mobility',
]);
export type MovementPattern = z.infer<typeof movementPatternSchema>;

export const equipmentSchema = z.enum([
  'none',
  'chair',
  'backpack',
  'dumbbell',
  'kettlebell',
  'barbell',
  'bench',
  'box',
  'pull_up_bar',
  'medicine_ball',
  'jump_rope',
  'rower',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

export const avoidTagSchema = z.enum([
  'jumping',
  'deep_knee_bend',
  'kneeling',
  'overhead',
  'wrist_load',
]);
export type AvoidTag = z.infer<typeof avoidTagSchema>;

export const workoutSectionSchema = z.enum(['warm_up', 'main', 'cool_down']);
export type WorkoutSection = z.infer<typeof workoutSectionSchema>;

const paceSchema = z.number().positive().nullable();

export const movementSchema = z.object({
  id: z.uuid(),
  isBuiltIn: z.boolean(),
  /** Null for a built-in movement, and after its coach was deleted. */
  coachId: z.uuid().nullable(),
  name: createTextSchema(60).min(1, 'Enter a name.'),
  aliases: z.array(createTextSchema(60).min(1)).max(20),
  cues: z
    .array(createTextSchema(140).min(1, 'Enter a cue.'))
    .min(2, 'Add at least 2 cues.')
    .max(5, 'Use at most 5 cues.'),
  /** The base name of the built-in clip and poster. A coach's movement keeps its source's. */
  demoSlug: z.string(),
  /** A path on the API server for a built-in clip, or the https URL of a coach's own clip. */
  demoUrl: z.string(),
  /** The first tag is the primary focus. */
  focusTags: z.array(focusSchema).min(1),
  /** Every setup in which the movement is possible. */
  setups: z.array(setupSchema).min(1),
  level: levelSchema,
  pattern: movementPatternSchema,
  /** The main implement. */
  equipment: equipmentSchema,
  /** The sections of a workout in which the generator may use the movement. */
  sections: z.array(workoutSectionSchema).min(1),
  /** Shared by the variants of one lift. */
  variantGroupId: z.string(),
  avoidTags: z.array(avoidTagSchema),
  isPerSide: z.boolean(),
  /** True for a hold or another movement that is prescribed in seconds. */
  isTimed: z.boolean(),
  secondsPerRep: paceSchema,
  secondsPerMeter: paceSchema,
  secondsPerCalorie: paceSchema,
});
export type Movement = z.infer<typeof movementSchema>;

export type MovementById = ReadonlyMap<string, Movement>;

const LOADED_EQUIPMENT: Equipment[] = [
  'backpack',
  'dumbbell',
  'kettlebell',
  'barbell',
  'medicine_ball',
];

export function isLoadedMovement(movement: Movement): boolean {
  return LOADED_EQUIPMENT.includes(movement.equipment);
}

/** Android names resources without their extension, and would play a poster named like its clip. */
export function getPosterFileName(demoSlug: string): string {
  return `${demoSlug}-poster.jpg`;
}

export function indexMovements(movements: readonly Movement[]): MovementById {
  return new Map(movements.map((movement) => [movement.id, movement]));
}
