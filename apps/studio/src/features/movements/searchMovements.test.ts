import { builtInMovements } from '@coached/content/builtInMovements';
import { expect, test } from 'vitest';
import { searchMovements } from './searchMovements.ts';

test.each([
  ['pushups', 'Push-Up'],
  [' PUSH UP ', 'Push-Up'],
  ['burpees', 'Burpee'],
  ['swing kettle', 'Kettlebell Swing'],
  ['bench presses', 'Bench Press'],
  ['hspu', 'Handstand Push-Up'],
])('the first match of "%s" is %s', (search, expectedName) => {
  expect(searchMovements(builtInMovements, search)[0].name).toBe(expectedName);
});
