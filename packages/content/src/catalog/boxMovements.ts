import { defineMovements } from './defineMovements.ts';

export const boxMovements = defineMovements('box', {
  squat: [
    {
      slug: 'box-jump',
      name: 'Box Jump',
      aliases: ['BJ', 'Box Jump Step-Down'],
      level: 'intermediate',
      variantGroupId: 'jump_squat',
      focusTags: ['lower', 'conditioning', 'full_body'],
      avoidTags: ['jumping'],
      secondsPerRep: 3,
      cues: [
        'Swing your arms and jump from both feet.',
        'Land softly with your whole foot on the box.',
        'Stand tall on top, then step down.',
      ],
    },
  ],
  lunge: [
    {
      slug: 'box-step-up',
      name: 'Box Step-Up',
      aliases: ['Step-Up', 'Alternating Step-Up', 'Alternating Box Step-Up'],
      level: 'beginner',
      variantGroupId: 'step_up',
      focusTags: ['lower', 'full_body', 'conditioning'],
      avoidTags: [],
      secondsPerRep: 3,
      cues: [
        'Put your whole foot on the box.',
        'Stand up without pushing off the back leg.',
        'Step down with control and change legs.',
      ],
    },
  ],
  cardio: [],
});
