import type { DurationText } from '@coached/domain/numberText';
import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText.tsx';
import { ErrorText } from '../ui/ErrorText.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { TextField } from '../ui/TextField.tsx';

const PARTS = [
  { name: 'minutes', suffix: 'min' },
  { name: 'seconds', suffix: 'sec' },
] as const;

type DurationFieldProps = {
  label: string;
  value: DurationText;
  onChange: (value: DurationText) => void;
  error?: string;
};

/** Two fields, because a number pad has no colon. */
export function DurationField({ label, value, onChange, error }: DurationFieldProps): ReactElement {
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <Row gap="small">
        {PARTS.map(({ name, suffix }) => (
          <Column key={name} isFlexible>
            <TextField
              label={`${label}, ${name}`}
              isLabelHidden
              suffix={suffix}
              keyboardType="number-pad"
              selectTextOnFocus
              value={value[name]}
              onChangeText={(text) => onChange({ ...value, [name]: text })}
            />
          </Column>
        ))}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}
