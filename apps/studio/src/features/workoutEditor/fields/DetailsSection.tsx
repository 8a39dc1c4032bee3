import { Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../../../ui/Section.tsx';
import type { FieldErrors } from '../draft/readDraft.ts';
import type { DraftState } from '../useWorkoutDraft.ts';
import { AudienceSelects } from './AudienceSelects.tsx';

type DetailsSectionProps = { state: DraftState; errors: FieldErrors };

export function DetailsSection({ state, errors }: DetailsSectionProps): ReactElement {
  const { draft, suggestions, updateFields } = state;
  return (
    <Section title="Details" description="Whatever you don’t set follows the movements.">
      <TextInput
        label="Title"
        placeholder={suggestions.title}
        value={draft.title}
        error={errors.title}
        onChange={(event) => updateFields({ title: event.currentTarget.value })}
      />
      <AudienceSelects
        values={{
          focus: draft.focus ?? suggestions.focus,
          level: draft.level ?? suggestions.level,
          setup: draft.setup ?? suggestions.setup,
        }}
        onChange={updateFields}
      />
      <Textarea
        label="Notes for members"
        placeholder="The intent, pacing and how to scale"
        autosize
        minRows={2}
        value={draft.description}
        error={errors.description}
        onChange={(event) => updateFields({ description: event.currentTarget.value })}
      />
    </Section>
  );
}
