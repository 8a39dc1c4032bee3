import { expect, test } from 'vitest';
import { buildMovement, createTestUuid } from '../../test/fixtures.ts';
import { parseWorkoutText } from '../parseWorkoutText.ts';
import { applyFix } from './textErrors.ts';

const lunge = buildMovement({ id: createTestUuid(1), name: 'Lunge' });
const row = buildMovement({ id: createTestUuid(2), name: 'Row', equipment: 'rower' });
const thruster = buildMovement({ id: createTestUuid(3), name: 'Thruster', equipment: 'barbell' });
const boxJump = buildMovement({ id: createTestUuid(4), name: 'Box Jump', equipment: 'box' });
const hipSwitch = buildMovement({ id: createTestUuid(5), name: '90/90 Hip Switch' });
const movements = [lunge, row, thruster, boxJump, hipSwitch];

test.each([
  ['10 LUNGES', lunge, { reps: 10 }],
  ['• Lunge × 10', lunge, { reps: 10 }],
  ['2) Lunges – 10 reps', lunge, { reps: 10 }],
  ['10\u00A0lunges each side', lunge, { reps: 10, isPerSide: true }],
  ['Lunges 10/side', lunge, { reps: 10, isPerSide: true }],
  ['20 lunges (10 each leg)', lunge, { reps: 10, isPerSide: true }],
  ['10 slow lunges (or 20 squats)', lunge, { reps: 10, note: 'slow, or 20 squats' }],
  ['10 lunges - keep your chest up', lunge, { reps: 10, note: 'keep your chest up' }],
  ['10 thrusters (5/side)', thruster, { reps: 5, isPerSide: true }],
  ['30 s row', row, { seconds: 30 }],
  ['30" row', row, { seconds: 30 }],
  ['Row 1’30”', row, { seconds: 90 }],
  ['10 lunges (4")', lunge, { reps: 10, note: '4"' }],
  ['10 box jumps 24"', boxJump, { reps: 10, note: '24"' }],
  [':30 row', row, { seconds: 30 }],
  ['Row 1:30', row, { seconds: 90 }],
  ['Row 400 meters', row, { distanceMeters: 400 }],
  ['1,000m row', row, { distanceMeters: 1000 }],
  ['2k row', row, { distanceMeters: 2000 }],
  ['1/2 mile row', row, { distanceMeters: 805 }],
  ['8 tempo lunges (3-1-1)', lunge, { reps: 8, note: 'tempo, 3-1-1' }],
  ['15/12\u00A0cal row', row, { calorieCount: 15, note: '15/12 cal' }],
  ['5 thrusters (95/65 lb)', thruster, { reps: 5, loadKg: 43.091, scaledLoadKg: 29.484 }],
  ['5 thrusters @ 16/24 kg', thruster, { reps: 5, loadKg: 24, scaledLoadKg: 16 }],
  ['5 thrusters, 22,5 kg', thruster, { reps: 5, loadKg: 22.5 }],
  ['135# thruster x 5', thruster, { reps: 5, loadKg: 61.235 }],
  ['Thruster 5 x 40 kg', thruster, { reps: 5, loadKg: 40 }],
  ['5 thrusters 43 kg/95 lb', thruster, { reps: 5, loadKg: 43 }],
  ['5 thrusters 2x22.5kg', thruster, { reps: 5, loadKg: 22.5, note: '2x22.5kg' }],
  ['5 thrusters @ 70%', thruster, { reps: 5, note: '70%' }],
  ['10 box-jumps (24/20 in)', boxJump, { reps: 10, note: '24/20 in' }],
  ['10 box jumps, 24-inch box', boxJump, { reps: 10, note: '24-inch box' }],
  ['6 90/90 hip switches', hipSwitch, { reps: 6 }],
])('reads the movement %j', (line, movement, fields) => {
  const { blocks, errors } = parseWorkoutText({ movements, text: `For time\n${line}` });

  expect({ blocks, errors }).toEqual({
    blocks: [{ movementId: movement.id, ...fields }],
    errors: [],
  });
});

test.each([
  ['5 thrusters (95/65)', 'missing_load_unit', '5 thrusters (95/65 kg)'],
  ['5 thursters 40 kg', 'unknown_movement', '5 Thruster 40 kg'],
  ['8-12 lunges', 'ambiguous_quantity', '8 reps lunges'],
  ['6" lunges', 'ambiguous_quantity', '6 s lunges'],
  ['2m row', 'ambiguous_quantity', '2 min row'],
  ['Thrusters 95', 'ambiguous_quantity', 'Thrusters 95 reps'],
  ['5 thrusters 40-50 kg', 'ambiguous_load', '5 thrusters (load 40-50 kg)'],
  ['Lunges', 'missing_quantity', 'Note: Lunges'],
  ['12 34', 'unreadable_text', 'Note: 12 34'],
])('reports %j as %s and offers %j', (line, code, fixedLine) => {
  const text = `For time\n${line}`;

  const { errors } = parseWorkoutText({ movements, text });

  expect(errors).toMatchObject([{ code, lineNumber: 2 }]);
  expect(applyFix(text, errors[0].fixes[0])).toBe(`For time\n${fixedLine}`);
});

test.each(['0 lunges', '2.5 lunges', '1001 lunges', '51 km row', '5 thrusters 22,500 kg'])(
  'reports %j as out of range',
  (line) => {
    const { errors } = parseWorkoutText({ movements, text: `For time\n${line}` });

    expect(errors).toMatchObject([{ code: 'out_of_range' }]);
  },
);

test('gives a load without a unit the default unit', () => {
  const text = 'For time\n5 thrusters @ 135';

  expect(parseWorkoutText({ movements, text, defaultLoadUnit: 'lb' }).blocks).toMatchObject([
    { loadKg: 61.235 },
  ]);
});

test('does not read a box height as a load in the default unit', () => {
  const text = 'For time\n5 box jumps (24/20)';

  expect(parseWorkoutText({ movements, text, defaultLoadUnit: 'kg' }).blocks).toEqual([
    { movementId: boxJump.id, reps: 5, note: '24/20' },
  ]);
});

test("prefers a coach's movement to a built-in one of the same name", () => {
  const coachLunge = buildMovement({ id: createTestUuid(9), name: 'Lunge', isBuiltIn: false });

  const { blocks } = parseWorkoutText({ movements: [coachLunge, lunge], text: 'Tabata lunges' });

  expect(blocks).toEqual([{ movementId: coachLunge.id }]);
});
