import { Progress, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

type ProgressMetricProps = {
  label: string;
  value: number;
  /** The bar stops at this value. */
  maxValue: number;
  /** Continues the number, as in "of 20 members trained". */
  caption: string;
};

export function ProgressMetric({
  label,
  value,
  maxValue,
  caption,
}: ProgressMetricProps): ReactElement {
  return (
    <Stack gap="xs">
      <Text c="dimmed">
        <Text span c="gray.9" ff="heading" fw={700} fz={56} lh={1} mr={4}>
          {value.toLocaleString('en-US')}
        </Text>{' '}
        {caption}
      </Text>
      <Progress
        aria-label={label}
        size="lg"
        radius="xl"
        value={Math.min(Math.floor((100 * value) / maxValue), 100)}
      />
    </Stack>
  );
}
