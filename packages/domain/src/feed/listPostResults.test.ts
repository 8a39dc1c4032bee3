import { expect, test } from 'vitest';
import { listPostResults } from './listPostResults.ts';

const ACTIVITY = {
  workoutFormat: null,
  rounds: null,
  extraReps: null,
  timeSec: null,
  distanceKm: null,
};

test.each([
  [
    { workoutFormat: 'amrap', rounds: 7, extraReps: 12, durationSec: 1210 },
    ['7 rounds + 12', '20 min'],
  ],
  [{ distanceKm: 5, durationSec: 1800 }, ['3.11 mi', '30 min']],
  [{ workoutFormat: 'for_time', durationSec: 20 }, ['1 min']],
])('%j reads %j for a viewer who uses miles', (fields, expectedResults) => {
  expect(listPostResults({ ...ACTIVITY, ...fields }, 'mi')).toEqual(expectedResults);
});
