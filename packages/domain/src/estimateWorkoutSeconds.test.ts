import { expect, test } from 'vitest';
import { buildMovement, buildWorkout, createTestUuid } from '../test/fixtures.ts';
import { estimateWorkoutMinutes, estimateWorkoutSeconds } from './estimateWorkoutSeconds.ts';
import { indexMovements } from './movement.ts';

const squat = buildMovement({ id: createTestUuid(1), secondsPerRep: 2 });
const plank = buildMovement({ id: createTestUuid(2), secondsPerRep: null, isTimed: true });
const row = buildMovement({
  id: createTestUuid(3),
  secondsPerRep: null,
  secondsPerMeter: 0.2,
  secondsPerCalorie: 3,
});
const movementById = indexMovements([squat, plank, row]);

function estimateSeconds(overrides) {
  return estimateWorkoutSeconds({ movementById, workout: buildWorkout(overrides) });
}

test.each([
  ['amrap', { capSec: 720 }, 720],
  ['emom', { rounds: 10, intervalSec: 90 }, 900],
  ['circuit', { rounds: 3, workSec: 40, restSec: 20 }, 340],
  ['for_time', { rounds: 3 }, 240],
  ['for_time', { rounds: 3, restSec: 60 }, 360],
  ['for_time', { rounds: 3, capSec: 60 }, 240],
])('a %s of two 30-second sets with %o takes %i seconds', (format, formatParams, expectedSec) => {
  const block = { movementId: plank.id, seconds: 30 };

  expect(estimateSeconds({ format, formatParams, blocks: [block, block] })).toBe(expectedSec);
});

test('a ladder gives its rung reps only to blocks without a quantity', () => {
  const formatParams = { ladderStart: 21, ladderStep: -6, ladderEnd: 9 };
  const blocks = [{ movementId: squat.id }, { movementId: plank.id, seconds: 20 }];

  expect(estimateSeconds({ level: 'beginner', format: 'ladder', formatParams, blocks })).toBe(
    45 * 2 * 1.5 + 3 * 20 + 6 * 10,
  );
});

test.each([
  ['beginner', 310],
  ['intermediate', 270],
  ['advanced', 240],
])('100 reps of 2 seconds take a %s %i seconds', (level, expectedSec) => {
  const blocks = [{ movementId: squat.id, reps: 100 }];

  expect(estimateSeconds({ level, format: 'for_time', formatParams: {}, blocks })).toBe(
    expectedSec,
  );
});

test.each([
  ['reps on each side', { movementId: squat.id, reps: 10, isPerSide: true }, 70],
  ['meters', { movementId: row.id, distanceMeters: 500 }, 160],
  ['calories', { movementId: row.id, calorieCount: 20 }, 100],
  ['reps of a timed movement', { movementId: plank.id, reps: 10 }, 55],
  ['meters without a pace', { movementId: squat.id, distanceMeters: 20 }, 55],
  ['calories without a pace', { movementId: squat.id, calorieCount: 10 }, 70],
  ['a block without a quantity', { movementId: squat.id }, 40],
  ['an unknown movement', { movementId: createTestUuid(99), reps: 10 }, 55],
])('estimates %s', (_, block, expectedSec) => {
  const workout = { level: 'beginner', format: 'for_time', formatParams: {}, blocks: [block] };

  expect(estimateSeconds(workout)).toBe(expectedSec);
});

test('adds the warm-up and both sides of a cool-down stretch', () => {
  const warmUpBlocks = [{ movementId: squat.id, seconds: 45 }];
  const coolDownBlocks = [{ movementId: plank.id, seconds: 30, isPerSide: true }];

  expect(estimateSeconds({ formatParams: { capSec: 600 }, warmUpBlocks, coolDownBlocks })).toBe(
    705,
  );
});

test.each([
  [10, 1],
  [629, 10],
  [630, 11],
])('%i seconds are %i estimated minutes', (intervalSec, expectedMinutes) => {
  const workout = buildWorkout({ format: 'emom', formatParams: { rounds: 1, intervalSec } });

  expect(estimateWorkoutMinutes({ movementById, workout })).toBe(expectedMinutes);
});

test('limits the minutes of a For Time workout to its cap', () => {
  const workout = buildWorkout({ format: 'for_time', formatParams: { rounds: 50, capSec: 600 } });

  expect(estimateWorkoutMinutes({ movementById: new Map(), workout })).toBe(10);
});
