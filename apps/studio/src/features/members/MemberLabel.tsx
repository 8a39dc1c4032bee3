import { Avatar, Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

export function MemberLabel({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar name={name} aria-hidden />
      <Box>
        <Text fw={600}>{name}</Text>
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
