import { estimateMainSeconds, estimateWorkoutMinutes } from '../estimateWorkoutSeconds.ts';
import { indexMovements, isLoadedMovement, type Movement } from '../movement.ts';
import type { WorkoutFormat } from '../trainingOptions.ts';
import type { Workout } from '../workout.ts';
import { describeSession } from './describeSession.ts';
import type { SessionProfile } from './movementWeights.ts';
import { listPatternSlots } from './patternSlots.ts';
import { planMainPart } from './planMainPart.ts';
import { suitsFormat } from './prescribeBlock.ts';
import { drawUuid, type Random } from './random.ts';
import { selectDrills } from './selectDrills.ts';
import { selectMovements, type Candidate } from './selectMovements.ts';
import { findMissingPatterns, usesEnoughEquipment } from './sessionRules.ts';
import type { SessionShape } from './sessionShapes.ts';

const DRILL_SHARE = 0.23;
const MAX_DRILL_MINUTES = 10;
/** The share by which the drills may grow or shrink to complete the requested duration. */
const DRILL_FLEXIBILITY = 0.3;

export type SessionContext = SessionProfile & {
  /** The movements that fit the member. */
  movements: readonly Movement[];
  /** The subset of `movements` that suits the main part. */
  candidates: readonly Candidate[];
  /** The format that the member requested, if any. */
  format?: WorkoutFormat;
  durationMinutes: number;
  mainMinutes: number;
  isEquipmentRequired: boolean;
  random: Random;
};

/** Returns the minutes left beside the usual warm-up and cool-down that `movements` can fill. */
export function calculateMainMinutes(
  durationMinutes: number,
  movements: readonly Movement[],
): number {
  const drillCount = movements.filter(({ sections }) =>
    sections.some((section) => section !== 'main'),
  ).length;
  return (
    durationMinutes -
    Math.min(Math.round(durationMinutes * DRILL_SHARE), MAX_DRILL_MINUTES, drillCount)
  );
}

function calculateDrillMinutes(
  { durationMinutes, mainMinutes }: SessionContext,
  mainSec: number,
): number {
  const usualMinutes = durationMinutes - mainMinutes;
  const minMinutes = Math.ceil(usualMinutes * (1 - DRILL_FLEXIBILITY));
  const maxMinutes = Math.min(Math.ceil(usualMinutes * (1 + DRILL_FLEXIBILITY)), MAX_DRILL_MINUTES);
  const remainingMinutes = durationMinutes - Math.round(mainSec / 60);
  return Math.min(Math.max(remainingMinutes, minMinutes), maxMinutes);
}

/** Makes one random attempt at a session of `shape`. The caller checks its duration. */
export function buildSession(
  context: SessionContext,
  { format, movementCount }: SessionShape,
): Workout | null {
  const { focus, setup, level, goal, isEquipmentRequired, random } = context;
  const mainMovements = selectMovements({
    candidates: context.candidates.filter(({ movement }) =>
      suitsFormat(movement, { format, level }),
    ),
    slots: listPatternSlots(focus, goal, movementCount),
    isEquipmentRequired,
    random,
  });
  if (
    !mainMovements ||
    findMissingPatterns(mainMovements, focus) ||
    (isEquipmentRequired && !usesEnoughEquipment(mainMovements, setup))
  ) {
    return null;
  }

  const targetSec = context.mainMinutes * 60;
  const mainPart = planMainPart({
    movements: mainMovements,
    format,
    focus,
    level,
    goal,
    targetSec,
    random,
  });
  if (!mainPart) {
    return null;
  }

  const movementById = indexMovements(mainMovements);
  const drillMinutes = calculateDrillMinutes(context, estimateMainSeconds(mainPart, movementById));
  const sections = { ...mainPart, ...selectDrills({ ...context, mainMovements, drillMinutes }) };
  return {
    id: drawUuid(random),
    coachId: null,
    generated: true,
    ownerId: null,
    focus,
    setup,
    estMinutes: estimateWorkoutMinutes({ movementById, workout: sections }),
    ...describeSession(context, { format, isLoaded: mainMovements.some(isLoadedMovement) }),
    ...sections,
  };
}
