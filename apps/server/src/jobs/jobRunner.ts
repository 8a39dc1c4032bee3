import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Services } from '../services.ts';
import { allJobs } from './allJobs.ts';

const CONCURRENT_JOB_COUNT = 3;

export function buildRunnerOptions(services: Services): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of allJobs) {
    taskList[job.name] = (payload) => job.run(services, job.payloadSchema.parse(payload));
  }
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error') {
      services.logger.error({ err: new Error(message) }, 'job runner error');
    }
  });
  return {
    pgPool: services.pool,
    taskList,
    logger,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
  };
}

export function startJobRunner(services: Services): Promise<Runner> {
  const cronItems = allJobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule === undefined ? [] : { task: name, match: schedule, options: { maxAttempts } },
  );
  return run({ ...buildRunnerOptions(services), parsedCronItems: parseCronItems(cronItems) });
}
