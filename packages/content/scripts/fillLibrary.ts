// Appends a generated workout for each combination of focus, level, setup and format that has none.
import { readFileSync, writeFileSync } from 'node:fs';
import { generateWorkout } from '@coached/domain/generateWorkout';
import { indexMovements, type Movement } from '@coached/domain/movement';
import {
  focusSchema,
  FORMAT_LABELS,
  levelSchema,
  setupSchema,
  workoutFormatSchema,
  type WorkoutFormat,
} from '@coached/domain/trainingOptions';
import type { Block, Workout } from '@coached/domain/workout';
import { builtInMovements } from '../src/builtInMovements.ts';
import type { WorkoutDefinition } from '../src/library/defineWorkout.ts';
import { libraryWorkouts } from '../src/libraryWorkouts.ts';

const OUTPUT_URL = new URL('../src/library/generatedWorkouts.ts', import.meta.url);
const MAX_ATTEMPT_COUNT = 500;
/** Fits on two lines of a workout card. */
const MAX_TITLE_LENGTH = 44;

const DURATIONS_BY_FORMAT: Record<WorkoutFormat, number[]> = {
  amrap: [10, 15, 20, 25],
  emom: [20, 30, 35, 40, 45, 50, 60],
  for_time: [15, 20, 25, 30],
  circuit: [25, 30, 35, 40, 45, 55, 60],
  ladder: [10, 15, 20],
};

type Combination = Pick<Workout, 'focus' | 'level' | 'setup' | 'format'>;

const movementById = indexMovements(builtInMovements);

function getMovement({ movementId }: Block): Movement {
  const movement = movementById.get(movementId);
  if (!movement) {
    throw new Error(`no built-in movement has the id ${movementId}`);
  }
  return movement;
}

function createSlug({ focus, level, setup, format }: Combination): string {
  return [focus, level, setup, format].join('-').replaceAll('_', '-');
}

function listEmptyCombinations(): Combination[] {
  const filledSlugs = new Set(libraryWorkouts.map(createSlug));
  return focusSchema.options
    .flatMap((focus) => levelSchema.options.map((level) => ({ focus, level })))
    .flatMap((fields) => setupSchema.options.map((setup) => ({ ...fields, setup })))
    .flatMap((fields) => workoutFormatSchema.options.map((format) => ({ ...fields, format })))
    .filter((combination) => !filledSlugs.has(createSlug(combination)));
}

/** Returns text such as "Goblet Squat and Floor Press EMOM". A card shows the setup beside it. */
function createTitle({ blocks, format }: Workout): string {
  const names = blocks
    .slice(0, 2)
    .map((block) => getMovement(block).name.replace(/(Dumbbell|Kettlebell) /, ''));
  return `${names.join(' and ')} ${FORMAT_LABELS[format]}`;
}

function convertToDefinition(workout: Workout): WorkoutDefinition {
  const { description, focus, level, setup, format, formatParams } = workout;
  const getSlug = (block: Block): string => getMovement(block).demoSlug;
  return {
    slug: createSlug(workout),
    title: createTitle(workout),
    description,
    focus,
    level,
    setup,
    format,
    formatParams,
    warmUp: workout.warmUpBlocks.map(getSlug),
    blocks: workout.blocks.map((block) => {
      const { reps, seconds, distanceMeters, calorieCount } = block;
      return { slug: getSlug(block), reps, seconds, distanceMeters, calorieCount };
    }),
    coolDown: workout.coolDownBlocks.map(getSlug),
  };
}

function isAcceptable(workout: Workout, usedTitles: ReadonlySet<string>): boolean {
  const title = createTitle(workout);
  const usesSetup =
    workout.setup === 'bodyweight' ||
    workout.blocks.some((block) => getMovement(block).equipment !== 'none');
  return usesSetup && title.length <= MAX_TITLE_LENGTH && !usedTitles.has(title);
}

function generateDefinition(
  combination: Combination,
  firstSeed: number,
  usedTitles: ReadonlySet<string>,
): WorkoutDefinition {
  const { focus, format } = combination;
  const durations = DURATIONS_BY_FORMAT[format];
  const goal =
    format === 'emom' && focus !== 'conditioning' && focus !== 'core' ? 'strength' : 'fitness';
  for (let seed = firstSeed; seed < firstSeed + MAX_ATTEMPT_COUNT; seed += 1) {
    const durationMinutes = durations[seed % durations.length] ?? 0;
    const { workout } = generateWorkout({
      ...combination,
      movements: builtInMovements,
      goal,
      durationMinutes,
      seed,
    });
    if (workout && isAcceptable(workout, usedTitles)) {
      return convertToDefinition(workout);
    }
  }
  throw new Error(`${MAX_ATTEMPT_COUNT} attempts gave no workout for ${createSlug(combination)}`);
}

const usedTitles = new Set(libraryWorkouts.map(({ title }) => title));
const lines: string[] = [];
for (const [index, combination] of listEmptyCombinations().entries()) {
  const definition = generateDefinition(combination, index, usedTitles);
  usedTitles.add(definition.title);
  lines.push(`  ${JSON.stringify(definition)},\n`);
}
const source = readFileSync(OUTPUT_URL, 'utf8');
writeFileSync(OUTPUT_URL, `${source.slice(0, source.lastIndexOf('];'))}${lines.join('')}];\n`);
console.log(`Added ${lines.length} workouts.`);
