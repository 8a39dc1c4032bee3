import { movementSchema } from '@coached/domain/movement';
import { expect, test } from 'vitest';
import { COMBINATIONS } from '../test/generatorInputs.ts';
import { isEligible } from '../test/workoutMovements.ts';
import { builtInMovements } from './builtInMovements.ts';
import { getMovementId } from './getMovementId.ts';

const normalizeName = (name) => name.toLowerCase().replace(/s\b|[^a-z0-9]/g, '');
const listNames = ({ name, aliases }) => [...new Set([name, ...aliases].map(normalizeName))];
const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);
const countGroups = (movements) =>
  new Set(movements.map(({ variantGroupId }) => variantGroupId)).size;

function listEligibleMovements(combination) {
  return builtInMovements.filter(
    (movement) =>
      isEligible(movement, combination) &&
      movement.focusTags.includes(combination.focus) &&
      movement.pattern !== 'mobility',
  );
}

test('has at least 200 movements', () => {
  expect(builtInMovements.length).toBeGreaterThanOrEqual(200);
});

test('every movement satisfies the movement schema', () => {
  expect(movementSchema.array().parse(builtInMovements)).toEqual(builtInMovements);
});

test('no two movements share an id', () => {
  expect(listDuplicates(builtInMovements.map(({ id }) => id))).toEqual([]);
});

test('a slug always gives the same id', () => {
  expect(getMovementId('air-squat')).toBe('9314a1bd-89ef-576f-aff5-8089d68689fc');
});

test('no cue appears twice', () => {
  expect(listDuplicates(builtInMovements.flatMap(({ cues }) => cues))).toEqual([]);
});

test('no two movements share a name or alias, ignoring case, punctuation and plurals', () => {
  expect(listDuplicates(builtInMovements.flatMap(listNames))).toEqual([]);
});

test.each([
  ['Deadlift', 'deadlift', 'barbell'],
  ['Thruster', 'thruster', 'barbell'],
  ['Row', 'row', 'rower'],
  ['Lunge', 'lunge', 'none'],
  ['Plank', 'plank', 'none'],
  ['Squat', 'air-squat', 'none'],
  ['Swing', 'kettlebell-swing', 'kettlebell'],
  ['T2B', 'toes-to-bar', 'pull_up_bar'],
])('"%s" means %s with equipment %s', (name, demoSlug, equipment) => {
  const match = builtInMovements.find((movement) =>
    listNames(movement).includes(normalizeName(name)),
  );

  expect(match).toMatchObject({ demoSlug, equipment });
});

test('contains the movements that coaches program most often', () => {
  const commonNames = `run, row, pull-up, chest-to-bar pull-up, toes-to-bar, hanging knee raise,
    deadlift, sumo deadlift high pull, back squat, front squat, overhead squat, thruster,
    power clean, hang power clean, clean and jerk, power snatch, shoulder press, push press,
    push jerk, bench press, wall ball, box jump, box step-up, single-under, double-under, burpee,
    push-up, handstand push-up, sit-up, air squat, lunge, pistol, plank, kettlebell swing,
    dumbbell snatch, dumbbell clean, dumbbell thruster, farmer's carry`.split(',');

  expect(builtInMovements.map(({ name }) => normalizeName(name))).toEqual(
    expect.arrayContaining(commonNames.map(normalizeName)),
  );
});

test('every movement is timed or has a pace', () => {
  const movementsWithoutPace = builtInMovements.filter(
    ({ isTimed, secondsPerRep, secondsPerMeter }) => !isTimed && !secondsPerRep && !secondsPerMeter,
  );

  expect(movementsWithoutPace).toEqual([]);
});

test('every combination of focus, setup and level has at least 12 movements', () => {
  expect(
    COMBINATIONS.filter((combination) => listEligibleMovements(combination).length < 12),
  ).toEqual([]);
});

test('every combination has at least 9 variant groups', () => {
  expect(
    COMBINATIONS.filter((combination) => countGroups(listEligibleMovements(combination)) < 9),
  ).toEqual([]);
});

test.each(['dumbbell', 'kettlebell', 'gym'])(
  'every %s combination has 5 groups with equipment',
  (setup) => {
    const groupCounts = COMBINATIONS.filter((combination) => combination.setup === setup)
      .map(listEligibleMovements)
      .map((movements) => countGroups(movements.filter(({ equipment }) => equipment !== 'none')));

    expect(Math.min(...groupCounts)).toBeGreaterThanOrEqual(5);
  },
);

test('every combination has at least 5 variant groups without an avoid tag', () => {
  const groupCounts = COMBINATIONS.map(listEligibleMovements).map((movements) =>
    countGroups(movements.filter(({ avoidTags }) => avoidTags.length === 0)),
  );

  expect(Math.min(...groupCounts)).toBeGreaterThanOrEqual(5);
});
