import { describe, expect, test } from 'vitest';
import { buildMovement, buildWorkout, createTestUuid } from '../test/fixtures.ts';
import { adaptWorkout, needsAdaptation } from './adaptWorkout.ts';
import { indexMovements } from './movement.ts';

const airSquat = buildMovement({ id: createTestUuid(1), avoidTags: ['deep_knee_bend'] });
const sumoSquat = buildMovement({ id: createTestUuid(2), variantGroupId: 'sumo_squat' });
const backSquat = buildMovement({ id: createTestUuid(3), equipment: 'barbell', setups: ['gym'] });
const gobletSquat = buildMovement({
  id: createTestUuid(4),
  equipment: 'dumbbell',
  setups: ['dumbbell', 'gym'],
});
const wallSit = buildMovement({
  id: createTestUuid(5),
  variantGroupId: 'wall_sit',
  isTimed: true,
  secondsPerRep: null,
});
const singleUnder = buildMovement({
  id: createTestUuid(6),
  pattern: 'cardio',
  variantGroupId: 'jump_rope',
  secondsPerRep: 0.5,
});
const movements = [sumoSquat, airSquat, backSquat, gobletSquat, wallSit, singleUnder];

const MEMBER = { setup: 'gym', level: 'beginner', avoidTags: [] };
const loadedBlock = { movementId: backSquat.id, reps: 10, loadKg: 60, scaledLoadKg: 40 };

function adaptContent(content, overrides = {}) {
  return adaptWorkout({ movements, workout: buildWorkout(content), ...MEMBER, ...overrides });
}

describe('substitution', () => {
  test('returns a workout that fits unchanged', () => {
    expect(adaptContent({ blocks: [loadedBlock] })).toEqual({
      workout: buildWorkout({ blocks: [loadedBlock] }),
      substitutions: [],
      adjustments: [],
      warnings: [],
    });
  });

  test('replaces only the movement that does not fit, from its variant group', () => {
    const blocks = [{ movementId: singleUnder.id, reps: 50 }, loadedBlock];

    expect(adaptContent({ blocks }, { setup: 'bodyweight' }).substitutions).toEqual([
      {
        section: 'main',
        blockIndex: 1,
        originalBlock: loadedBlock,
        block: { movementId: airSquat.id, reps: 10 },
        reason: 'setup',
      },
    ]);
  });

  test('never carries a load over to other equipment', () => {
    const { workout } = adaptContent({ blocks: [loadedBlock] }, { setup: 'dumbbell' });

    expect(workout.blocks).toEqual([{ movementId: gobletSquat.id, reps: 10 }]);
  });

  test('gives a repeated movement one substitute', () => {
    const { workout } = adaptContent({ blocks: [loadedBlock, loadedBlock] }, { setup: 'dumbbell' });

    expect(workout.blocks.map(({ movementId }) => movementId)).toEqual([
      gobletSquat.id,
      gobletSquat.id,
    ]);
  });

  test('converts reps to the same time of a timed substitute', () => {
    const { workout } = adaptContent(
      { blocks: [loadedBlock] },
      { setup: 'home', movements: [backSquat, wallSit] },
    );

    expect(workout.blocks).toEqual([{ movementId: wallSit.id, seconds: 30 }]);
  });

  test('lowers the reps of a slower substitute so that an EMOM minute keeps its rest', () => {
    const emom = {
      format: 'emom',
      formatParams: { intervalSec: 60, rounds: 4 },
      blocks: [loadedBlock],
    };

    const { workout } = adaptContent(emom, {
      setup: 'home',
      movements: [backSquat, { ...sumoSquat, secondsPerRep: 4 }],
    });

    expect(workout.blocks).toEqual([{ movementId: sumoSquat.id, reps: 5 }]);
  });

  test('keeps a total above the limit that the author chose for the same level', () => {
    const blocks = [{ movementId: backSquat.id, reps: 20 }];
    const content = { format: 'for_time', formatParams: { rounds: 10 }, blocks };

    expect(adaptContent(content, { setup: 'home' }).workout).toMatchObject({
      formatParams: { rounds: 10 },
      blocks: [{ reps: 20 }],
    });
  });

  test('applies the avoid list to the warm-up', () => {
    const content = {
      warmUpBlocks: [{ movementId: airSquat.id, seconds: 45 }],
      blocks: [loadedBlock],
    };
    const drill = { ...sumoSquat, sections: ['warm_up'] };

    const { workout } = adaptContent(content, {
      movements: [airSquat, backSquat, drill],
      avoidTags: ['deep_knee_bend'],
    });

    expect(workout.warmUpBlocks).toEqual([{ movementId: drill.id, seconds: 45 }]);
  });

  test('warns when no substitute keeps the pattern', () => {
    const { warnings } = adaptContent(
      { blocks: [loadedBlock] },
      { setup: 'home', movements: [backSquat, singleUnder] },
    );

    expect(warnings).toEqual([
      { code: 'pattern_changed', section: 'main', blockIndex: 0, movementId: backSquat.id },
    ]);
  });

  test('removes a movement that has no substitute at all, with a warning', () => {
    const blocks = [loadedBlock, { movementId: airSquat.id, reps: 10 }];

    expect(
      adaptContent({ blocks }, { setup: 'home', movements: [backSquat, airSquat] }),
    ).toMatchObject({
      workout: { blocks: [blocks[1]] },
      warnings: [{ code: 'movement_removed', blockIndex: 0 }],
    });
  });
});

