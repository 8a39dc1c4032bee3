import { defineMovements } from './defineMovements.ts';

export const backpackMovements = defineMovements('backpack', {
  squat: [
    {
      slug: 'backpack-squat',
      name: 'Backpack Squat',
      aliases: ['Bear Hug Squat', 'Backpack Front Squat'],
      level: 'beginner',
      variantGroupId: 'squat',
      focusTags: ['lower', 'full_body', 'conditioning'],
      avoidTags: ['deep_knee_bend'],
      secondsPerRep: 2.6,
      cues: [
        'Hug the backpack high on your chest.',
        'Sit down between your heels.',
        'Stand without letting the load pull you forward.',
      ],
    },
  ],
  hinge: [
    {
      slug: 'backpack-deadlift',
      name: 'Backpack Deadlift',
      aliases: ['Backpack RDL', 'Backpack Romanian Deadlift'],
      level: 'beginner',
      variantGroupId: 'deadlift',
      focusTags: ['lower', 'full_body', 'conditioning'],
      avoidTags: [],
      secondsPerRep: 2.6,
      cues: [
        'Hold the backpack in front of your thighs.',
        'Push your hips back and lower it past your knees.',
        'Keep your back flat as you stand.',
      ],
    },
  ],
  push: [
    {
      slug: 'backpack-overhead-press',
      name: 'Backpack Overhead Press',
      aliases: ['Backpack Press', 'Backpack Shoulder Press'],
      level: 'beginner',
      variantGroupId: 'overhead_press',
      focusTags: ['upper', 'full_body', 'conditioning'],
      avoidTags: ['overhead'],
      secondsPerRep: 2.4,
      cues: [
        'Zip the backpack and hold it by its sides at your chest.',
        'Press it up until your arms are straight.',
        'Squeeze your glutes so you do not lean back.',
      ],
    },
  ],
  pull: [
    {
      slug: 'backpack-row',
      name: 'Backpack Row',
      aliases: ['Backpack Bent-Over Row'],
      level: 'beginner',
      variantGroupId: 'row',
      focusTags: ['upper', 'full_body', 'conditioning'],
      avoidTags: [],
      secondsPerRep: 2.2,
      cues: [
        'Hinge forward with the backpack under your chest.',
        'Pull it to your lower ribs.',
        'Lower it without rounding your back.',
      ],
    },
    {
      slug: 'backpack-curl',
      name: 'Backpack Curl',
      aliases: ['Backpack Biceps Curl'],
      level: 'beginner',
      variantGroupId: 'curl',
      focusTags: ['upper'],
      avoidTags: [],
      secondsPerRep: 2.4,
      cues: [
        'Hold the backpack with both hands, arms long.',
        'Curl it to your chest with your elbows at your sides.',
      ],
    },
  ],
  core: [
    {
      slug: 'backpack-russian-twist',
      name: 'Backpack Russian Twist',
      aliases: ['Backpack Twist'],
      level: 'beginner',
      variantGroupId: 'twist',
      focusTags: ['core'],
      avoidTags: [],
      secondsPerRep: 1.6,
      cues: [
        'Sit with your heels down and the backpack at your chest.',
        'Lean back a little and turn your shoulders to each side.',
      ],
    },
  ],
  carry: [
    {
      slug: 'backpack-bear-hug-carry',
      name: 'Backpack Bear Hug Carry',
      aliases: ['Bear Hug Carry', 'Backpack Carry'],
      level: 'beginner',
      variantGroupId: 'front_carry',
      focusTags: ['core', 'full_body', 'conditioning'],
      avoidTags: [],
      isTimed: true,
      cues: [
        'Wrap both arms around the backpack.',
        'Walk with short, even steps.',
        'Keep your ribs stacked over your hips.',
      ],
    },
  ],
});
