import { defineMovements } from './defineMovements.ts';

export const jumpRopeMovements = defineMovements('jump_rope', {
  cardio: [
    {
      slug: 'single-under',
      name: 'Single-Under',
      aliases: ['SU', 'Singles', 'Jump Rope', 'Skipping'],
      level: 'beginner',
      variantGroupId: 'jump_rope',
      focusTags: ['conditioning', 'full_body'],
      avoidTags: ['jumping'],
      secondsPerRep: 0.5,
      cues: ['Turn the rope with your wrists, elbows close.', 'Hop just high enough to clear it.'],
    },
    {
      slug: 'double-under',
      name: 'Double-Under',
      aliases: ['DU', 'Dubs', 'Doubles'],
      level: 'advanced',
      variantGroupId: 'jump_rope',
      focusTags: ['conditioning', 'full_body'],
      avoidTags: ['jumping'],
      secondsPerRep: 0.65,
      cues: [
        'Jump tall with your legs straight.',
        'Flick your wrists twice for each jump.',
        'Keep your hands just in front of your hips.',
      ],
    },
  ],
});
