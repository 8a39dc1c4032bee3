import { Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';

export function InviteCode({ inviteCode }: { inviteCode: string }): ReactElement {
  return (
    <Box bg="gray.0" bdrs="md" p="md" ta="center">
      <Text size="sm" c="dimmed">
        Invite code
      </Text>
      <Text
        component="output"
        aria-label="Invite code"
        ff="heading"
        fw={700}
        fz={44}
        lh={1.1}
        lts={3}
      >
        {inviteCode}
      </Text>
    </Box>
  );
}
