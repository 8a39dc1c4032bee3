import { expect, test } from 'vitest';
import { formatClock } from './duration.ts';
import { formatBlockLoad, formatBlockQuantity, formatTiming } from './formatWorkout.ts';

test.each([
  ['amrap', { capSec: 1200 }, 'As many rounds as possible in 20 min'],
  ['emom', { intervalSec: 60, rounds: 10 }, 'Every minute for 10 min'],
  ['emom', { intervalSec: 180, rounds: 5 }, 'Every 3:00 for 15 min'],
  ['for_time', {}, 'For time'],
  ['for_time', { rounds: 5, capSec: 900 }, '5 rounds for time · 15 min cap'],
  ['circuit', { rounds: 8, workSec: 20, restSec: 10 }, '8 rounds · 20 s work · 10 s rest'],
  ['ladder', { ladderStart: 21, ladderStep: -6, ladderEnd: 9 }, '21-15-9 reps for time'],
])('describes %s with %j', (format, formatParams, expectedText) => {
  expect(formatTiming({ format, formatParams })).toBe(expectedText);
});

test.each([
  [{ reps: 10 }, '10 reps'],
  [{ reps: 10, isPerSide: true }, '10 reps each side'],
  [{ isPerSide: true }, 'Repeat on each side'],
  [{}, ''],
])('describes the quantity of a block with %j', (block, expectedText) => {
  expect(formatBlockQuantity(block)).toBe(expectedText);
});

test('shows both loads of a block in the unit of the member', () => {
  expect(formatBlockLoad({ loadKg: 43.091, scaledLoadKg: 29.484 }, 'lb')).toBe('95/65 lb');
});

test('adds hours to a clock from 60 minutes', () => {
  expect(formatClock(6000)).toBe('1:40:00');
});
