import { defineMovements } from './defineMovements.ts';

export const rowerMovements = defineMovements('rower', {
  cardio: [
    {
      slug: 'row',
      name: 'Row',
      aliases: ['Rowing', 'Rower', 'Erg', 'Row Erg', 'Calorie Row', 'Cal Row'],
      level: 'beginner',
      variantGroupId: 'rowing',
      focusTags: ['conditioning', 'full_body'],
      avoidTags: [],
      secondsPerMeter: 0.22,
      secondsPerCalorie: 3.5,
      cues: [
        'Push with your legs, lean back, then pull.',
        'Finish with the handle at your lower ribs.',
        'Return in reverse: arms, body, then knees.',
      ],
    },
  ],
});
