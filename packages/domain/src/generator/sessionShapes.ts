import { workoutFormatSchema, type Goal, type WorkoutFormat } from '../trainingOptions.ts';
import type { SessionProfile } from './movementWeights.ts';
import { shuffleByWeight, type Random } from './random.ts';
import { hasWeights, isSelfPaced, REQUIRED_PATTERNS } from './sessionRules.ts';

export const MIN_MOVEMENT_COUNT = 3;
const MOVEMENT_COUNTS = [MIN_MOVEMENT_COUNT, 4, 5, 6, 7, 8, 9, 10];

/** Beyond this, a main part needs the programmed rest of an EMOM or a circuit. */
const MAX_SELF_PACED_MINUTES = 25;
/** A longer round is hard to remember while racing the clock. */
const MAX_SELF_PACED_MOVEMENT_COUNT = 6;

const FORMAT_WEIGHTS: Record<Goal, Record<WorkoutFormat, number>> = {
  strength: { emom: 8, ladder: 1, for_time: 1, amrap: 0, circuit: 0 },
  fat_loss: { circuit: 5, amrap: 4, for_time: 1, emom: 0.5, ladder: 0 },
  fitness: { amrap: 1, emom: 1, for_time: 1, circuit: 1, ladder: 1 },
  mobility: { circuit: 1, amrap: 0, emom: 0, for_time: 0, ladder: 0 },
};

export type SessionShape = { format: WorkoutFormat; movementCount: number };

type ShapeInput = SessionProfile & { format?: WorkoutFormat; mainMinutes: number; random: Random };

function listFormats({ goal, mainMinutes, random }: ShapeInput): WorkoutFormat[] {
  const weightByFormat = FORMAT_WEIGHTS[goal];
  const formats = workoutFormatSchema.options
    .filter((format) => weightByFormat[format] > 0)
    .filter((format) => mainMinutes <= MAX_SELF_PACED_MINUTES || !isSelfPaced(format));
  // An EMOM can reach any duration, so it is the fallback.
  return [...shuffleByWeight(random, formats, (format) => weightByFormat[format]), 'emom'];
}

/** Longer sessions have more movements. Lifting sessions have fewer, with longer intervals. */
function calculateIdealMovementCount({ goal, focus, setup, mainMinutes }: ShapeInput): number {
  if (goal === 'mobility') {
    return 6 + mainMinutes / 12;
  }
  const isLiftingSession =
    goal === 'strength' && hasWeights(setup) && focus !== 'core' && focus !== 'conditioning';
  return isLiftingSession ? 3 + mainMinutes / 12 : 2.5 + mainMinutes / 7;
}

function listMovementCounts(input: ShapeInput): number[] {
  const idealCount = calculateIdealMovementCount(input);
  const minCount = REQUIRED_PATTERNS[input.focus].length + (input.goal === 'mobility' ? 2 : 0);
  const counts = MOVEMENT_COUNTS.filter((count) => count >= minCount);
  return shuffleByWeight(input.random, counts, (count) => Math.exp(-((count - idealCount) ** 2)));
}

/** Returns the combinations of format and movement count to try, the most suitable first. */
export function listSessionShapes(input: ShapeInput): SessionShape[] {
  const listShapes = (format: WorkoutFormat): SessionShape[] =>
    listMovementCounts(input).map((movementCount) => ({ format, movementCount }));
  if (input.format) {
    return listShapes(input.format);
  }
  return listFormats(input)
    .flatMap(listShapes)
    .filter(
      ({ format, movementCount }) =>
        !isSelfPaced(format) || movementCount <= MAX_SELF_PACED_MOVEMENT_COUNT,
    );
}
