import { KETTLEBELL_COACH } from '../demoAccounts.ts';
import type { CommunityDefinition } from './communityDefinition.ts';
import { firstGetUps, longWayHome, pressPractice, theCentury } from './kettlebellWorkouts.ts';

export const kettlebellCommunity: CommunityDefinition = {
  coach: KETTLEBELL_COACH,
  setup: 'kettlebell',
  announcement:
    'Swing Season starts on Monday. Join now, and bring the bell that you can press five times.',
  benchmark: theCentury,
  picks: [longWayHome, pressPractice, theCentury],
  draftWorkout: firstGetUps,
  challenges: [
    {
      title: 'Swing Season',
      status: 'active',
      startWeekOffset: 1,
      goalUnit: 'minutes',
      goalTarget: 2000,
      workoutsByWeek: [[theCentury, pressPractice], [longWayHome], [theCentury]],
    },
  ],
  members: [
    { name: 'Ingrid Solberg', level: 'advanced', daysPerWeek: 4, streakWeekCount: 10 },
    { name: 'Kwame Mensah', level: 'intermediate', daysPerWeek: 3, streakWeekCount: 6 },
    { name: 'Yuki Tanaka', level: 'intermediate', daysPerWeek: 3, streakWeekCount: 12 },
    { name: 'Paolo Ricci', level: 'beginner', daysPerWeek: 2, streakWeekCount: 3 },
    { name: 'Dana Whitfield', level: 'intermediate', daysPerWeek: 3, streakWeekCount: 1 },
    { name: 'Samir Khoury', level: 'advanced', daysPerWeek: 4, streakWeekCount: 4 },
    { name: 'Maeve Doyle', level: 'beginner', daysPerWeek: 3, streakWeekCount: 0 },
    {
      name: 'Anika Sharma',
      level: 'beginner',
      daysPerWeek: 2,
      streakWeekCount: 2,
      joinedDaysAgo: 24,
    },
    {
      name: 'Victor Osei',
      level: 'intermediate',
      daysPerWeek: 3,
      streakWeekCount: 5,
      idleWeekCount: 2,
    },
    {
      name: 'Lena Hoffmann',
      level: 'beginner',
      daysPerWeek: 2,
      streakWeekCount: 2,
      idleWeekCount: 4,
    },
  ],
};
