import type { Challenge } from '@coached/api/endpoints/challenges';
import { countAnnounceableWeeks, hasEndedInEveryTimezone } from '@coached/domain/challenge';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { defineJob, type Job } from '../../jobs/job.ts';
import { isCoachSuspended } from '../coaches/queries.ts';
import { enqueuePush } from '../push/enqueuePush.ts';
import { listParticipantTimezones, markWeeksAnnounced } from './entryQueries.ts';
import { endChallenge, listActiveChallenges } from './queries.ts';

async function announceNewWeek(
  database: Database,
  challenge: Challenge,
  nowMs: number,
): Promise<void> {
  const timezonesByWeekCount = Map.groupBy(
    await listParticipantTimezones(database, challenge.id),
    (timezone) => countAnnounceableWeeks(challenge, nowMs, timezone),
  );
  for (const [weekCount, timezones] of timezonesByWeekCount) {
    // One transaction marks the entries and queues the push, so a repeated run sends nothing.
    await database.transaction().execute(async (transaction) => {
      const userIds = await markWeeksAnnounced(transaction, challenge, { weekCount, timezones });
      await enqueuePush(transaction, userIds, {
        type: 'challenge_week',
        id: challenge.id,
        title: `Week ${weekCount} is unlocked`,
        body: challenge.title,
      });
    });
  }
}

export const announceChallengeWeeksJob = defineJob({
  name: 'announce_challenge_weeks',
  payloadSchema: z.object({}),
  schedule: '0 * * * *',
  maxAttempts: 3,
  async run({ database, clock }) {
    for (const challenge of await listActiveChallenges(database)) {
      if (!(await isCoachSuspended(database, challenge.coachId))) {
        await announceNewWeek(database, challenge, clock.getNowMs());
      }
    }
  },
});

export const endChallengesJob = defineJob({
  name: 'end_challenges',
  payloadSchema: z.object({}),
  schedule: '0 * * * *',
  maxAttempts: 3,
  async run({ database, clock }) {
    for (const challenge of await listActiveChallenges(database)) {
      if (hasEndedInEveryTimezone(challenge, clock.getNowMs())) {
        await endChallenge(database, challenge);
      }
    }
  },
});

export const challengeJobs: Job[] = [announceChallengeWeeksJob, endChallengesJob];