describe('for a lower level', () => {
  test('clamps the reps and reports the adjustment', () => {
    const blocks = [{ movementId: airSquat.id, reps: 30 }];

    expect(adaptContent({ level: 'advanced', blocks }).adjustments).toMatchObject([
      { originalBlock: { reps: 30 }, block: { reps: 12 } },
    ]);
  });

  test('never raises the reps of a heavy set', () => {
    const blocks = [{ movementId: backSquat.id, reps: 3 }];

    expect(adaptContent({ level: 'advanced', blocks }).workout.blocks).toEqual(blocks);
  });

  test('turns many fast reps into seconds', () => {
    const blocks = [{ movementId: singleUnder.id, reps: 60 }];

    expect(adaptContent({ level: 'advanced', blocks }).workout.blocks).toEqual([
      { movementId: singleUnder.id, seconds: 30 },
    ]);
  });

  test.each([
    ['intermediate', { loadKg: 40 }],
    ['beginner', {}],
  ])('an advanced load of 60/40 kg for a member at %s level becomes %o', (level, load) => {
    const { workout } = adaptContent({ level: 'advanced', blocks: [loadedBlock] }, { level });

    expect(workout.blocks).toEqual([{ movementId: backSquat.id, reps: 10, ...load }]);
  });

  test('gives a circuit the work and rest of the level', () => {
    const formatParams = { rounds: 4, workSec: 45, restSec: 15 };

    const { workout } = adaptContent({ level: 'advanced', format: 'circuit', formatParams });

    expect(workout.formatParams).toEqual({ rounds: 4, workSec: 30, restSec: 30 });
  });

  test('replaces 21-15-9 with lower rungs of about the same time', () => {
    const formatParams = { ladderStart: 21, ladderStep: -6, ladderEnd: 9 };
    const blocks = [{ movementId: airSquat.id }];

    const { workout } = adaptContent({ level: 'advanced', format: 'ladder', formatParams, blocks });

    expect(workout.formatParams).toEqual({ ladderStart: 12, ladderStep: -2, ladderEnd: 8 });
  });

  test('partitions one long set into rounds', () => {
    const blocks = [{ movementId: airSquat.id, reps: 60 }];

    const { workout } = adaptContent({
      level: 'advanced',
      format: 'for_time',
      formatParams: {},
      blocks,
    });

    expect(workout).toMatchObject({ formatParams: { rounds: 3 }, blocks: [{ reps: 12 }] });
  });

  test.each([
    ['amrap', { capSec: 1200 }, { capSec: 300 }],
    ['emom', { intervalSec: 60, rounds: 30 }, { intervalSec: 60, rounds: 12 }],
  ])(
    'shortens an %s whose total reps exceed the limit, with a warning',
    (format, formatParams, expected) => {
      const blocks = [{ movementId: airSquat.id, reps: 5 }];

      expect(adaptContent({ level: 'advanced', format, formatParams, blocks })).toMatchObject({
        workout: { formatParams: expected },
        warnings: [{ code: 'duration_changed' }],
      });
    },
  );

  test('warns when the limits of the level cannot fill the time', () => {
    const blocks = [{ movementId: airSquat.id, reps: 500 }];

    const { warnings } = adaptContent({
      level: 'advanced',
      format: 'for_time',
      formatParams: {},
      blocks,
    });

    expect(warnings).toEqual([{ code: 'duration_changed', originalSec: 1160, adaptedSec: 230 }]);
  });
});

test.each([
  [{}, false],
  [{ level: 'advanced' }, false],
  [{ level: 'beginner' }, true],
  [{ setup: 'dumbbell' }, true],
  [{ avoidTags: ['deep_knee_bend'] }, true],
])('needsAdaptation for an intermediate gym member with %o is %s', (overrides, expected) => {
  const workout = buildWorkout({
    level: 'intermediate',
    blocks: [loadedBlock, { movementId: airSquat.id, reps: 10 }],
  });
  const member = { ...MEMBER, level: 'intermediate', ...overrides };

  expect(needsAdaptation({ movementById: indexMovements(movements), workout, ...member })).toBe(
    expected,
  );
});
