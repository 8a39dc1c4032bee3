import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { requestCodeEndpoint, signInEndpoint } from '@coached/api/endpoints/auth';
import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import { sendRequest } from '@coached/api/sendRequest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../dev/inbox.ts';
import { getDatabaseUrl, runMaintenanceStatement } from '../dev/postgres.ts';
import { findFreePort } from '../test/findFreePort.ts';
import { readSignInCode } from '../test/readSignInCode.ts';
import { spawnEntryPoint } from '../test/spawnEntryPoint.ts';
import { createPlainOwnerDatabase } from '../test/testDatabase.ts';
import { createPool } from './database/database.ts';
import { createLogger } from './logger.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const WAIT_TIMEOUT_MS = 45_000;

let database;
let inbox;
let server;
let member;

function spawnServer(variables = {}) {
  return spawnEntryPoint('main.ts', {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    TOKEN_SECRET: 'x'.repeat(32),
    PORT: '0',
    ...variables,
  });
}

/** Returns the URL in the "server ready" line of the log. */
function waitUntilReady({ output }) {
  return vi.waitFor(() => {
    expect(output.stdout, output.stderr).toContain('server ready');
    return output.stdout.match(/"url":"([^"]+)"/)[1];
  }, WAIT_TIMEOUT_MS);
}

function callServer(endpoint, input) {
  return sendRequest({ baseUrl: server.url, fetch }, endpoint, input, member?.accessToken);
}

async function signInByEmail(email: string) {
  await callServer(requestCodeEndpoint, { body: { email } });
  const code = await readSignInCode(inbox.webUrl, email);
  return { email, code, ...(await callServer(signInEndpoint, { body: { email, code } })) };
}

beforeAll(async () => {
  await promisify(exec)('npm run build', {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
});

beforeAll(async () => {
  database = await createPlainOwnerDatabase();
  inbox = await startInbox({ smtpPort: await findFreePort(), webPort: await findFreePort() });
  server = spawnServer();
  server.url = await waitUntilReady(server);
  member = await signInByEmail('sam@example.com');
});

afterAll(async () => {
  await server?.stop();
  await inbox?.stop();
  await database?.drop();
});

describe('on an empty database owned by a plain role', () => {
  test('the member who signed in over SMTP is the only account', async () => {
    const pool = createPool(database.url, createLogger('error'));

    const { rows } = await pool.query('select id from users').finally(() => pool.end());

    expect(rows).toEqual([{ id: member.userId }]);
  });

  test('serves the library', async () => {
    expect((await callServer(listWorkoutsEndpoint, { query: {} })).items).toHaveLength(20);
  });

  test('serves the studio’s page and its script', async () => {
    const page = await (await fetch(server.url)).text();

    const response = await fetch(server.url + page.match(/\/assets\/[^"]+\.js/)[0]);

    expect(response.headers.get('content-type')).toContain('javascript');
    expect(await response.text()).not.toBe('');
  });

  test('serves a byte range of a clip', async () => {
    const [{ demoUrl }] = (await callServer(listMovementsEndpoint, {})).items;

    const response = await fetch(server.url + demoUrl, { headers: { range: 'bytes=0-99' } });

    expect(response.status).toBe(206);
    expect(await response.bytes()).toHaveLength(100);
  });

  test.each(['app_store', 'google_play'])('rejects a test purchase from %s', async (store) => {
    const body = { store, purchaseToken: `test:annual:${randomUUID()}` };

    await expect(callServer(submitPurchaseEndpoint, { body })).rejects.toMatchObject({
      code: 'store_not_configured',
    });
  });
});

test('logs requests without the code, the tokens or the addresses of the member', async () => {
  await callServer(listMovementsEndpoint, {});
  const requestText = '"req":{"method":"GET","route":"/v1/movements"}';
  await vi.waitFor(() => expect(server.output.stdout).toContain(requestText), WAIT_TIMEOUT_MS);

  const log = server.output.stdout + server.output.stderr;

  expect(log).not.toMatch(new RegExp(`[^\\d.]${member.code}\\b`));
  expect(log).not.toContain(member.accessToken);
  expect(log).not.toContain(member.refreshToken);
  expect(log).not.toContain(member.email);
});

test('is unhealthy for as long as the database is down', async () => {
  const fetchHealthStatus = async () => (await fetch(`${server.url}/health`)).status;
  await runMaintenanceStatement(`alter database ${database.name} allow_connections false`);
  await runMaintenanceStatement(
    `select pg_terminate_backend(pid, ${WAIT_TIMEOUT_MS}) from pg_stat_activity
     where datname = '${database.name}' and backend_type = 'client backend'`,
  );

  const statusDuringOutage = await fetchHealthStatus();
  await runMaintenanceStatement(`alter database ${database.name} allow_connections true`);

  expect([statusDuringOutage, await fetchHealthStatus()]).toEqual([503, 200]);
});

test('after SIGTERM, finishes the request in flight and exits with code 0', async () => {
  const stoppingServer = spawnServer();
  onTestFinished(stoppingServer.stop);
  const url = await waitUntilReady(stoppingServer);
  const codeRequest = request(url + requestCodeEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(codeRequest, 'continue');

  const exit = stoppingServer.stop();
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), WAIT_TIMEOUT_MS);
  const [response] = await once(codeRequest.end('{"email":"ana@example.com"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exit).toMatchObject({ exitCode: 0 });
});

describe('exits with code 1 and one message', () => {
  test.each([
    ['a short secret', { TOKEN_SECRET: 'secret' }, /^Invalid environment:\n.*\n.*TOKEN_SECRET\n$/],
    [
      'a missing database',
      { DATABASE_URL: getDatabaseUrl('coached_missing') },
      /^Cannot use the database at DATABASE_URL: .*coached_missing.*\n$/,
    ],
  ])('for %s', async (_description, variables, expectedMessage) => {
    expect(await spawnServer(variables).waitForExit()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedMessage),
    });
  });

  test('for a port that is in use', async () => {
    const { host, port } = new URL(server.url);

    expect(await spawnServer({ PORT: port }).waitForExit()).toMatchObject({
      exitCode: 1,
      stderr: `listen EADDRINUSE: address already in use ${host}\n`,
    });
  });
});
