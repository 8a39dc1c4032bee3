import { AIR_SQUAT } from '../studioWorkoutFixtures.ts';
import { TEST_START_TIME } from '../testClock.ts';

export const BLOCK = { movementId: AIR_SQUAT.id, reps: 10, loadKg: 20, note: 'Go slowly.' };

export const WORKOUT = {
  title: 'Squat Ladder',
  description: 'Keep moving.',
  focus: 'lower',
  level: 'beginner',
  setup: 'bodyweight',
  format: 'ladder',
  formatParams: { ladderStart: 21, ladderStep: -6, ladderEnd: 9, capSec: 600 },
  warmUpBlocks: [{ movementId: AIR_SQUAT.id, seconds: 30 }],
  blocks: [{ ...BLOCK, distanceMeters: undefined, calorieCount: undefined }],
};

export const LOG_FIELDS = {
  startedAt: TEST_START_TIME,
  timezone: 'America/Los_Angeles',
  durationSec: 600,
  distanceKm: 5,
  rounds: 3,
  extraReps: 2,
  timeSec: 500,
  isShared: true,
  rpe: 5,
  loads: [{ movementId: AIR_SQUAT.id, loadKg: 20 }],
  note: 'Felt good.',
};

// An optional field is present as `undefined`, so that the bad input tests replace it too.
export const FIRST_PAGE = { cursor: undefined };
