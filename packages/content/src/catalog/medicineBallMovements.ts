import { defineMovements } from './defineMovements.ts';

export const medicineBallMovements = defineMovements('medicine_ball', {
  squat: [
    {
      slug: 'wall-ball',
      name: 'Wall Ball',
      aliases: ['Wall Ball Shot', 'WB', 'WBS'],
      level: 'beginner',
      variantGroupId: 'thruster',
      focusTags: ['full_body', 'conditioning', 'lower'],
      avoidTags: ['deep_knee_bend', 'overhead'],
      secondsPerRep: 2.6,
      cues: [
        'Squat with the ball under your chin.',
        'Stand fast and throw it to the target.',
        'Catch it high and ride it into the next squat.',
      ],
    },
  ],
  hinge: [
    {
      slug: 'medicine-ball-slam',
      name: 'Medicine Ball Slam',
      aliases: ['Ball Slam', 'Slam Ball', 'Med Ball Slam'],
      level: 'beginner',
      variantGroupId: 'slam',
      focusTags: ['conditioning', 'full_body', 'core'],
      avoidTags: ['overhead'],
      secondsPerRep: 2.6,
      cues: [
        'Reach a ball that does not bounce high overhead.',
        'Throw it down with your whole body.',
        'Pick it up with a flat back.',
      ],
    },
  ],
});
