import type { Profile } from '@coached/domain/profile';
import { formatCount } from '@coached/domain/text';
import { GOAL_LABELS, LEVEL_LABELS, SETUP_LABELS } from '@coached/domain/trainingOptions';
import type { EditableProfileField } from '../../navigation/route.ts';
import { AVOID_LABELS } from './avoidOptions.ts';

type ProfileField = { label: string; formatValue: (profile: Profile) => string };

export const PROFILE_FIELDS: Record<EditableProfileField, ProfileField> = {
  displayName: { label: 'Name', formatValue: ({ displayName }) => displayName },
  goal: { label: 'Goal', formatValue: ({ goal }) => GOAL_LABELS[goal] },
  daysPerWeek: {
    label: 'Days per week',
    formatValue: ({ daysPerWeek }) => formatCount(daysPerWeek, 'day'),
  },
  sessionMinutes: {
    label: 'Session length',
    formatValue: ({ sessionMinutes }) => formatCount(sessionMinutes, 'minute'),
  },
  setups: {
    label: 'Equipment',
    formatValue: ({ setups }) => setups.map((setup) => SETUP_LABELS[setup]).join(', '),
  },
  level: { label: 'Level', formatValue: ({ level }) => LEVEL_LABELS[level] },
  avoidTags: {
    label: 'Avoid',
    formatValue: ({ avoidTags }) =>
      avoidTags.map((tag) => AVOID_LABELS[tag]).join(', ') || 'Nothing',
  },
};
