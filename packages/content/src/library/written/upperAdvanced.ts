import type { WorkoutDefinition } from '../defineWorkout.ts';

export const upperAdvanced: WorkoutDefinition[] = [
  {
    slug: 'wallflower',
    title: 'Wallflower',
    description:
      'Forty handstand push-ups with tired triceps. Put a cushion under your head, and come off the wall a rep before you would fail.',
    focus: 'upper',
    level: 'advanced',
    setup: 'bodyweight',
    format: 'for_time',
    formatParams: { rounds: 5, restSec: 60, capSec: 1620 },
    warmUp: ['jumping-jack', 'arm-circle', 'inchworm', 'wall-slide'],
    blocks: [
      { slug: 'handstand-push-up', reps: 8 },
      { slug: 'floor-elbow-row', reps: 15 },
      { slug: 'diamond-push-up', reps: 12 },
      { slug: 'prone-pulldown', reps: 15 },
    ],
    coolDown: ['childs-pose', 'standing-chest-stretch'],
  },
  {
    slug: 'feet-up',
    title: 'Feet Up',
    description:
      'Sixty reps of each, with more than half in the first two rungs. Get through those in calm sets of six, then speed up.',
    focus: 'upper',
    level: 'advanced',
    setup: 'home',
    format: 'ladder',
    formatParams: { ladderStart: 18, ladderStep: -3, ladderEnd: 6, capSec: 1200 },
    warmUp: ['step-jack', 'arm-circle', 'inchworm'],
    blocks: [
      { slug: 'decline-push-up' },
      { slug: 'backpack-row' },
      { slug: 'backpack-overhead-press' },
      { slug: 'reverse-snow-angel' },
    ],
    coolDown: ['standing-chest-stretch', 'childs-pose'],
  },
  {
    slug: 'renegade-rules',
    title: 'Renegade Rules',
    description:
      'A row only counts if your hips stay level. Use dumbbells that cannot roll, and aim for six rounds.',
    focus: 'upper',
    level: 'advanced',
    setup: 'dumbbell',
    format: 'amrap',
    formatParams: { capSec: 1080 },
    warmUp: ['jumping-jack', 'arm-circle', 'inchworm', 'wall-slide'],
    blocks: [
      { slug: 'renegade-row', reps: 10, loadKg: 20, scaledLoadKg: 12.5 },
      { slug: 'dumbbell-push-press', reps: 12, loadKg: 20, scaledLoadKg: 12.5 },
      { slug: 'dumbbell-pullover', reps: 10, loadKg: 20, scaledLoadKg: 12.5 },
      { slug: 'hand-release-push-up', reps: 12 },
    ],
    coolDown: ['childs-pose', 'cross-body-shoulder-stretch'],
  },
  {
    slug: 'pressing-matters',
    title: 'Pressing Matters',
    description:
      'Sixty clean and presses, each from a still rack. The halos are your easy minute, so keep them slow and smooth.',
    focus: 'upper',
    level: 'advanced',
    setup: 'kettlebell',
    format: 'emom',
    formatParams: { intervalSec: 60, rounds: 25 },
    warmUp: ['step-jack', 'arm-circle', 'quadruped-thoracic-rotation', 'good-morning'],
    blocks: [
      { slug: 'kettlebell-clean-and-press', reps: 6, loadKg: 20, scaledLoadKg: 12 },
      { slug: 'single-arm-kettlebell-row', reps: 8, loadKg: 24, scaledLoadKg: 16 },
      { slug: 'diamond-push-up', reps: 14 },
      { slug: 'kettlebell-pullover', reps: 12, loadKg: 16, scaledLoadKg: 12 },
      { slug: 'kettlebell-halo', reps: 10, loadKg: 16, scaledLoadKg: 8 },
    ],
    coolDown: ['standing-chest-stretch', 'childs-pose'],
  },
  {
    slug: 'above-the-bar',
    title: 'Above the Bar',
    description:
      'A short, sharp pair: pull yourself over one bar, then drive the other overhead. Take a few lighter jerks before you start the clock.',
    focus: 'upper',
    level: 'advanced',
    setup: 'gym',
    format: 'ladder',
    formatParams: { ladderStart: 15, ladderStep: -3, ladderEnd: 6, capSec: 480 },
    warmUp: ['jumping-jack', 'arm-circle', 'inchworm', 'wall-slide'],
    blocks: [
      { slug: 'chest-to-bar-pull-up' },
      { slug: 'push-jerk', loadKg: 52.5, scaledLoadKg: 35 },
    ],
    coolDown: ['cross-body-shoulder-stretch', 'childs-pose'],
  },
];
