import type { WorkoutDefinition } from '../defineWorkout.ts';

export const conditioningBeginner: WorkoutDefinition[] = [
  {
    slug: 'quiet-neighbors',
    title: 'Quiet Neighbors',
    description:
      'Raises your heart rate with no jumping, and every station is done standing. Work hard enough that you can speak only in short sentences.',
    focus: 'conditioning',
    level: 'beginner',
    setup: 'bodyweight',
    format: 'circuit',
    formatParams: { rounds: 3, workSec: 30, restSec: 30 },
    warmUp: ['march-in-place', 'arm-swing', 'hip-circle'],
    blocks: [
      { slug: 'step-jack' },
      { slug: 'half-squat' },
      { slug: 'shadow-boxing' },
      { slug: 'standing-knee-to-elbow' },
      { slug: 'lateral-shuffle' },
    ],
    coolDown: ['standing-forward-fold', 'figure-four-stretch'],
  },
  {
    slug: 'commercial-break',
    title: 'Commercial Break',
    description:
      'Eight minutes of nonstop, easy movement for a day with no time. Slow down as much as you like, but try not to stop.',
    focus: 'conditioning',
    level: 'beginner',
    setup: 'home',
    format: 'amrap',
    formatParams: { capSec: 480 },
    warmUp: ['march-in-place', 'leg-swing'],
    blocks: [
      { slug: 'chair-step-up', reps: 8 },
      { slug: 'shadow-boxing', seconds: 30 },
      { slug: 'chair-squat', reps: 8 },
      { slug: 'step-jack', seconds: 30 },
    ],
    coolDown: [],
  },
  {
    slug: 'light-and-quick',
    title: 'Light and Quick',
    description:
      'The dumbbells should feel almost too light, because your lungs are the target. Walk around in the rest instead of sitting.',
    focus: 'conditioning',
    level: 'beginner',
    setup: 'dumbbell',
    format: 'emom',
    formatParams: { intervalSec: 60, rounds: 16 },
    warmUp: ['march-in-place', 'arm-circle', 'half-squat'],
    blocks: [
      { slug: 'jumping-jack', seconds: 30 },
      { slug: 'dumbbell-thruster', reps: 8, loadKg: 5, scaledLoadKg: 3 },
      { slug: 'mountain-climber', seconds: 20 },
      { slug: 'dumbbell-swing', reps: 12, loadKg: 8, scaledLoadKg: 5 },
    ],
    coolDown: ['standing-quad-stretch'],
  },
  {
    slug: 'swing-and-shuffle',
    title: 'Swing and Shuffle',
    description:
      'Five short rounds with a breather after each. Note how long the first takes and try to keep the others within ten seconds of it.',
    focus: 'conditioning',
    level: 'beginner',
    setup: 'kettlebell',
    format: 'for_time',
    formatParams: { rounds: 5, restSec: 30, capSec: 1200 },
    warmUp: ['march-in-place', 'hip-circle', 'good-morning'],
    blocks: [
      { slug: 'kettlebell-swing', reps: 10, loadKg: 12, scaledLoadKg: 8 },
      { slug: 'lateral-shuffle', seconds: 30 },
      { slug: 'kettlebell-goblet-march', seconds: 30, loadKg: 12, scaledLoadKg: 8 },
      { slug: 'step-back-burpee', reps: 5 },
    ],
    coolDown: ['standing-forward-fold', 'childs-pose'],
  },
  {
    slug: 'first-thousand-meters',
    title: 'First Thousand Meters',
    description:
      'A kilometer of rowing in four pieces. Take long, slow strokes, about twenty-four a minute, and let your legs do most of the work.',
    focus: 'conditioning',
    level: 'beginner',
    setup: 'gym',
    format: 'for_time',
    formatParams: { rounds: 4, restSec: 60, capSec: 1260 },
    warmUp: ['march-in-place', 'arm-swing', 'leg-swing', 'half-squat'],
    blocks: [
      { slug: 'row', distanceMeters: 250 },
      { slug: 'wall-ball', reps: 8, loadKg: 4, scaledLoadKg: 3 },
      { slug: 'farmers-carry', distanceMeters: 40, loadKg: 12, scaledLoadKg: 8 },
    ],
    coolDown: ['standing-forward-fold', 'standing-quad-stretch'],
  },
];
