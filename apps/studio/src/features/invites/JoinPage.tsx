import { buildAppInviteLink, findInviteCode } from '@coached/domain/inviteLink';
import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { StandalonePage } from '../../ui/StandalonePage.tsx';
import { InviteCode } from './InviteCode.tsx';

export function JoinPage(): ReactElement {
  const inviteCode = findInviteCode(useLocation().pathname);
  if (inviteCode === null) {
    return (
      <StandalonePage title="This invite link is incomplete">
        <Text c="dimmed">
          Ask your coach to send it again, or search for their name in the app.
        </Text>
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title="Train with your coach">
      <InviteCode inviteCode={inviteCode} />
      <Button component="a" href={buildAppInviteLink(inviteCode)} size="lg">
        Open in the app
      </Button>
      <Text c="dimmed">
        Don’t have the app yet? Install Coached Workout Community on your phone, sign in, and enter
        this code when you choose a coach.
      </Text>
    </StandalonePage>
  );
}
