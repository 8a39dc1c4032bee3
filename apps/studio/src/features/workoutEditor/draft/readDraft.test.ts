import { builtInMovements } from '@coached/content/builtInMovements';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { hasSameMainPart } from '@coached/domain/hasSameMainPart';
import { indexMovements } from '@coached/domain/movement';
import { buildWorkout, createTestUuid } from '@coached/domain/test/fixtures';
import { convertToMetric } from '@coached/domain/units';
import { expect, test } from 'vitest';
import { toBlockDraft } from './blockDraft.ts';
import { readDraft } from './readDraft.ts';
import { createDraft } from './workoutDraft.ts';

const movementById = indexMovements(builtInMovements);
const amrapDraft = createDraft(createTestUuid(1), buildWorkout(), 'kg');

function readTiming(format, settings) {
  return readDraft({ ...amrapDraft, timing: { format, settings } }, movementById);
}

function readFirstBlock(changes) {
  const blocks = amrapDraft.blocks.with(0, { ...amrapDraft.blocks[0], ...changes });
  return readDraft({ ...amrapDraft, blocks }, movementById);
}

test.each(['kg', 'lb'])('opening and saving in %s changes no library workout', (loadUnit) => {
  const changedWorkouts = libraryWorkouts.filter((original) => {
    const { workout } = readDraft(createDraft(original.id, original, loadUnit), movementById);
    return workout?.estMinutes !== original.estMinutes || !hasSameMainPart(workout, original);
  });

  expect(changedWorkouts.map(({ title }) => title)).toEqual([]);
});

test.each([
  [95, 'lb', 'kg'],
  [70, 'lb', 'kg'],
  [24, 'kg', 'lb'],
  [22.5, 'kg', 'lb'],
])('a load of %d %s keeps its unit for a coach who uses %s', (load, loadUnit, defaultLoadUnit) => {
  const block = { movementId: createTestUuid(1), loadKg: convertToMetric(load, loadUnit) };

  expect(toBlockDraft(block, 0, defaultLoadUnit)).toMatchObject({ load: String(load), loadUnit });
});

test.each(['12.5', '12,5', ' 12:30 '])('reads the duration "%s" as 750 seconds', (capSec) => {
  expect(readTiming('amrap', { capSec }).workout.formatParams).toEqual({ capSec: 750 });
});

test.each(['90', '1:30'])('reads the work time "%s" as 90 seconds', (workSec) => {
  expect(readTiming('circuit', { rounds: '3', workSec }).workout.formatParams.workSec).toBe(90);
});

test('takes the sign of a ladder’s step from its rungs', () => {
  const { workout } = readTiming('ladder', { ladderStart: '21', ladderStep: '6', ladderEnd: '9' });

  expect(workout.formatParams.ladderStep).toBe(-6);
});

test('ignores the settings of another format', () => {
  expect(readTiming('amrap', { capSec: '10', rounds: 'many' }).fieldErrors).toEqual({});
});

test.each([
  [{ quantity: 'ten' }, { 'blocks.0.reps': 'Enter a number, using digits only.' }],
  [{ quantity: '2.5' }, { 'blocks.0.reps': 'Enter a whole number.' }],
  [{ quantity: '1001' }, { 'blocks.0.reps': 'Enter at most 1000.' }],
  [{ quantity: '' }, { 'blocks.0.reps': 'Enter an amount.' }],
  [{ load: '700' }, { 'blocks.0.loadKg': 'Enter a load of at most 600 kg (1,322 lb).' }],
])('reports %j at its field', (changes, expectedErrors) => {
  expect(readFirstBlock(changes).fieldErrors).toEqual(expectedErrors);
});
