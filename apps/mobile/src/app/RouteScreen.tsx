import type { ReactElement } from 'react';
import { CoachScreen } from '../features/coaches/CoachScreen.tsx';
import { JoinCoachScreen } from '../features/coaches/JoinCoachScreen.tsx';
import { MovementDemoScreen } from '../features/movements/MovementDemoScreen.tsx';
import { SessionSavedScreen } from '../features/session/SessionSavedScreen.tsx';
import { SessionScreen } from '../features/session/SessionScreen.tsx';
import { PaywallScreen } from '../features/subscription/PaywallScreen.tsx';
import { UnsyncedWritesScreen } from '../features/unsyncedWrites/UnsyncedWritesScreen.tsx';
import { WorkoutScreen } from '../features/workouts/WorkoutScreen.tsx';
import type { Route } from '../navigation/route.ts';
import { WRITES } from './writes.ts';

export function RouteScreen({ route }: { route: Route }): ReactElement {
  switch (route.name) {
    case 'coach':
      return <CoachScreen {...route} />;
    case 'joinCoach':
      return <JoinCoachScreen {...route} />;
    case 'movementDemo':
      return <MovementDemoScreen {...route} />;
    case 'paywall':
      return <PaywallScreen {...route} />;
    case 'session':
      return <SessionScreen />;
    case 'sessionSaved':
      return <SessionSavedScreen {...route} />;
    case 'unsyncedWrites':
      return <UnsyncedWritesScreen writes={WRITES} />;
    case 'workout':
      return <WorkoutScreen {...route} />;
  }
}
