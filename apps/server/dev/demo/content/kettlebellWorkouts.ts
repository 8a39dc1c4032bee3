import { defineWorkout } from '@coached/content/library/defineWorkout';

export const theCentury = defineWorkout({
  slug: 'demo-the-century',
  title: 'The Century',
  description:
    'Our benchmark. Put the bell down before your back rounds, and your time will look after itself.',
  focus: 'conditioning',
  level: 'intermediate',
  setup: 'kettlebell',
  format: 'for_time',
  formatParams: { rounds: 5, capSec: 1080 },
  warmUp: ['step-jack', 'hip-circle', 'good-morning'],
  blocks: [
    { slug: 'kettlebell-swing', reps: 20, loadKg: 20, scaledLoadKg: 12 },
    { slug: 'goblet-squat', reps: 8, loadKg: 20, scaledLoadKg: 12 },
    { slug: 'push-up', reps: 8 },
  ],
  coolDown: ['standing-forward-fold', 'childs-pose'],
});

export const pressPractice = defineWorkout({
  slug: 'demo-press-practice',
  title: 'Press Practice',
  description: 'Practice, not a test: finish every set with two good reps left.',
  focus: 'upper',
  level: 'intermediate',
  setup: 'kettlebell',
  format: 'emom',
  formatParams: { intervalSec: 60, rounds: 18 },
  warmUp: ['arm-circle', 'shoulder-roll', 'cat-cow'],
  blocks: [
    { slug: 'kettlebell-strict-press', reps: 5, loadKg: 16, scaledLoadKg: 8 },
    { slug: 'single-arm-kettlebell-row', reps: 6, loadKg: 16, scaledLoadKg: 12 },
    { slug: 'kettlebell-halo', reps: 8, loadKg: 12, scaledLoadKg: 8 },
  ],
  coolDown: ['standing-chest-stretch', 'cross-body-shoulder-stretch'],
});

export const longWayHome = defineWorkout({
  slug: 'demo-the-long-way-home',
  title: 'The Long Way Home',
  description:
    'Breathe through your nose the whole way. Walk tall on the carry, as if both hands were full.',
  focus: 'full_body',
  level: 'intermediate',
  setup: 'kettlebell',
  format: 'amrap',
  formatParams: { capSec: 1200 },
  warmUp: ['march-in-place', 'worlds-greatest-stretch', 'half-squat'],
  blocks: [
    { slug: 'kettlebell-deadlift', reps: 12, loadKg: 20, scaledLoadKg: 12 },
    { slug: 'kettlebell-goblet-reverse-lunge', reps: 10, loadKg: 16, scaledLoadKg: 8 },
    { slug: 'kettlebell-bent-over-row', reps: 10, loadKg: 20, scaledLoadKg: 12 },
    { slug: 'kettlebell-suitcase-carry', seconds: 30, loadKg: 20, scaledLoadKg: 12 },
  ],
  coolDown: ['figure-four-stretch', 'supine-spinal-twist'],
});

export const firstGetUps = defineWorkout({
  slug: 'demo-first-get-ups',
  title: 'First Get-Ups',
  description: 'One slow rep on each side, with your eyes on the bell.',
  focus: 'core',
  level: 'advanced',
  setup: 'kettlebell',
  format: 'emom',
  formatParams: { intervalSec: 120, rounds: 6 },
  warmUp: ['cat-cow', 'quadruped-thoracic-rotation'],
  blocks: [{ slug: 'turkish-get-up', reps: 1, loadKg: 12, scaledLoadKg: 8 }],
  coolDown: ['childs-pose'],
});
