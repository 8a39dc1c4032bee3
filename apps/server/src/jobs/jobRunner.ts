import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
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
const RESTART_DELAY_MS = 2000;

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
    // Without batching, a failure to record the result of a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** `stoppedPoolIds` collects the worker pools of earlier runners, which may still lock jobs. */
async function startRunner(services: Services, stoppedPoolIds: string[]): Promise<Runner> {
  await services.pool.query('select graphile_worker.force_unlock_workers($1)', [stoppedPoolIds]);

  const cronItems = allJobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule === undefined ? [] : { task: name, match: schedule, options: { maxAttempts } },
  );
  const runner = await run({
    ...buildRunnerOptions(services),
    parsedCronItems: parseCronItems(cronItems),
  });
  runner.events.once('pool:gracefulShutdown', ({ workerPool }) =>
    stoppedPoolIds.push(workerPool.id),
  );
  return runner;
}

/** Resolves when `runner` has stopped, after a database error or because of `stopSignal`. */
async function waitForExit(runner: Runner, stopSignal: AbortSignal): Promise<void> {
  const pollFailureOrAbort = once(runner.events, 'worker:getJob:error', { signal: stopSignal });
  await Promise.race([runner.promise, Promise.allSettled([pollFailureOrAbort])]);
  // `stop` rejects when the runner has stopped by itself.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

/**
 * Runs queued and scheduled jobs until `stop` is called. It replaces the graphile-worker runner
 * after a database error: a runner exits when it cannot record the result of a job, and one whose
 * first poll fails caches that error forever.
 */
export async function startJobRunner(services: Services): Promise<{ stop: () => Promise<void> }> {
  const stopController = new AbortController();
  const stoppedPoolIds: string[] = [];

  async function restartAfterEachExit(firstRunner: Runner): Promise<void> {
    await waitForExit(firstRunner, stopController.signal);
    while (!stopController.signal.aborted) {
      services.logger.error({ restartDelayMs: RESTART_DELAY_MS }, 'job runner stopped');
      await setTimeout(RESTART_DELAY_MS);
      try {
        await waitForExit(await startRunner(services, stoppedPoolIds), stopController.signal);
      } catch (error) {
        services.logger.warn({ err: error }, 'job runner restart failed');
      }
    }
  }

  const finalExit = restartAfterEachExit(await startRunner(services, stoppedPoolIds));
  return {
    stop: () => {
      stopController.abort();
      return finalExit;
    },
  };
}
