import { Anchor, Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StandalonePage } from '../../ui/StandalonePage.tsx';
import { useSignOut } from './useSignOut.ts';

export function CoachesOnlyPage(): ReactElement {
  const signOut = useSignOut();
  return (
    <StandalonePage title="The studio is for coaches">
      <Text>
        You signed in with a member account. Your workouts, progress and community are in the phone
        app.
      </Text>
      <Text c="dimmed">
        If you coach, sign in with your coaching email, or ask support to make this account a coach.
      </Text>
      <Button size="md" onClick={signOut}>
        Use another email
      </Button>
      <Anchor component={Link} to="/delete-account" size="sm" ta="center">
        Delete my account
      </Anchor>
    </StandalonePage>
  );
}
