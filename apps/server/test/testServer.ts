import type { Endpoint, EndpointInput } from '@coached/api/endpoint';
import { sendRequest } from '@coached/api/sendRequest';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDevDependencies } from '../dev/createDevDependencies.ts';
import { createFakePushService } from '../dev/fakes/fakePushService.ts';
import { createServer } from '../src/createServer.ts';
import { runAsUser } from '../src/database/runAsUser.ts';
import { buildRunnerOptions } from '../src/jobs/jobRunner.ts';
import type { Email } from '../src/mail/mailer.ts';
import type { ServerDependencies } from '../src/services.ts';
import { createPrivilegedSteps } from './privilegedSteps.ts';
import { createTestClock, TEST_START_TIME } from './testClock.ts';
import { createTestDatabase } from './testDatabase.ts';
import { createUserFactory } from './testUsers.ts';

/** Starts a server on loopback. Queued jobs run only when the test calls `runQueuedJobs`. */
export async function startTestServer(
  databaseUrl: string,
  overrides: Partial<ServerDependencies> = {},
) {
  const clock = createTestClock();
  const sentEmails: Email[] = [];
  const mailer = { sendEmail: async (email: Email) => void sentEmails.push(email) };
  const pushService = createFakePushService();
  const server = await createServer(
    createDevDependencies(databaseUrl, {
      clock,
      mailer,
      pushSenders: pushService.senders,
      ...overrides,
    }),
  );
  const { services } = server;
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  const connection = { baseUrl: url, fetch };
  const steps = createPrivilegedSteps(services);

  return {
    ...server,
    ...steps,
    ...createUserFactory(connection, steps),
    url,
    clock,
    sentEmails,
    takePushMessages: pushService.takeMessages,
    database: services.database,
    /** Sends a request without an access token. */
    call: <T extends Endpoint>(endpoint: T, input: EndpointInput<T>) =>
      sendRequest(connection, endpoint, input),
    runQueuedJobs: () => runOnce(buildRunnerOptions(services)),
    /** Runs `callback` with the transaction that a request of `user` would get. */
    async runAs(user: { accessToken: string }, callback) {
      const nowMs = clock.getNowMs();
      const claims = services.accessTokens.verifyToken(user.accessToken, nowMs);
      return runAsUser(services.database, { ...claims, nowMs }, callback);
    },
    async stop() {
      await server.http.close();
      await services.pool.end();
    },
  };
}

/** Gives a test file its own database and server. The clock is reset before each test. */
export async function setUpTestServer(overrides: Partial<ServerDependencies> = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const server = await startTestServer(database.url, overrides);
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return { ...server, databaseUrl: database.url };
}
