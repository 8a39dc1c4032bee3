import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { StandalonePage } from '../../ui/StandalonePage.tsx';
import { SignInForm } from './SignInForm.tsx';

export function SignInPage(): ReactElement {
  return (
    <StandalonePage title="Sign in to the studio">
      <Text c="dimmed">Program workouts, picks and challenges for your community.</Text>
      {/* The reload discards the access token and the cached responses of an earlier session. */}
      <SignInForm onSignedIn={() => window.location.reload()} />
    </StandalonePage>
  );
}
