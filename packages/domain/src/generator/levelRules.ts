import { levelSchema, type Level } from '../trainingOptions.ts';

type LevelRules = {
  minSetReps: number;
  maxSetReps: number;
  circuitWorkSec: number;
  circuitRestSec: number;
  /** The most work in one minute of an EMOM. */
  maxEmomWorkSec: number;
  /** The most reps of one movement in a session, counting both sides. */
  maxSessionReps: number;
  /** The most sets in an EMOM, or in a circuit for one body area. Mobility drills do not count. */
  maxSessionSets: number;
  /** Multiplies the pace of a movement. */
  fatigueFactor: number;
};

/** Common coaching conventions, not research results. */
export const LEVEL_RULES: Record<Level, LevelRules> = {
  beginner: {
    minSetReps: 5,
    maxSetReps: 12,
    circuitWorkSec: 30,
    circuitRestSec: 30,
    maxEmomWorkSec: 35,
    maxSessionReps: 60,
    maxSessionSets: 30,
    fatigueFactor: 1.5,
  },
  intermediate: {
    minSetReps: 6,
    maxSetReps: 15,
    circuitWorkSec: 40,
    circuitRestSec: 20,
    maxEmomWorkSec: 40,
    maxSessionReps: 100,
    maxSessionSets: 40,
    fatigueFactor: 1.3,
  },
  advanced: {
    minSetReps: 6,
    maxSetReps: 21,
    circuitWorkSec: 45,
    circuitRestSec: 15,
    maxEmomWorkSec: 45,
    maxSessionReps: 150,
    maxSessionSets: 40,
    fatigueFactor: 1.15,
  },
};

/** Returns how many levels `first` is above `second`: negative when it is below. */
export function compareLevels(first: Level, second: Level): number {
  return levelSchema.options.indexOf(first) - levelSchema.options.indexOf(second);
}
