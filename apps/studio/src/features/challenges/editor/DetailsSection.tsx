import type { GoalUnit } from '@coached/domain/challenge';
import { MAX_WEEK_COUNT, MIN_WEEK_COUNT } from '@coached/domain/challengePlan';
import { formatCount } from '@coached/domain/text';
import { Anchor, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { OptionSelect } from '../../../forms/OptionSelect.tsx';
import { Section } from '../../../ui/Section.tsx';
import { getTargetText, type ChallengeDraft, type FieldErrors } from './challengeDraft.ts';
import classes from './DetailsSection.module.css';
import type { TargetSuggestion } from './useTargetSuggestion.ts';

const GOAL_UNIT_LABELS: Record<GoalUnit, string> = { workouts: 'Workouts', minutes: 'Minutes' };

const LENGTH_OPTIONS = Array.from({ length: MAX_WEEK_COUNT - MIN_WEEK_COUNT + 1 }, (_, index) => ({
  value: String(MIN_WEEK_COUNT + index),
  label: formatCount(MIN_WEEK_COUNT + index, 'week'),
}));

type DetailsSectionProps = {
  draft: ChallengeDraft;
  errors: FieldErrors;
  suggestion: TargetSuggestion;
  isPublished: boolean;
  onChange: (draft: ChallengeDraft) => void;
};

export function DetailsSection({
  draft,
  errors,
  suggestion,
  isPublished,
  onChange,
}: DetailsSectionProps): ReactElement {
  return (
    <Section title="Details">
      <Group align="flex-start" className={classes.fields}>
        <TextInput
          label="Title"
          flex={isPublished ? '4 1 14rem' : '100%'}
          autoFocus={draft.title === ''}
          value={draft.title}
          error={errors.title}
          onChange={(event) => onChange({ ...draft, title: event.currentTarget.value })}
        />
        {!isPublished && (
          <>
            <TextInput
              type="date"
              label="Start date"
              value={draft.startDate}
              error={errors.startDate}
              onChange={(event) => onChange({ ...draft, startDate: event.currentTarget.value })}
            />
            <NativeSelect
              label="Length"
              data={LENGTH_OPTIONS}
              value={draft.weeks}
              onChange={(event) => onChange({ ...draft, weeks: Number(event.currentTarget.value) })}
            />
            <OptionSelect
              label="Goal counts"
              labelByValue={GOAL_UNIT_LABELS}
              value={draft.goalUnit}
              onChange={(goalUnit) => onChange({ ...draft, goalUnit })}
            />
          </>
        )}
        <TextInput
          label="Shared target"
          inputMode="numeric"
          value={getTargetText(draft, suggestion.target)}
          error={errors.goalTarget}
          onChange={(event) => onChange({ ...draft, goalTarget: event.currentTarget.value })}
        />
      </Group>
      <Text size="sm" c="dimmed">
        {suggestion.explanation}{' '}
        {suggestion.target !== null && draft.goalTarget !== null && (
          <Anchor
            component="button"
            inherit
            fw={600}
            onClick={() => onChange({ ...draft, goalTarget: null })}
          >
            Use this target
          </Anchor>
        )}
      </Text>
    </Section>
  );
}
