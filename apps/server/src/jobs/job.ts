import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';

export type Job<Payload = unknown> = {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern in UTC. A scheduled run receives an empty payload. */
  schedule?: string;
  maxAttempts: number;
  /** Must be idempotent, unless `maxAttempts` is 1 and the job has no `schedule`. */
  run(services: Services, payload: Payload): Promise<void>;
};

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** The job runs only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${job.maxAttempts})`.execute(
    transaction,
  );
}
