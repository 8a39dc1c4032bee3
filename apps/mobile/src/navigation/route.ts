import type { Focus } from '@coached/domain/trainingOptions';

export type TabName = 'today' | 'library' | 'progress' | 'community';

export type EditableProfileField =
  'displayName' | 'goal' | 'daysPerWeek' | 'sessionMinutes' | 'setups' | 'level' | 'avoidTags';

/** A screen of the stack. A route carries ids, and the screen loads the rest. */
export type Route =
  | { name: 'adaptWorkout'; workoutId: string }
  | { name: 'blockedMembers' }
  | { name: 'calendar' }
  | { name: 'challenge'; challengeId: string }
  | { name: 'coach'; coachId: string }
  | { name: 'deleteAccount' }
  | { name: 'editLog'; clientId: string }
  | { name: 'editProfile'; field: EditableProfileField }
  | { name: 'friendChallenges'; friendChallengeId?: string }
  | { name: 'friends' }
  | { name: 'generate'; focus?: Focus }
  | { name: 'generatedWorkout' }
  | { name: 'history' }
  | { name: 'joinCoach'; inviteCode?: string; isOnboarding?: boolean }
  | { name: 'leaderboard' }
  | { name: 'log'; clientId: string }
  | { name: 'logActivity' }
  | { name: 'movementDemo'; movementId: string }
  | { name: 'paywall'; purpose: string }
  | { name: 'post'; logId: string }
  | { name: 'records' }
  | { name: 'scheduleEntry'; entryId?: string; workoutId?: string; date?: string }
  | { name: 'sendFriendChallenge'; workoutId: string }
  | { name: 'session' }
  | { name: 'sessionSaved'; clientId: string }
  | { name: 'settings' }
  | { name: 'unsyncedWrites' }
  | { name: 'workout'; workoutId: string };
