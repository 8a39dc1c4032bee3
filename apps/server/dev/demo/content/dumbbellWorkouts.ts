import { defineWorkout } from '@coached/content/library/defineWorkout';

export const theCommute = defineWorkout({
  slug: 'demo-the-commute',
  title: 'The Commute',
  description:
    'Our benchmark, back every third week. Keep the same dumbbells so that the times compare, and start slower than you want to.',
  focus: 'full_body',
  level: 'intermediate',
  setup: 'dumbbell',
  format: 'for_time',
  formatParams: { rounds: 5, capSec: 1200 },
  warmUp: ['jumping-jack', 'inchworm', 'half-squat'],
  blocks: [
    { slug: 'dumbbell-thruster', reps: 10, loadKg: 12.5, scaledLoadKg: 7.5 },
    { slug: 'dumbbell-bent-over-row', reps: 10, loadKg: 12.5, scaledLoadKg: 7.5 },
    { slug: 'burpee', reps: 8 },
  ],
  coolDown: ['downward-dog', 'standing-quad-stretch'],
});

export const lunchBreakLegs = defineWorkout({
  slug: 'demo-lunch-break-legs',
  title: 'Lunch Break Legs',
  description:
    'Three seconds down on every rep. If you get less than 15 seconds of rest, take two reps off.',
  focus: 'lower',
  level: 'intermediate',
  setup: 'dumbbell',
  format: 'emom',
  formatParams: { intervalSec: 60, rounds: 18 },
  warmUp: ['leg-swing', 'hip-circle', 'half-squat'],
  blocks: [
    { slug: 'dumbbell-goblet-squat', reps: 10, loadKg: 20, scaledLoadKg: 12.5 },
    { slug: 'dumbbell-romanian-deadlift', reps: 10, loadKg: 17.5, scaledLoadKg: 10 },
    { slug: 'dumbbell-reverse-lunge', reps: 10, loadKg: 12.5, scaledLoadKg: 7.5 },
  ],
  coolDown: ['figure-four-stretch', 'kneeling-hip-flexor-stretch'],
});

export const inboxZero = defineWorkout({
  slug: 'demo-inbox-zero',
  title: 'Inbox Zero',
  description:
    'Find a pace at which you never have to stop, then empty the tank in the last two minutes.',
  focus: 'conditioning',
  level: 'intermediate',
  setup: 'dumbbell',
  format: 'amrap',
  formatParams: { capSec: 900 },
  warmUp: ['high-knees', 'arm-swing', 'good-morning'],
  blocks: [
    { slug: 'dumbbell-swing', reps: 12, loadKg: 15, scaledLoadKg: 10 },
    { slug: 'mountain-climber', reps: 20 },
    { slug: 'jump-squat', reps: 10 },
  ],
  coolDown: ['standing-forward-fold', 'childs-pose'],
});

export const carryOn = defineWorkout({
  slug: 'demo-carry-on',
  title: 'Carry-On',
  description:
    'Every rung is shorter than the last. Keep your ribs down on the press, and move to your knees before the push-ups sag.',
  focus: 'upper',
  level: 'intermediate',
  setup: 'dumbbell',
  format: 'ladder',
  formatParams: { ladderStart: 12, ladderStep: -2, ladderEnd: 2, capSec: 1140 },
  warmUp: ['arm-circle', 'shoulder-roll', 'inchworm'],
  blocks: [
    { slug: 'dumbbell-shoulder-press', loadKg: 12.5, scaledLoadKg: 7.5 },
    { slug: 'dumbbell-bent-over-row', loadKg: 15, scaledLoadKg: 10 },
    { slug: 'push-up' },
    { slug: 'dumbbell-biceps-curl', loadKg: 10, scaledLoadKg: 7.5 },
  ],
  coolDown: ['standing-chest-stretch', 'cross-body-shoulder-stretch'],
});

export const schoolRun = defineWorkout({
  slug: 'demo-school-run',
  title: 'School Run',
  description:
    'Twenty minutes, one pair of dumbbells, no decisions. Aim to finish your last round as fast as your first.',
  focus: 'full_body',
  level: 'intermediate',
  setup: 'dumbbell',
  format: 'amrap',
  formatParams: { capSec: 1200 },
  warmUp: ['step-jack', 'worlds-greatest-stretch', 'good-morning'],
  blocks: [
    { slug: 'dumbbell-deadlift', reps: 12, loadKg: 17.5, scaledLoadKg: 10 },
    { slug: 'dumbbell-floor-press', reps: 10, loadKg: 17.5, scaledLoadKg: 10 },
    { slug: 'air-squat', reps: 15 },
    { slug: 'farmers-carry', seconds: 40, loadKg: 17.5, scaledLoadKg: 10 },
  ],
  coolDown: ['downward-dog', 'supine-spinal-twist'],
});

export const cameraOff = defineWorkout({
  slug: 'demo-camera-off',
  title: 'Camera Off',
  description: 'Quiet enough for a long meeting. Move slowly and breathe out on the hard part.',
  focus: 'core',
  level: 'beginner',
  setup: 'bodyweight',
  format: 'circuit',
  formatParams: { workSec: 40, restSec: 20, rounds: 4 },
  warmUp: ['cat-cow', 'torso-twist'],
  blocks: [
    { slug: 'dead-bug', seconds: 40 },
    { slug: 'plank-shoulder-tap', seconds: 40 },
    { slug: 'glute-bridge', seconds: 40 },
    { slug: 'bird-dog', seconds: 40 },
  ],
  coolDown: ['sphinx-stretch', 'childs-pose'],
});

export const outOfOffice = defineWorkout({
  slug: 'demo-out-of-office',
  title: 'Out of Office',
  description: 'For the travel block: no equipment and no jumping.',
  focus: 'full_body',
  level: 'intermediate',
  setup: 'bodyweight',
  format: 'amrap',
  formatParams: { capSec: 720 },
  warmUp: ['march-in-place', 'inchworm'],
  blocks: [
    { slug: 'reverse-lunge', reps: 12 },
    { slug: 'push-up', reps: 8 },
    { slug: 'prone-pulldown', reps: 10 },
  ],
  coolDown: ['downward-dog'],
});
