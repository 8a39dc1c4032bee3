import type { ReactElement } from 'react';
import { AdaptWorkoutScreen } from '../features/adapt/AdaptWorkoutScreen.tsx';
import { CalendarScreen } from '../features/calendar/CalendarScreen.tsx';
import { ScheduleEntryScreen } from '../features/calendar/ScheduleEntryScreen.tsx';
import { ChallengeScreen } from '../features/challenges/ChallengeScreen.tsx';
import { CoachScreen } from '../features/coaches/CoachScreen.tsx';
import { JoinCoachScreen } from '../features/coaches/JoinCoachScreen.tsx';
import { PostScreen } from '../features/feed/PostScreen.tsx';
import { FriendChallengesScreen } from '../features/friendChallenges/FriendChallengesScreen.tsx';
import { SendFriendChallengeScreen } from '../features/friendChallenges/SendFriendChallengeScreen.tsx';
import { FriendsScreen } from '../features/friends/FriendsScreen.tsx';
import { GeneratedWorkoutScreen } from '../features/generate/GeneratedWorkoutScreen.tsx';
import { GenerateScreen } from '../features/generate/GenerateScreen.tsx';
import { EditLogScreen } from '../features/history/EditLogScreen.tsx';
import { HistoryScreen } from '../features/history/HistoryScreen.tsx';
import { LogActivityScreen } from '../features/history/LogActivityScreen.tsx';
import { LogScreen } from '../features/history/LogScreen.tsx';
import { LeaderboardScreen } from '../features/leaderboard/LeaderboardScreen.tsx';
import { BlockedMembersScreen } from '../features/moderation/BlockedMembersScreen.tsx';
import { MovementDemoScreen } from '../features/movements/MovementDemoScreen.tsx';
import { RecordsScreen } from '../features/records/RecordsScreen.tsx';
import { SessionSavedScreen } from '../features/session/SessionSavedScreen.tsx';
import { SessionScreen } from '../features/session/SessionScreen.tsx';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.tsx';
import { EditProfileScreen } from '../features/settings/EditProfileScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import { PaywallScreen } from '../features/subscription/PaywallScreen.tsx';
import { UnsyncedWritesScreen } from '../features/unsyncedWrites/UnsyncedWritesScreen.tsx';
import { WorkoutScreen } from '../features/workouts/WorkoutScreen.tsx';
import type { Route } from '../navigation/route.ts';
import { WRITES } from './writes.ts';

export function RouteScreen({ route }: { route: Route }): ReactElement {
  switch (route.name) {
    case 'adaptWorkout':
      return <AdaptWorkoutScreen {...route} />;
    case 'blockedMembers':
      return <BlockedMembersScreen />;
    case 'calendar':
      return <CalendarScreen />;
    case 'challenge':
      return <ChallengeScreen {...route} />;
    case 'coach':
      return <CoachScreen {...route} />;
    case 'deleteAccount':
      return <DeleteAccountScreen />;
    case 'editLog':
      return <EditLogScreen {...route} />;
    case 'editProfile':
      return <EditProfileScreen {...route} />;
    case 'friendChallenges':
      return <FriendChallengesScreen {...route} />;
    case 'friends':
      return <FriendsScreen />;
    case 'generate':
      return <GenerateScreen {...route} />;
    case 'generatedWorkout':
      return <GeneratedWorkoutScreen />;
    case 'history':
      return <HistoryScreen />;
    case 'joinCoach':
      return <JoinCoachScreen {...route} />;
    case 'leaderboard':
      return <LeaderboardScreen />;
    case 'log':
      return <LogScreen {...route} />;
    case 'logActivity':
      return <LogActivityScreen />;
    case 'movementDemo':
      return <MovementDemoScreen {...route} />;
    case 'paywall':
      return <PaywallScreen {...route} />;
    case 'post':
      return <PostScreen {...route} />;
    case 'records':
      return <RecordsScreen />;
    case 'scheduleEntry':
      return <ScheduleEntryScreen {...route} />;
    case 'sendFriendChallenge':
      return <SendFriendChallengeScreen {...route} />;
    case 'session':
      return <SessionScreen />;
    case 'sessionSaved':
      return <SessionSavedScreen {...route} />;
    case 'settings':
      return <SettingsScreen />;
    case 'unsyncedWrites':
      return <UnsyncedWritesScreen writes={WRITES} />;
    case 'workout':
      return <WorkoutScreen {...route} />;
  }
}
