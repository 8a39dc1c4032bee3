import { randomUUID } from 'node:crypto';
import {
  getChallengeProgressEndpoint,
  joinChallengeEndpoint,
} from '@coached/api/endpoints/challenges';

/**
 * Creates a coach with a published challenge. By default its goal is 10 workouts from 2027-01-04
 * to 2027-01-31, so the test clock starts in its second week.
 */
export async function createTestChallenge(
  server,
  { coach: existingCoach = null, ...overrides } = {},
) {
  const coach = existingCoach ?? (await server.createCoach());
  const { coachId } = coach;
  const challenge = {
    id: randomUUID(),
    coachId,
    title: 'January Engine',
    startDate: '2027-01-04',
    weeks: 4,
    goalUnit: 'workouts',
    goalTarget: 10,
    status: 'active',
    ...overrides,
  };
  await server.insertRows('challenges', challenge);
  const params = { challengeId: challenge.id };
  const addParticipant = (member) => member.call(joinChallengeEndpoint, { params });

  return {
    ...challenge,
    coach,
    params,
    addParticipant,
    getProgress: () => coach.call(getChallengeProgressEndpoint, { params }),

    async createParticipant(profile = {}) {
      const member = await server.createMember({ coachId, ...profile });
      await addParticipant(member);
      return member;
    },

    async insertWeekWorkout({ weekIndex, position = 0, ...workoutFields }) {
      const workout = await server.insertWorkout({ coachId, ...workoutFields });
      await server.insertRows('challengeWeekWorkouts', {
        ...params,
        weekIndex,
        position,
        workoutId: workout.id,
      });
      return workout;
    },
  };
}
