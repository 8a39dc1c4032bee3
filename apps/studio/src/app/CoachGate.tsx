import type { ReactElement } from 'react';
import { CoachesOnlyPage } from '../features/session/CoachesOnlyPage.tsx';
import { SignInPage } from '../features/session/SignInPage.tsx';
import { SuspendedPage } from '../features/session/SuspendedPage.tsx';
import { CoachContext } from '../features/session/useCoach.ts';
import { useSession, type Session } from '../features/session/useSession.ts';
import { QueryContent } from '../ui/QueryContent.tsx';
import { StudioLayout } from './StudioLayout.tsx';

function renderSession(session: Session): ReactElement {
  switch (session.role) {
    case 'anonymous':
      return <SignInPage />;
    case 'member':
      return <CoachesOnlyPage />;
    case 'suspended':
      return <SuspendedPage />;
    case 'coach':
      return (
        <CoachContext key={session.coach.id} value={session.coach}>
          <StudioLayout />
        </CoachContext>
      );
  }
}

/** Shows the requested page to a coach. Anyone else signs in at the same URL. */
export function CoachGate(): ReactElement {
  return <QueryContent query={useSession()}>{renderSession}</QueryContent>;
}
