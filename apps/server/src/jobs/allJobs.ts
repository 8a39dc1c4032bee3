import { deleteCoachJob } from '../features/account/jobs.ts';
import { deleteExpiredCredentialsJob } from '../features/auth/jobs.ts';
import { challengeJobs } from '../features/challenges/jobs.ts';
import { moderationJobs } from '../features/moderation/jobs.ts';
import { pushJobs } from '../features/push/jobs.ts';
import { studioChallengeJobs } from '../features/studio/challenges/jobs.ts';
import { subscriptionJobs } from '../features/subscriptions/jobs.ts';
import type { Job } from './job.ts';

export const allJobs: Job[] = [
  deleteCoachJob,
  deleteExpiredCredentialsJob,
  ...challengeJobs,
  ...moderationJobs,
  ...pushJobs,
  ...studioChallengeJobs,
  ...subscriptionJobs,
];
