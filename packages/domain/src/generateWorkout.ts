import { estimateWorkoutSeconds } from './estimateWorkoutSeconds.ts';
import {
  buildSession,
  calculateMainMinutes,
  type SessionContext,
} from './generator/buildSession.ts';
import { listFittingMovements } from './generator/movementFit.ts';
import { calculateBaseWeight, type SessionProfile } from './generator/movementWeights.ts';
import { createRandom } from './generator/random.ts';
import {
  findMissingPatterns,
  hasWeights,
  isWithinTolerance,
  usesEquipment,
} from './generator/sessionRules.ts';
import { listSessionShapes, MIN_MOVEMENT_COUNT } from './generator/sessionShapes.ts';
import { indexMovements, type AvoidTag, type Movement, type MovementPattern } from './movement.ts';
import type { WorkoutFormat } from './trainingOptions.ts';
import type { Workout } from './workout.ts';

/** An attempt can fail through its random choice of movements, so each shape is tried again. */
const PASS_COUNT = 4;

export type GenerateWorkoutInput = SessionProfile & {
  movements: readonly Movement[];
  durationMinutes: number;
  /** An integer. Equal inputs give equal workouts, including the id. */
  seed: number;
  /** By default, `goal` and `durationMinutes` determine the format. */
  format?: WorkoutFormat;
  avoidTags?: readonly AvoidTag[];
  /** The workout to regenerate. The result has other main movements whenever that is possible. */
  previousWorkout?: Workout;
};

export type GenerationFailure =
  | { code: 'too_few_movements' }
  /** The focus requires one of `patterns`, and no movement with one of them fits the member. */
  | { code: 'missing_pattern'; patterns: MovementPattern[] }
  /** The requested `format` cannot fill the duration within the limits of the level. */
  | { code: 'format_unsuitable' }
  /** The movements that fit cannot fill the duration within the limits of the level. */
  | { code: 'duration_unreachable' };

export type GenerateWorkoutResult = { isWidenedToBodyweight: boolean } & (
  { workout: Workout; failure: null } | { workout: null; failure: GenerationFailure }
);

function hasSameMovements(workout: Workout, other: Workout): boolean {
  return workout.blocks.every(({ movementId }) =>
    other.blocks.some((block) => block.movementId === movementId),
  );
}

/** Returns the first new session of the exact duration, or else the first within the tolerance. */
function findSession(
  context: SessionContext,
  previousWorkout: Workout | undefined,
): Workout | null {
  const { durationMinutes } = context;
  const fallbacks: Workout[] = [];
  const shapes = Array.from({ length: PASS_COUNT }, () => listSessionShapes(context)).flat();
  for (const shape of shapes) {
    const workout = buildSession(context, shape);
    if (!workout) {
      continue;
    }
    const isNew = !previousWorkout || !hasSameMovements(workout, previousWorkout);
    if (isNew && workout.estMinutes === durationMinutes) {
      return workout;
    }
    fallbacks.push(workout);
  }

  const movementById = indexMovements(context.movements);
  const isAcceptable = (workout: Workout): boolean =>
    isWithinTolerance(workout.estMinutes, durationMinutes) &&
    isWithinTolerance(estimateWorkoutSeconds({ movementById, workout }), durationMinutes * 60);
  return fallbacks.find(isAcceptable) ?? null;
}

export function generateWorkout(input: GenerateWorkoutInput): GenerateWorkoutResult {
  const { focus, setup, level, goal, avoidTags = [] } = input;
  const movements = listFittingMovements(input.movements, {
    setup,
    level,
    avoidTags: goal === 'mobility' ? [...avoidTags, 'jumping'] : avoidTags,
  });
  const matches = movements.filter(
    ({ sections, focusTags, pattern }) =>
      sections.includes('main') &&
      focusTags.includes(focus) &&
      (pattern !== 'mobility' || goal === 'mobility'),
  );
  const isWidenedToBodyweight =
    setup !== 'bodyweight' && matches.filter(usesEquipment).length < MIN_MOVEMENT_COUNT;
  const createFailure = (failure: GenerationFailure): GenerateWorkoutResult => ({
    workout: null,
    failure,
    isWidenedToBodyweight,
  });

  if (new Set(matches.map(({ variantGroupId }) => variantGroupId)).size < MIN_MOVEMENT_COUNT) {
    return createFailure({ code: 'too_few_movements' });
  }
  const missingPatterns = findMissingPatterns(matches, focus);
  if (missingPatterns) {
    return createFailure({ code: 'missing_pattern', patterns: missingPatterns });
  }

  const context = {
    ...input,
    movements,
    candidates: matches.map((movement) => ({
      movement,
      weight: calculateBaseWeight(movement, matches, input),
    })),
    mainMinutes: calculateMainMinutes(input.durationMinutes, movements),
    isEquipmentRequired: hasWeights(setup) && goal !== 'mobility' && !isWidenedToBodyweight,
    random: createRandom(input.seed),
  };
  const workout = findSession(context, input.previousWorkout);
  if (!workout) {
    return createFailure({ code: input.format ? 'format_unsuitable' : 'duration_unreachable' });
  }
  return { workout, failure: null, isWidenedToBodyweight };
}
