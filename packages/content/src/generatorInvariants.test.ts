import { estimateWorkoutSeconds } from '@coached/domain/estimateWorkoutSeconds';
import { generateWorkout } from '@coached/domain/generateWorkout';
import { swapMovement } from '@coached/domain/swapMovement';
import { buildTimeline } from '@coached/domain/timer/timeline';
import { listAllBlocks, workoutContentSchema, workoutSchema } from '@coached/domain/workout';
import { listRungReps } from '@coached/domain/workoutTiming';
import { describe, expect, test } from 'vitest';
import { GENERATOR_INPUTS } from '../test/generatorInputs.ts';
import {
  hasAllowedEmomWork,
  hasAllowedSetCount,
  hasAllowedSetReps,
  hasAllowedTotalReps,
  LEVEL_TABLE,
} from '../test/levelTable.ts';
import {
  getMovement,
  hasDuplicates,
  hasLowRepMovement,
  isEligible,
  isWithinTenPercent,
  movementById,
} from '../test/workoutMovements.ts';

/** A session is a workout together with the request that produced it. */
const generatedSessions = GENERATOR_INPUTS.map((input) => ({
  ...generateWorkout(input).workout,
  ...input,
}));
const swappedSessions = generatedSessions.flatMap((workout) => {
  const { movements, seed, blocks } = workout;
  return swapMovement({ movements, workout, seed, blockIndex: seed % blocks.length }) ?? [];
});

const estimateSeconds = (workout) => estimateWorkoutSeconds({ movementById, workout });
const listMainMovements = ({ blocks }) => blocks.map(getMovement);
const listAllMovements = (session) => listAllBlocks(session).map(getMovement);
const isBetween = (value, min, max) => value >= min && value <= max;

function sumTimelineSeconds(session, sections = ['warm_up', 'main', 'cool_down']) {
  return buildTimeline(session)
    .steps.filter(({ phase, section }) => phase !== 'countdown' && sections.includes(section))
    .reduce((totalSec, { durationSec }) => totalSec + durationSec, 0);
}

test('at least 99% of swaps find a substitute', () => {
  expect(swappedSessions.length / generatedSessions.length).toBeGreaterThanOrEqual(0.99);
});

