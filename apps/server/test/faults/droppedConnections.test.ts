// Vitest fails this file on an uncaught error or rejection, which would end a server process.
import { randomUUID } from 'node:crypto';
import { getHealthEndpoint } from '@coached/api/endpoints/health';
import { isTransientError } from '@coached/api/errors';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { runMaintenanceStatement } from '../../dev/postgres.ts';
import { createPool } from '../../src/database/database.ts';
import { startJobRunner } from '../../src/jobs/jobRunner.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestChallenge } from '../challengeFixtures.ts';
import { createTeammatePost, reportContent } from '../feedFixtures.ts';
import { listLogs } from '../logFixtures.ts';
import { setUpTestServer } from '../testServer.ts';

const WAIT_TIMEOUT_MS = 30_000;

const logLines: string[] = [];
const logger = createLogger('error', { write: (line) => logLines.push(line) });
const sendEmail = vi.fn();
const server = await setUpTestServer({ logger, mailer: { sendEmail } });
const databaseName = new URL(server.databaseUrl).pathname.slice(1);

function dropConnections() {
  return runMaintenanceStatement(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${databaseName}' and backend_type = 'client backend'`,
  );
}

function setConnectionsAllowed(isAllowed: boolean) {
  return runMaintenanceStatement(`alter database ${databaseName} allow_connections ${isAllowed}`);
}

function waitUntilHealthy() {
  return vi.waitFor(() => server.call(getHealthEndpoint, {}), WAIT_TIMEOUT_MS);
}

/** Drops the connection of a save that has inserted its log and waits to update the challenge. */
async function interruptSave(member, clientId: string) {
  const lockPool = createPool(server.databaseUrl, logger);
  const lockHolder = await lockPool.connect();
  await lockHolder.query('begin; lock table challenge_counters in exclusive mode');

  const failure = member.saveLog({ clientId }).catch((error) => error);
  await vi.waitFor(async () => {
    const { rowCount } = await lockHolder.query(
      `select pg_terminate_backend(pid) from pg_locks
       where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`,
    );
    expect(rowCount).toBe(1);
  }, WAIT_TIMEOUT_MS);
  const error = await failure;

  lockHolder.release();
  await lockPool.end();
  return error;
}

test('saves a log after every idle connection is dropped', async () => {
  const member = await server.createMember();

  await dropConnections();
  await waitUntilHealthy();

  await expect(member.saveLog()).resolves.toMatchObject({ userId: member.userId });
});

describe('when the connection is dropped in the middle of a save', () => {
  test('the response is an error that the phone retries', async () => {
    const member = await (await createTestChallenge(server)).createParticipant();

    expect(await interruptSave(member, randomUUID())).toSatisfy(isTransientError);
  });

  test('no part of the save remains', async () => {
    const member = await (await createTestChallenge(server)).createParticipant();

    await interruptSave(member, randomUUID());

    expect(await listLogs(member)).toEqual([]);
  });

  test('the log counts once after more interruptions than the pool has connections', async () => {
    const challenge = await createTestChallenge(server);
    const member = await challenge.createParticipant();
    const clientId = randomUUID();
    const interruptionCount = server.services.pool.options.max + 1;
    await Array.fromAsync({ length: interruptionCount }, () => interruptSave(member, clientId));

    await member.saveLog({ clientId });

    expect(await challenge.getProgress()).toMatchObject({ progressTotal: 1 });
  });
});

describe('the job runner', () => {
  let jobRunner;

  beforeEach(async () => {
    jobRunner = await startJobRunner(server.services);
  });

  afterEach(() => jobRunner.stop());

  async function enqueueReportEmail(reason: string) {
    const { viewer, logId } = await createTeammatePost(server);
    await reportContent(viewer, 'post', logId, reason);
  }

  function waitForEmailAttempts(reason: string, expectedCount: number) {
    return vi.waitFor(() => {
      const attempts = sendEmail.mock.calls.filter(([{ text }]) => text.includes(reason));
      expect(attempts).toHaveLength(expectedCount);
    }, WAIT_TIMEOUT_MS);
  }

  /** The job fails while the database refuses connections, so the runner cannot record that. */
  async function failJobDuringOutage(reason: string) {
    const delivery = Promise.withResolvers();
    sendEmail.mockReturnValueOnce(delivery.promise);
    await enqueueReportEmail(reason);
    await waitForEmailAttempts(reason, 1);

    await setConnectionsAllowed(false);
    await dropConnections();
    logLines.length = 0;
    delivery.reject(new Error('injected fault'));
    await vi
      .waitFor(() => expect(logLines.join()).toContain('job runner stopped'), WAIT_TIMEOUT_MS)
      .finally(() => setConnectionsAllowed(true));
    await waitUntilHealthy();
  }

  test('runs a new job after its connections are dropped', async () => {
    await dropConnections();
    await waitUntilHealthy();

    await enqueueReportEmail('After the drop');

    await waitForEmailAttempts('After the drop', 1);
  });

  test('repeats a job that failed while the database was down', async () => {
    await failJobDuringOutage('During the outage');

    await waitForEmailAttempts('During the outage', 2);
  });
});
