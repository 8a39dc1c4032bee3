import { expect, test } from 'vitest';
import { buildMovement } from '../test/fixtures.ts';
import { suggestWorkoutDetails } from './suggestWorkoutDetails.ts';

function suggestForAmrap(mainOverrides, drillOverrides = []) {
  return suggestWorkoutDetails({
    format: 'amrap',
    mainMovements: mainOverrides.map(buildMovement),
    drillMovements: drillOverrides.map(buildMovement),
  });
}

test.each([
  [['core', 'core', 'upper'], 'core'],
  [['upper', 'upper', 'lower'], 'full_body'],
  [['conditioning', 'upper'], 'full_body'],
])('movements with the primary focuses %j suggest %s', (focuses, expected) => {
  expect(suggestForAmrap(focuses.map((focus) => ({ focusTags: [focus] }))).focus).toBe(expected);
});

test('suggests the level of the hardest movement', () => {
  expect(suggestForAmrap([{ level: 'advanced' }, { level: 'beginner' }]).level).toBe('advanced');
});

test.each([
  [['bodyweight', 'dumbbell', 'gym'], 'dumbbell'],
  [['kettlebell', 'gym'], 'gym'],
])('a dumbbell movement and a drill for %j suggest the %s setup', (setups, expected) => {
  expect(suggestForAmrap([{ setups: ['dumbbell', 'gym'] }], [{ setups }]).setup).toBe(expected);
});

test.each([
  [['Run', 'Run', 'Burpee', 'Row'], 'Run and Burpee AMRAP'],
  [['Dumbbell Overhead Triceps Extension', 'Burpee'], 'Dumbbell Overhead Triceps Extension AMRAP'],
])('the movements %j suggest the title "%s"', (names, expected) => {
  expect(suggestForAmrap(names.map((name) => ({ name }))).title).toBe(expected);
});
