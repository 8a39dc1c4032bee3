import { Anchor, Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StandalonePage } from '../../ui/StandalonePage.tsx';
import { useSignOut } from './useSignOut.ts';

export function SuspendedPage(): ReactElement {
  const signOut = useSignOut();
  return (
    <StandalonePage title="This account is suspended">
      <Text>
        Contact support to have it restored. You can still export your data in the phone app, or{' '}
        <Anchor component={Link} to="/delete-account" underline="always">
          delete your account
        </Anchor>
        .
      </Text>
      <Button size="md" onClick={signOut}>
        Sign out
      </Button>
    </StandalonePage>
  );
}
