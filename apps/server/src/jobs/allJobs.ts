import { deleteExpiredCredentialsJob } from '../features/auth/jobs.ts';
import type { Job } from './job.ts';

export const allJobs: Job[] = [deleteExpiredCredentialsJob];
