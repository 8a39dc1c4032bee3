import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import logoUrl from './logo.svg';

export function Logo({ name }: { name: string }): ReactElement {
  return (
    <Group gap="xs" wrap="nowrap">
      <img src={logoUrl} alt="" width={32} height={32} />
      <Text ff="heading" fw={700} fz={22} lh={1}>
        {name}
      </Text>
    </Group>
  );
}
