import {
  FORMAT_LABELS,
  workoutFormatSchema,
  type WorkoutFormat,
} from '@coached/domain/trainingOptions';
import { Chip, Group, Radio, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../../../ui/Section.tsx';
import type { FieldErrors } from '../draft/readDraft.ts';
import { listSettingFields, type TimingDraft } from '../draft/timingDraft.ts';

const EXPLANATION_BY_FORMAT: Record<WorkoutFormat, string> = {
  amrap: 'As many rounds as possible before the clock runs out.',
  emom: 'One movement per interval, in turn, with rest until the next beep.',
  for_time: 'All rounds, as fast as possible.',
  circuit: 'Timed work and rest for each movement.',
  ladder: 'Reps change on each rung, as in 21-15-9. Movements without an amount follow the rungs.',
};

const DEFAULT_SETTINGS_BY_FORMAT: Record<WorkoutFormat, TimingDraft['settings']> = {
  amrap: { capSec: '12' },
  emom: { intervalSec: '1', rounds: '12' },
  for_time: { rounds: '3' },
  circuit: { rounds: '3', workSec: '40', restSec: '20' },
  ladder: { ladderStart: '21', ladderStep: '-6', ladderEnd: '9' },
};

/** Keeps the settings that the coach typed, and takes the others from the defaults of `format`. */
function changeFormat(timing: TimingDraft, format: WorkoutFormat): TimingDraft {
  const previousDefaults: Record<string, string> = timing.format
    ? DEFAULT_SETTINGS_BY_FORMAT[timing.format]
    : {};
  const typedSettings = Object.entries(timing.settings).filter(
    ([name, text]) => text !== '' && text !== previousDefaults[name],
  );
  return {
    format,
    settings: { ...DEFAULT_SETTINGS_BY_FORMAT[format], ...Object.fromEntries(typedSettings) },
  };
}

type FormatSectionProps = {
  timing: TimingDraft;
  errors: FieldErrors;
  onChange: (timing: TimingDraft) => void;
};

export function FormatSection({ timing, errors, onChange }: FormatSectionProps): ReactElement {
  const { format, settings } = timing;
  return (
    <Section
      title="Format"
      description={format ? EXPLANATION_BY_FORMAT[format] : 'Sets the timer that members get.'}
    >
      <Radio.Group aria-label="Format" error={errors.format} errorProps={{ mt: 6 }}>
        <Group gap={6}>
          {workoutFormatSchema.options.map((option) => (
            <Chip
              key={option}
              type="radio"
              name="format"
              variant="light"
              aria-invalid={errors.format !== undefined}
              checked={option === format}
              onChange={() => onChange(changeFormat(timing, option))}
            >
              {FORMAT_LABELS[option]}
            </Chip>
          ))}
        </Group>
      </Radio.Group>
      {format && (
        <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="sm">
          {listSettingFields(format).map(({ name, label, timeUnit, placeholder }) => (
            <TextInput
              key={name}
              label={label}
              aria-label={timeUnit && `${label} (${timeUnit})`}
              placeholder={placeholder}
              rightSection={
                timeUnit && (
                  <Text size="sm" c="dimmed">
                    {timeUnit}
                  </Text>
                )
              }
              rightSectionWidth={44}
              value={settings[name] ?? ''}
              error={errors[`formatParams.${name}`]}
              onChange={(event) =>
                onChange({ format, settings: { ...settings, [name]: event.currentTarget.value } })
              }
            />
          ))}
        </SimpleGrid>
      )}
    </Section>
  );
}
