import type { Movement } from '../src/movement.ts';
import type { Workout } from '../src/workout.ts';
import type { WorkoutLog } from '../src/workoutLog.ts';

/** Returns a valid UUID that ends in `number`. */
export function createTestUuid(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    id: createTestUuid(1),
    isBuiltIn: true,
    coachId: null,
    name: 'Air Squat',
    aliases: [],
    cues: ['Sit between your heels.', 'Keep your chest up.'],
    demoSlug: 'air-squat',
    demoUrl: '/demos/air-squat.mp4',
    focusTags: ['lower', 'full_body'],
    setups: ['bodyweight', 'home', 'dumbbell', 'kettlebell', 'gym'],
    level: 'beginner',
    pattern: 'squat',
    equipment: 'none',
    sections: ['main'],
    variantGroupId: 'squat',
    avoidTags: [],
    isPerSide: false,
    isTimed: false,
    secondsPerRep: 2,
    secondsPerMeter: null,
    secondsPerCalorie: null,
    ...overrides,
  };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: createTestUuid(100),
    coachId: null,
    generated: false,
    ownerId: null,
    title: 'Test workout',
    description: '',
    focus: 'full_body',
    level: 'beginner',
    setup: 'bodyweight',
    format: 'amrap',
    formatParams: { capSec: 600 },
    estMinutes: 10,
    warmUpBlocks: [],
    blocks: [
      { movementId: createTestUuid(1), reps: 10 },
      { movementId: createTestUuid(2), reps: 10 },
    ],
    coolDownBlocks: [],
    ...overrides,
  };
}

export function buildWorkoutLog(overrides: Partial<WorkoutLog> = {}): WorkoutLog {
  const localDate = overrides.localDate ?? '2027-01-04';
  return {
    clientId: createTestUuid(200),
    kind: 'workout',
    workoutId: createTestUuid(100),
    activityType: null,
    adaptation: null,
    title: 'Test workout',
    workoutFormat: 'amrap',
    focusTags: ['full_body'],
    startedAt: `${localDate}T12:00:00.000Z`,
    timezone: 'UTC',
    localDate,
    durationSec: 600,
    distanceKm: null,
    rounds: null,
    extraReps: null,
    timeSec: null,
    isAsPrescribed: true,
    isShared: true,
    rpe: null,
    loads: [],
    note: null,
    ...overrides,
  };
}
