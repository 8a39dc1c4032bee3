import type { ReactElement } from 'react';
import { AppText } from './AppText.tsx';
import { Column } from './layout.tsx';
import type { ColorName } from './tokens.ts';

export function Metric({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Column gap="none" accessible aria-label={`${label}: ${value}`} style={{ flexShrink: 1 }}>
      <AppText variant="statistic" color={color}>
        {value}
      </AppText>
      <AppText variant="secondary">{label}</AppText>
    </Column>
  );
}