describe.each([
  ['generated', generatedSessions],
  ['swapped', swappedSessions],
])('in every %s session', (_, sessions) => {
  /** Asserts `rule` for the sessions whose fields equal `fields`, and reports the failing seeds. */
  function expectRule(rule, fields = {}) {
    const matches = sessions.filter((session) =>
      Object.entries(fields).every(([key, value]) => session[key] === value),
    );
    expect(matches).not.toHaveLength(0);
    expect(matches.filter((session) => !rule(session)).map(({ seed }) => seed)).toEqual([]);
  }

  test('the workout satisfies the API schemas', () => {
    expectRule((session) =>
      [workoutSchema, workoutContentSchema].every((schema) => schema.safeParse(session).success),
    );
  });

  test('the estimate is within 10% of the request', () => {
    expectRule((session) =>
      isWithinTenPercent(estimateSeconds(session), session.durationMinutes * 60),
    );
  });

  test('estMinutes equals the request', () => {
    expectRule(({ estMinutes, durationMinutes }) => estMinutes === durationMinutes);
  });

  test.each(['amrap', 'emom', 'circuit'])('the %s timeline equals the estimate', (format) => {
    expectRule((session) => sumTimelineSeconds(session) === estimateSeconds(session), { format });
  });

  test.each(['for_time', 'ladder'])('the %s cap is 1.3 times the estimate', (format) => {
    const hasExpectedCap = (session) => {
      const mainSec = estimateSeconds({ ...session, warmUpBlocks: [], coolDownBlocks: [] });
      return Math.abs(session.formatParams.capSec - 1.3 * mainSec) < 31;
    };

    expectRule(hasExpectedCap, { format });
  });

  test.each([
    ['warm_up', 120, 360],
    ['cool_down', 0, 240],
  ])('the %s takes %i to %i seconds', (section, minSec, maxSec) => {
    expectRule((session) => isBetween(sumTimelineSeconds(session, [section]), minSec, maxSec));
  });

  test('no movement occurs twice', () => {
    expectRule((session) => !hasDuplicates(listAllMovements(session)));
  });

  test('no variant group occurs twice in the main part', () => {
    expectRule(
      ({ blocks }) => !hasDuplicates(blocks.map((block) => getMovement(block).variantGroupId)),
    );
  });

  test('every movement matches the setup and level', () => {
    expectRule((session) =>
      listAllMovements(session).every((movement) => isEligible(movement, session)),
    );
  });

  test('every main movement has the focus tag', () => {
    expectRule(({ blocks, focus }) =>
      blocks.every((block) => getMovement(block).focusTags.includes(focus)),
    );
  });

  test.each([
    [{ focus: 'full_body' }, ['squat', 'lunge']],
    [{ focus: 'full_body' }, ['hinge']],
    [{ focus: 'full_body' }, ['push']],
    [{ focus: 'full_body' }, ['pull']],
    [{ focus: 'upper' }, ['push']],
    [{ focus: 'upper' }, ['pull']],
    [{ focus: 'conditioning' }, ['cardio']],
    [{ goal: 'mobility' }, ['mobility']],
  ])('%o includes a pattern from %o', (fields, patterns) => {
    expectRule(
      (session) => listMainMovements(session).some(({ pattern }) => patterns.includes(pattern)),
      fields,
    );
  });

  test('the reps per set are within the range of the level', () => {
    expectRule(hasAllowedSetReps);
  });

  test('the total reps of each movement are within the limit of the level', () => {
    expectRule(hasAllowedTotalReps);
  });

  test('the work of an EMOM interval is within the limit of the level', () => {
    expectRule(hasAllowedEmomWork, { format: 'emom' });
  });

  test.each([
    { format: 'emom' },
    { format: 'circuit', focus: 'upper' },
    { format: 'circuit', focus: 'lower' },
    { format: 'circuit', focus: 'core' },
  ])('the set count of %o is within the limit of the level', (fields) => {
    expectRule(hasAllowedSetCount, fields);
  });

  test('a circuit has no movement that needs a rep count', () => {
    expectRule((session) => !hasLowRepMovement(session), { format: 'circuit' });
  });

  test.each(['amrap', 'for_time'])('at most half of a %s round is in seconds', (format) => {
    expectRule(
      ({ blocks }) => blocks.filter(({ seconds }) => seconds).length <= blocks.length / 2,
      {
        format,
      },
    );
  });

  test('a circuit has the work and rest of the level', () => {
    const hasLevelTiming = ({ level, formatParams: { workSec, restSec } }) =>
      workSec === LEVEL_TABLE[level].workSec && restSec === 60 - workSec;

    expectRule(hasLevelTiming, { format: 'circuit' });
  });

  test('a beginner gets no Olympic lift or inversion', () => {
    const isSkilled = ({ name }) => /snatch|clean|jerk|handstand|wall walk|pike/i.test(name);

    expectRule((session) => !listAllMovements(session).some(isSkilled), { level: 'beginner' });
  });

  test('the mobility goal has no jumps', () => {
    const isJump = ({ avoidTags }) => avoidTags.includes('jumping');

    expectRule((session) => !listAllMovements(session).some(isJump), { goal: 'mobility' });
  });

  test('EMOM rounds are a multiple of the movement count', () => {
    expectRule(({ blocks, formatParams }) => formatParams.rounds % blocks.length === 0, {
      format: 'emom',
    });
  });

  test('a ladder has 3 to 10 rungs', () => {
    expectRule(({ formatParams }) => isBetween(listRungReps(formatParams).length, 3, 10), {
      format: 'ladder',
    });
  });

  test('a ladder ends exactly on ladderEnd', () => {
    expectRule(({ formatParams }) => listRungReps(formatParams).at(-1) === formatParams.ladderEnd, {
      format: 'ladder',
    });
  });

  test('a ladder contains no hold', () => {
    const isHold = (block) => getMovement(block).isTimed || 'seconds' in block;

    expectRule(({ blocks }) => !blocks.some(isHold), { format: 'ladder' });
  });

  test.each(['dumbbell', 'kettlebell', 'gym'])('half of a %s main part uses equipment', (setup) => {
    const usesEquipment = (block) => getMovement(block).equipment !== 'none';

    expectRule(
      ({ blocks, goal }) =>
        goal === 'mobility' || blocks.filter(usesEquipment).length >= blocks.length / 2,
      { setup },
    );
  });

  test('the warm-up is unloaded', () => {
    expectRule(({ warmUpBlocks }) =>
      warmUpBlocks.every((block) => getMovement(block).equipment === 'none'),
    );
  });

  test('no block has a load', () => {
    const hasLoad = (block) => 'loadKg' in block || 'scaledLoadKg' in block;

    expectRule((session) => !listAllBlocks(session).some(hasLoad));
  });
});
