import type { WorkoutDefinition } from '../defineWorkout.ts';

export const lowerBeginner: WorkoutDefinition[] = [
  {
    slug: 'good-foundations',
    title: 'Good Foundations',
    description:
      'Learn to squat, bridge, lunge and hinge with plenty of rest. Go only as low as you can with your heels down.',
    focus: 'lower',
    level: 'beginner',
    setup: 'bodyweight',
    format: 'emom',
    formatParams: { intervalSec: 60, rounds: 15 },
    warmUp: ['march-in-place', 'hip-circle', 'leg-swing'],
    blocks: [
      { slug: 'air-squat', reps: 10 },
      { slug: 'glute-bridge', reps: 10 },
      { slug: 'reverse-lunge', reps: 8 },
      { slug: 'good-morning', reps: 8 },
      { slug: 'calf-raise', reps: 12 },
    ],
    coolDown: ['standing-quad-stretch', 'figure-four-stretch'],
  },
  {
    slug: 'take-a-seat',
    title: 'Take a Seat',
    description:
      'The chair tells you when each squat is deep enough. Touch it lightly instead of sitting, and enjoy every rung being shorter than the last.',
    focus: 'lower',
    level: 'beginner',
    setup: 'home',
    format: 'ladder',
    formatParams: { ladderStart: 10, ladderStep: -1, ladderEnd: 6, capSec: 780 },
    warmUp: ['march-in-place', 'hip-circle', 'knee-hug'],
    blocks: [
      { slug: 'chair-squat' },
      { slug: 'feet-elevated-glute-bridge' },
      { slug: 'backpack-deadlift' },
    ],
    coolDown: ['standing-forward-fold', 'figure-four-stretch'],
  },
  {
    slug: 'leg-day-one',
    title: 'Leg Day One',
    description:
      'Four sets of four lifts, with about a minute of rest after each. Start lighter than you think you need to: you will feel this in two days.',
    focus: 'lower',
    level: 'beginner',
    setup: 'dumbbell',
    format: 'emom',
    formatParams: { intervalSec: 90, rounds: 16 },
    warmUp: ['march-in-place', 'leg-swing', 'hip-circle', 'half-squat'],
    blocks: [
      { slug: 'dumbbell-goblet-squat', reps: 8, loadKg: 12, scaledLoadKg: 8 },
      { slug: 'dumbbell-romanian-deadlift', reps: 6, loadKg: 10, scaledLoadKg: 6 },
      { slug: 'dumbbell-reverse-lunge', reps: 8, loadKg: 6, scaledLoadKg: 4 },
      { slug: 'dumbbell-glute-bridge', reps: 8, loadKg: 12, scaledLoadKg: 8 },
    ],
    coolDown: ['kneeling-hip-flexor-stretch', 'figure-four-stretch'],
  },
  {
    slug: 'swing-school',
    title: 'Swing School',
    description:
      'The deadlift teaches the hinge slowly, and the swing adds speed. Swing in sets of five and park the kettlebell between them.',
    focus: 'lower',
    level: 'beginner',
    setup: 'kettlebell',
    format: 'circuit',
    formatParams: { rounds: 4, workSec: 30, restSec: 30 },
    warmUp: ['march-in-place', 'hip-circle', 'cat-cow', 'half-squat'],
    blocks: [
      { slug: 'kettlebell-deadlift', loadKg: 16, scaledLoadKg: 12 },
      { slug: 'goblet-squat', loadKg: 12, scaledLoadKg: 8 },
      { slug: 'kettlebell-swing', loadKg: 12, scaledLoadKg: 8 },
      { slug: 'calf-raise' },
    ],
    coolDown: ['standing-forward-fold', 'supine-spinal-twist'],
  },
  {
    slug: 'off-the-floor',
    title: 'Off the Floor',
    description:
      'Five unhurried sets to learn the barbell deadlift. Reset your back before every rep, and use full-size plates so the bar starts at mid-shin.',
    focus: 'lower',
    level: 'beginner',
    setup: 'gym',
    format: 'emom',
    formatParams: { intervalSec: 120, rounds: 15 },
    warmUp: ['march-in-place', 'leg-swing', 'cat-cow', 'hip-circle', 'half-squat'],
    blocks: [
      { slug: 'deadlift', reps: 5, loadKg: 40, scaledLoadKg: 25 },
      { slug: 'goblet-squat', reps: 8, loadKg: 12, scaledLoadKg: 8 },
      { slug: 'box-step-up', reps: 6 },
    ],
    coolDown: ['standing-forward-fold', 'standing-quad-stretch', 'figure-four-stretch'],
  },
];
