import { expect, test } from 'vitest';
import { buildWorkout } from '../../test/fixtures.ts';
import { runTimer } from '../../test/runTimer.ts';

const emom = buildWorkout({ format: 'emom', formatParams: { intervalSec: 60, rounds: 3 } });

test('lists the countdown, then the end of each EMOM interval', () => {
  expect(runTimer(emom, -10).signals).toEqual([
    [-3, 'countdown'],
    [-2, 'countdown'],
    [-1, 'countdown'],
    [0, 'start'],
    [60, 'work'],
    [120, 'work'],
    [180, 'finish'],
  ]);
});

test('omits the signals that have passed', () => {
  expect(runTimer(emom, 120).signals).toEqual([[180, 'finish']]);
});

test('lists none while paused', () => {
  expect(runTimer(emom, 30, { 20: 'pause' }).signals).toEqual([]);
});

test('gives work and rest their own tones', () => {
  const circuit = buildWorkout({
    format: 'circuit',
    formatParams: { rounds: 1, workSec: 40, restSec: 20 },
  });

  expect(runTimer(circuit, 0).signals).toEqual([
    [40, 'rest'],
    [60, 'work'],
    [100, 'finish'],
  ]);
});

test('signals only the cap of a For Time workout', () => {
  const forTime = buildWorkout({ format: 'for_time', formatParams: { capSec: 300 } });

  expect(runTimer(forTime, 0).signals).toEqual([[300, 'finish']]);
});
