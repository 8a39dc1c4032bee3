import { expect, test } from 'vitest';
import { buildMovement, buildWorkout, createTestUuid } from '../test/fixtures.ts';
import { swapMovement } from './swapMovement.ts';

const squat = buildMovement({ id: createTestUuid(1), secondsPerRep: 2 });
const bridge = buildMovement({ id: createTestUuid(2), pattern: 'hinge', variantGroupId: 'bridge' });
const sumoSquat = buildMovement({ id: createTestUuid(3), variantGroupId: 'sumo_squat' });
const lunge = buildMovement({ id: createTestUuid(4), pattern: 'lunge', variantGroupId: 'lunge' });

const workout = buildWorkout({
  focus: 'lower',
  format: 'emom',
  formatParams: { intervalSec: 60, rounds: 10 },
  blocks: [
    { movementId: squat.id, reps: 10 },
    { movementId: bridge.id, reps: 8 },
  ],
});

function swapSquat(candidates, overrides = {}) {
  return swapMovement({
    movements: [squat, bridge, ...candidates],
    workout,
    blockIndex: 0,
    seed: 1,
    ...overrides,
  });
}

test('changes only the requested block', () => {
  expect(swapSquat([sumoSquat])).toEqual({
    ...workout,
    blocks: [{ movementId: sumoSquat.id, reps: 10 }, workout.blocks[1]],
  });
});

test.each([1, 2, 3, 4, 5])('prefers the same pattern with seed %i', (seed) => {
  expect(swapSquat([lunge, sumoSquat], { seed }).blocks[0].movementId).toBe(sumoSquat.id);
});

test('takes another pattern of the focus when the same pattern has no substitute', () => {
  expect(swapSquat([lunge]).blocks[0].movementId).toBe(lunge.id);
});

test('gives a slower substitute fewer reps', () => {
  expect(swapSquat([{ ...sumoSquat, secondsPerRep: 4 }]).blocks[0].reps).toBe(5);
});

test.each([
  ['has another focus', { focusTags: ['upper'] }],
  ['needs another setup', { setups: ['gym'] }],
  ['is above the level', { level: 'advanced' }],
  ['is a variant of another block', { variantGroupId: 'bridge' }],
  ['is avoided', { avoidTags: ['jumping'] }],
])('returns null when the only candidate %s', (_, overrides) => {
  expect(swapSquat([{ ...sumoSquat, ...overrides }], { avoidTags: ['jumping'] })).toBeNull();
});

test('returns null for an index without a block', () => {
  expect(swapSquat([sumoSquat], { blockIndex: 2 })).toBeNull();
});
