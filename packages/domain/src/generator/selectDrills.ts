import { countSides } from '../estimateWorkoutSeconds.ts';
import type { Movement, WorkoutSection } from '../movement.ts';
import type { Focus } from '../trainingOptions.ts';
import type { TimedBlock, WorkoutContent } from '../workout.ts';
import { createBlock } from './prescribeBlock.ts';
import { shuffleByWeight, type Random } from './random.ts';

const DRILL_SEC = 60;
const COOL_DOWN_SHARE = 0.4;

type DrillInput = {
  /** The movements that fit the member. */
  movements: readonly Movement[];
  mainMovements: readonly Movement[];
  focus: Focus;
  /** The length of the warm-up and the cool-down together. */
  drillMinutes: number;
  random: Random;
};

/** Returns a block of one minute, which a per-side movement divides between the sides. */
export function createDrillBlock(movement: Movement): TimedBlock {
  return { ...createBlock(movement), seconds: DRILL_SEC / countSides(movement) };
}

/** Returns the drills of `section` in a random order, with those of the focus first. */
function listDrills(
  section: WorkoutSection,
  { movements, mainMovements, focus, random }: DrillInput,
): Movement[] {
  const drills = movements.filter(
    (movement) => movement.sections.includes(section) && !mainMovements.includes(movement),
  );
  const shuffled = shuffleByWeight(random, drills, ({ focusTags }) =>
    focusTags[0] === focus ? 3 : 1,
  );
  return [
    ...shuffled.filter(({ focusTags }) => focusTags.includes(focus)),
    ...shuffled.filter(({ focusTags }) => !focusTags.includes(focus)),
  ];
}

/** A warm-up raises the pulse, mobilizes, rehearses a main pattern, and only then jumps. */
function selectWarmUp(drillCount: number, input: DrillInput): Movement[] {
  const drills = listDrills('warm_up', input);
  const cardioDrills = drills.filter(({ pattern }) => pattern === 'cardio');
  const openingDrills = cardioDrills
    .filter(({ avoidTags }) => !avoidTags.includes('jumping'))
    .slice(0, 1);
  const jumpingDrills = cardioDrills
    .filter(({ avoidTags }) => avoidTags.includes('jumping'))
    .slice(0, drillCount >= 5 ? 1 : 0);
  const rehearsalDrills = drills
    .filter(({ pattern }) => pattern !== 'cardio' && pattern !== 'mobility')
    .filter(({ pattern }) => input.mainMovements.some((movement) => movement.pattern === pattern))
    .slice(0, drillCount >= 4 ? 1 : 0);
  const mobilityDrills = drills
    .filter(({ pattern }) => pattern === 'mobility')
    .slice(0, drillCount - openingDrills.length - rehearsalDrills.length - jumpingDrills.length);
  return [...openingDrills, ...mobilityDrills, ...rehearsalDrills, ...jumpingDrills];
}

export function selectDrills(
  input: DrillInput,
): Pick<WorkoutContent, 'warmUpBlocks' | 'coolDownBlocks'> {
  const coolDownCount = Math.floor(input.drillMinutes * COOL_DOWN_SHARE);
  const warmUp = selectWarmUp(input.drillMinutes - coolDownCount, input);
  const coolDown = listDrills('cool_down', input)
    .filter((movement) => !warmUp.includes(movement))
    .slice(0, coolDownCount);
  return {
    warmUpBlocks: warmUp.map(createDrillBlock),
    coolDownBlocks: coolDown.map(createDrillBlock),
  };
}
