import {
  CircleUser,
  Dumbbell,
  Flag,
  House,
  PersonStanding,
  Star,
  Trophy,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { ComponentType } from 'react';

export type PageDefinition = {
  path: string;
  sidebarLink?: { label: string; icon: LucideIcon };
  loadComponent: () => Promise<ComponentType>;
};

/** The pages of a signed-in coach, in sidebar order. */
export const COACH_PAGES: PageDefinition[] = [
  {
    path: '/',
    sidebarLink: { label: 'Home', icon: House },
    loadComponent: async () => (await import('../features/home/HomePage.tsx')).HomePage,
  },
  {
    path: '/picks',
    sidebarLink: { label: 'Picks', icon: Star },
    loadComponent: async () => (await import('../features/picks/PicksPage.tsx')).PicksPage,
  },
  {
    path: '/workouts',
    sidebarLink: { label: 'Workouts', icon: Dumbbell },
    loadComponent: async () => (await import('../features/workouts/WorkoutsPage.tsx')).WorkoutsPage,
  },
  {
    path: '/workouts/new',
    loadComponent: async () =>
      (await import('../features/workoutEditor/NewWorkoutPage.tsx')).NewWorkoutPage,
  },
  {
    path: '/workouts/:workoutId',
    loadComponent: async () =>
      (await import('../features/workoutEditor/EditWorkoutPage.tsx')).EditWorkoutPage,
  },
  {
    path: '/challenges',
    sidebarLink: { label: 'Challenges', icon: Trophy },
    loadComponent: async () =>
      (await import('../features/challenges/ChallengesPage.tsx')).ChallengesPage,
  },
  {
    path: '/challenges/:challengeId',
    loadComponent: async () =>
      (await import('../features/challenges/ChallengePage.tsx')).ChallengePage,
  },
  {
    path: '/movements',
    sidebarLink: { label: 'Movements', icon: PersonStanding },
    loadComponent: async () =>
      (await import('../features/movements/MovementsPage.tsx')).MovementsPage,
  },
  {
    path: '/members',
    sidebarLink: { label: 'Members', icon: Users },
    loadComponent: async () => (await import('../features/members/MembersPage.tsx')).MembersPage,
  },
  {
    path: '/reports',
    sidebarLink: { label: 'Reports', icon: Flag },
    loadComponent: async () => (await import('../features/reports/ReportsPage.tsx')).ReportsPage,
  },
  {
    path: '/profile',
    sidebarLink: { label: 'Profile', icon: CircleUser },
    loadComponent: async () => (await import('../features/profile/ProfilePage.tsx')).ProfilePage,
  },
];

export const PUBLIC_PAGES: PageDefinition[] = [
  {
    path: '/join/:inviteCode',
    loadComponent: async () => (await import('../features/invites/JoinPage.tsx')).JoinPage,
  },
  {
    path: '/delete-account',
    loadComponent: async () =>
      (await import('../features/account/DeleteAccountPage.tsx')).DeleteAccountPage,
  },
];
