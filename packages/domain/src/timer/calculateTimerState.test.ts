import { describe, expect, test } from 'vitest';
import { buildWorkout, createTestUuid } from '../../test/fixtures.ts';
import { runTimer } from '../../test/runTimer.ts';

describe('AMRAP', () => {
  const amrap = buildWorkout({ format: 'amrap', formatParams: { capSec: 1200 } });

  test('counts down from the cap', () => {
    expect(runTimer(amrap, 425).clock).toBe('12:55');
  });

  test('adds a round per tap and removes one per undo', () => {
    expect(runTimer(amrap, 200, { 60: 'advance', 120: 'advance', 121: 'undo' }).result.rounds).toBe(
      1,
    );
  });

  test('moves to the next movement on skip, without affecting the result', () => {
    expect(runTimer(amrap, 20, { 10: 'skip' })).toMatchObject({
      blockIndex: 1,
      result: { isAsPrescribed: true },
    });
  });

  test('finishes at the cap however late it is read', () => {
    expect(runTimer(amrap, 90_000)).toMatchObject({
      status: 'finished',
      result: { durationSec: 1200 },
    });
  });
});

describe('EMOM', () => {
  const emom = buildWorkout({ format: 'emom', formatParams: { intervalSec: 60, rounds: 10 } });

  test('shows the interval and its remaining time', () => {
    expect(runTimer(emom, 205)).toMatchObject({ step: { roundNumber: 4 }, clock: '0:35' });
  });

  test('cycles through the blocks', () => {
    expect(runTimer(emom, 125).step.blocks).toEqual([emom.blocks[0]]);
  });

  test('does not count a skipped interval as done', () => {
    expect(runTimer(emom, 600, { 10: 'skip' }).result).toMatchObject({
      rounds: 9,
      durationSec: 550,
    });
  });
});

describe('For Time', () => {
  const forTime = buildWorkout({ format: 'for_time', formatParams: {}, estMinutes: 12 });

  test('finishes with the tap on the last movement', () => {
    expect(runTimer(forTime, 500, { 40: 'advance', 95: 'advance' })).toMatchObject({
      status: 'finished',
      result: { timeSec: 95, isAsPrescribed: true },
    });
  });

  test('is not as prescribed after a skipped movement', () => {
    expect(runTimer(forTime, 100, { 40: 'skip', 95: 'advance' }).result.isAsPrescribed).toBe(false);
  });

  test('stops at the cap and is then not as prescribed', () => {
    const capped = { ...forTime, formatParams: { capSec: 300 } };

    expect(runTimer(capped, 400).result).toMatchObject({ timeSec: 300, isAsPrescribed: false });
  });

  test('stays as prescribed after End', () => {
    expect(runTimer(forTime, 400, { 200: 'end' }).result).toMatchObject({
      timeSec: 200,
      isAsPrescribed: true,
    });
  });

  test('counts down the rest between rounds', () => {
    const withRest = { ...forTime, formatParams: { rounds: 2, restSec: 60 } };

    expect(runTimer(withRest, 110, { 40: 'advance', 95: 'advance' })).toMatchObject({
      step: { phase: 'rest' },
      clock: '0:45',
    });
  });

  test('takes the estimated duration when it is left open for more than 3 hours', () => {
    expect(runTimer(forTime, 3 * 3600 + 1)).toMatchObject({
      status: 'abandoned',
      result: { durationSec: 720, timeSec: null },
    });
  });
});

describe('circuit', () => {
  const circuit = buildWorkout({
    format: 'circuit',
    formatParams: { rounds: 2, workSec: 40, restSec: 20 },
  });

  test('follows work with rest', () => {
    expect(runTimer(circuit, 45)).toMatchObject({ step: { phase: 'rest' }, clock: '0:15' });
  });

  test('finishes after the last work phase', () => {
    expect(runTimer(circuit, 999).result).toMatchObject({ durationSec: 220, rounds: 2 });
  });

  test('moves to the next phase on skip', () => {
    expect(runTimer(circuit, 45, { 45: 'skip' })).toMatchObject({
      step: { phase: 'work' },
      clock: '0:40',
    });
  });
});

describe('ladder', () => {
  const ladder = buildWorkout({
    format: 'ladder',
    formatParams: { ladderStart: 21, ladderStep: -6, ladderEnd: 9 },
    blocks: [{ movementId: createTestUuid(1) }],
  });

  test('steps the reps with each rung', () => {
    expect(runTimer(ladder, 70, { 60: 'advance' }).step.blocks).toMatchObject([{ reps: 15 }]);
  });

  test('finishes after the last rung', () => {
    expect(runTimer(ladder, 200, { 60: 'advance', 100: 'advance', 130: 'advance' })).toMatchObject({
      status: 'finished',
      result: { timeSec: 130 },
    });
  });
});

describe('every format', () => {
  const workout = buildWorkout({ format: 'amrap', formatParams: { capSec: 600 } });

  test('starts with a 10-second countdown', () => {
    expect(runTimer(workout, -10)).toMatchObject({ step: { phase: 'countdown' }, clock: '0:10' });
  });

  test('freezes the clock while paused', () => {
    expect(runTimer(workout, 5000, { 100: 'pause' }).clock).toBe('8:20');
  });

  test('excludes pauses from the duration', () => {
    expect(runTimer(workout, 500, { 100: 'pause', 400: 'resume' }).result.durationSec).toBe(200);
  });

  test('resumes where End stopped it', () => {
    expect(runTimer(workout, 400, { 100: 'end', 400: 'resume' })).toMatchObject({
      status: 'running',
      clock: '8:20',
    });
  });

  test('counts the warm-up and cool-down in the duration but not in the time', () => {
    const withDrills = buildWorkout({
      format: 'for_time',
      formatParams: {},
      warmUpBlocks: [{ movementId: createTestUuid(3), seconds: 30 }],
      coolDownBlocks: [{ movementId: createTestUuid(4), seconds: 20, isPerSide: true }],
    });

    expect(runTimer(withDrills, 999, { 90: 'advance', 140: 'advance' }).result).toMatchObject({
      timeSec: 100,
      durationSec: 170,
    });
  });
});
