export type TabName = 'today' | 'library' | 'progress' | 'community';

/** A screen of the stack. A route carries ids, and the screen loads the rest. */
export type Route =
  | { name: 'coach'; coachId: string }
  | { name: 'joinCoach'; inviteCode?: string; isOnboarding?: boolean }
  | { name: 'movementDemo'; movementId: string }
  | { name: 'paywall'; purpose: string }
  | { name: 'session' }
  | { name: 'sessionSaved'; clientId: string }
  | { name: 'unsyncedWrites' }
  | { name: 'workout'; workoutId: string };
