import { expect, test } from 'vitest';
import { buildMovement, createTestUuid } from '../test/fixtures.ts';
import { generateWorkout } from './generateWorkout.ts';

/** Returns one lower-body movement for each of `numbers`, each in its own variant group. */
function buildMovements(numbers, overrides = {}) {
  return numbers.map((number) =>
    buildMovement({ id: createTestUuid(number), variantGroupId: `group_${number}`, ...overrides }),
  );
}

const DUMBBELL = { equipment: 'dumbbell', setups: ['dumbbell', 'gym'] };
const request = {
  movements: buildMovements([1, 2, 3, 4, 5]),
  focus: 'lower',
  setup: 'bodyweight',
  level: 'beginner',
  goal: 'fitness',
  durationMinutes: 20,
  seed: 1,
};

test('equal inputs give equal workouts', () => {
  expect(generateWorkout(request)).toEqual(generateWorkout(request));
});

test('another seed gives another id', () => {
  expect(generateWorkout({ ...request, seed: 2 }).workout.id).not.toBe(
    generateWorkout(request).workout.id,
  );
});

test('the workout is marked as generated and has no owner', () => {
  expect(generateWorkout(request).workout).toMatchObject({
    generated: true,
    ownerId: null,
    coachId: null,
  });
});

test.each([
  [[], true],
  [[6, 7], true],
  [[6, 7, 8], false],
])('with dumbbell movements %o, isWidenedToBodyweight is %s', (numbers, isWidenedToBodyweight) => {
  const movements = [...request.movements, ...buildMovements(numbers, DUMBBELL)];

  expect(generateWorkout({ ...request, movements, setup: 'dumbbell' })).toMatchObject({
    workout: { estMinutes: 20 },
    isWidenedToBodyweight,
  });
});

test('avoided movements do not count as matching equipment movements', () => {
  const overheadMovements = buildMovements([6, 7, 8], { ...DUMBBELL, avoidTags: ['overhead'] });
  const movements = [...request.movements, ...overheadMovements];

  const result = generateWorkout({
    ...request,
    movements,
    setup: 'dumbbell',
    avoidTags: ['overhead'],
  });

  expect(result.isWidenedToBodyweight).toBe(true);
});

test('the bodyweight setup is never reported as widened', () => {
  expect(generateWorkout(request).isWidenedToBodyweight).toBe(false);
});

test('settles for a duration within 10% when the exact one is impossible', () => {
  const movements = buildMovements([1, 2, 3]);

  const { workout } = generateWorkout({
    ...request,
    movements,
    format: 'emom',
    durationMinutes: 10,
  });

  expect(workout.estMinutes).toBe(9);
});

test('reports too few movements when fewer than three match', () => {
  expect(generateWorkout({ ...request, movements: buildMovements([1, 2]) })).toMatchObject({
    workout: null,
    failure: { code: 'too_few_movements' },
  });
});

test('names the pattern that the focus requires and the catalog lacks', () => {
  expect(generateWorkout({ ...request, focus: 'full_body' }).failure).toEqual({
    code: 'missing_pattern',
    patterns: ['hinge'],
  });
});

test('reports a requested format that cannot fill the duration', () => {
  expect(generateWorkout({ ...request, format: 'ladder', durationMinutes: 60 }).failure).toEqual({
    code: 'format_unsuitable',
  });
});

test('reports a duration that the matching movements cannot fill', () => {
  const movements = buildMovements([1, 2, 3]);

  expect(generateWorkout({ ...request, movements, durationMinutes: 60 }).failure).toEqual({
    code: 'duration_unreachable',
  });
});
