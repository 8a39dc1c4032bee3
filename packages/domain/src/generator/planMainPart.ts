import { estimateMainSeconds, TRANSITION_SEC, type MainPart } from '../estimateWorkoutSeconds.ts';
import { indexMovements, isLoadedMovement, type Movement, type MovementById } from '../movement.ts';
import { isScoredByTime } from '../score.ts';
import type { Focus, Goal, Level, WorkoutFormat } from '../trainingOptions.ts';
import type { FormatParams } from '../workoutTiming.ts';
import { findNearest } from './findNearest.ts';
import { listLadders } from './ladders.ts';
import { LEVEL_RULES } from './levelRules.ts';
import { prescribeBlock } from './prescribeBlock.ts';
import { drawBoolean, type Random } from './random.ts';
import { hasMeaningfulScore, isVolumeWithinLevel } from './sessionRules.ts';

const CAP_FACTOR = 1.3;
const AMRAP_MINUTES = [6, 8, 10, 12, 15, 18, 20, 22, 25, 30, 35, 40, 45, 50];
const FOR_TIME_ROUNDS = [3, 4, 5];
/** An EMOM takes the first of these that keeps its sets within the limit. */
const EMOM_INTERVALS_SEC = [60, 75, 90, 120];
const MAX_SET_COUNT = 6;
const MAX_STRENGTH_SET_COUNT = 5;
const ASCENDING_LADDER_PROBABILITY = 0.25;

/** Gives 5 to 8 reps of most lifts. */
const STRENGTH_SET_SEC = 22;
/** A typical set takes this share of the most work that the level allows in an EMOM minute. */
const TYPICAL_WORK_RATIO = 0.85;
/** A run or a row is this much longer than the other sets of its round. */
const ENDURANCE_SET_FACTOR = 2;

type PlanInput = {
  movements: readonly Movement[];
  format: WorkoutFormat;
  focus: Focus;
  level: Level;
  goal: Goal;
  targetSec: number;
  random: Random;
};

/** `workSec` is the target for one set, and `setCount` the number of sets of each movement. */
type Scheme = { formatParams: FormatParams; workSec: number; setCount: number };

/** Returns the most sets of each movement. */
function calculateMaxSetCount({ movements, format, focus, level, goal }: PlanInput): number {
  if (format === 'circuit' && (focus === 'full_body' || focus === 'conditioning')) {
    return MAX_SET_COUNT;
  }
  const workingMovementCount = movements.filter(({ pattern }) => pattern !== 'mobility').length;
  return Math.min(
    goal === 'strength' ? MAX_STRENGTH_SET_COUNT : MAX_SET_COUNT,
    Math.floor(LEVEL_RULES[level].maxSessionSets / workingMovementCount),
  );
}

function listSchemes(input: PlanInput): Scheme[] {
  const { movements, format, level, targetSec, random } = input;
  const maxSetCount = calculateMaxSetCount(input);
  const { maxEmomWorkSec, circuitWorkSec, circuitRestSec } = LEVEL_RULES[level];
  const workSec = maxEmomWorkSec * TYPICAL_WORK_RATIO;
  const secondsPerMovement = targetSec / movements.length;
  const countSets = (setSec: number): number =>
    Math.max(1, Math.round(secondsPerMovement / setSec));

  switch (format) {
    case 'amrap':
      return AMRAP_MINUTES.map((minutes) => ({
        formatParams: { capSec: minutes * 60 },
        workSec,
        setCount: 1,
      }));
    case 'emom':
      return EMOM_INTERVALS_SEC.map((intervalSec) => ({
        formatParams: { intervalSec, rounds: countSets(intervalSec) * movements.length },
        workSec,
        setCount: countSets(intervalSec),
      }))
        .filter(({ setCount }) => setCount <= maxSetCount)
        .filter(({ formatParams: { intervalSec, rounds } }) => (intervalSec * rounds) % 60 === 0)
        .slice(0, 1);
    case 'circuit': {
      const rounds = Math.min(countSets(circuitWorkSec + circuitRestSec), maxSetCount);
      const formatParams = { rounds, workSec: circuitWorkSec, restSec: circuitRestSec };
      return [{ formatParams, workSec, setCount: rounds }];
    }
    case 'for_time':
      return FOR_TIME_ROUNDS.map((rounds) => ({
        formatParams: { rounds },
        workSec: Math.min(secondsPerMovement / rounds - TRANSITION_SEC, maxEmomWorkSec),
        setCount: rounds,
      })).filter((scheme) => scheme.workSec >= STRENGTH_SET_SEC);
    case 'ladder':
      return listLadders(level, drawBoolean(random, ASCENDING_LADDER_PROBABILITY)).map(
        (formatParams) => ({ formatParams, workSec, setCount: 1 }),
      );
  }
}

function calculateTargetWorkSec(movement: Movement, workSec: number, goal: Goal): number {
  if (movement.pattern === 'cardio' && movement.secondsPerMeter !== null) {
    return workSec * ENDURANCE_SET_FACTOR;
  }
  const isCompoundLift =
    isLoadedMovement(movement) &&
    movement.equipment !== 'backpack' &&
    movement.pattern !== 'carry' &&
    movement.focusTags.includes('full_body');
  if (movement.equipment === 'barbell' || (goal === 'strength' && isCompoundLift)) {
    return goal === 'strength' ? STRENGTH_SET_SEC : (STRENGTH_SET_SEC + workSec) / 2;
  }
  return workSec;
}

function buildMainPart(
  input: PlanInput,
  { formatParams, workSec, setCount }: Scheme,
): MainPart | null {
  const { movements, format, level, goal } = input;
  const blocks = movements.map((movement) =>
    prescribeBlock(movement, {
      format,
      level,
      setCount,
      workSec: calculateTargetWorkSec(movement, workSec, goal),
    }),
  );
  return blocks.every((block) => block !== null) ? { level, format, formatParams, blocks } : null;
}

/** Sets the cap of a For Time workout or ladder to 1.3 times its estimate, in whole minutes. */
export function applyTimeCap(mainPart: MainPart, movementById: MovementById): MainPart {
  if (!isScoredByTime(mainPart.format)) {
    return mainPart;
  }
  const mainSec = estimateMainSeconds(mainPart, movementById);
  const capSec = Math.round((mainSec * CAP_FACTOR) / 60) * 60;
  return { ...mainPart, formatParams: { ...mainPart.formatParams, capSec } };
}

/** Returns the main part nearest to `targetSec`, or null when it breaks a session rule. */
export function planMainPart(input: PlanInput): MainPart | null {
  const movementById = indexMovements(input.movements);
  const mainParts = listSchemes(input)
    .map((scheme) => buildMainPart(input, scheme))
    .filter((mainPart) => mainPart !== null);
  const nearest = findNearest(mainParts, input.targetSec, (mainPart) =>
    estimateMainSeconds(mainPart, movementById),
  );
  return nearest && hasMeaningfulScore(nearest) && isVolumeWithinLevel(nearest, movementById)
    ? applyTimeCap(nearest, movementById)
    : null;
}
