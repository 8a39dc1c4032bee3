import { FOCUS_LABELS, LEVEL_LABELS, SETUP_LABELS } from '@coached/domain/trainingOptions';
import type { WorkoutContent } from '@coached/domain/workout';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { OptionSelect } from '../../../forms/OptionSelect.tsx';

type Audience = Pick<WorkoutContent, 'focus' | 'level' | 'setup'>;

type AudienceSelectsProps = { values: Audience; onChange: (changes: Partial<Audience>) => void };

export function AudienceSelects({ values, onChange }: AudienceSelectsProps): ReactElement {
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
      <OptionSelect
        label="Focus"
        labelByValue={FOCUS_LABELS}
        value={values.focus}
        onChange={(focus) => onChange({ focus })}
      />
      <OptionSelect
        label="Level"
        labelByValue={LEVEL_LABELS}
        value={values.level}
        onChange={(level) => onChange({ level })}
      />
      <OptionSelect
        label="Setup"
        labelByValue={SETUP_LABELS}
        value={values.setup}
        onChange={(setup) => onChange({ setup })}
      />
    </SimpleGrid>
  );
}
