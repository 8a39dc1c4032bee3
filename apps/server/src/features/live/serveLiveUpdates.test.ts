import { HEARTBEAT_INTERVAL_MS } from '@coached/api/live/messages';
import { afterEach, expect, test, vi } from 'vitest';
import { connectAs, openTestSocket } from '../../../test/liveFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createLogger } from '../../logger.ts';

const logLines: string[] = [];
const server = await setUpTestServer({
  logger: createLogger('debug', { write: (line) => void logLines.push(line) }),
});

afterEach(() => vi.useRealTimers());

function dropListenerConnection() {
  return server.runSql(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'live_events'`,
  );
}

test.each([
  ['an invalid token', '{"type":"authenticate","accessToken":"invalid"}', 4401],
  ['another type', '{"type":"subscribe"}', 4400],
  ['malformed JSON', '{', 4400],
  ['more than 1,024 bytes', 'x'.repeat(1025), 1009],
])('closes a socket whose first message has %s', async (_description, text, expectedCode) => {
  const socket = await openTestSocket(server);

  socket.sendText(text);

  expect(await socket.waitForCloseCode()).toBe(expectedCode);
});

test('closes a socket that has not authenticated after 10 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const socket = await openTestSocket(server);

  vi.advanceTimersByTime(10_000);

  expect(await socket.waitForCloseCode()).toBe(4400);
});

test('keeps the token out of the log', async () => {
  const user = await server.createUser();

  await connectAs(server, user);

  expect(logLines.join('')).toContain('/v1/live');
  expect(logLines.join('')).not.toContain(user.accessToken);
});

test('sends heartbeats', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const socket = await connectAs(server, await server.createUser());

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await socket.takeMessagesUntil({ type: 'heartbeat' })).toEqual([{ type: 'heartbeat' }]);
});

test('terminates a socket that has not answered a ping by the next one', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const socket = await connectAs(server, await server.createUser());

  // Both intervals pass synchronously, so no pong can arrive between them.
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(await socket.waitForCloseCode()).toBe(1006);
});

test('resyncs and resumes after its database connection drops', async () => {
  const coach = await server.createCoach();
  const member = await server.createMember({ coachId: coach.coachId });
  const socket = await connectAs(server, coach);

  await dropListenerConnection();
  await socket.takeMessagesUntil({ type: 'resync' });
  await member.saveLog();

  expect(await socket.takeMessagesUntil({ type: 'new_posts' })).toEqual([
    { type: 'new_posts', postCount: 1 },
  ]);
});

test('closes the socket of a user who was deleted while the database connection was down', async () => {
  const user = await server.createUser();
  const socket = await connectAs(server, user);

  await dropListenerConnection();
  await server.runSql('delete from users where id = $1', [user.userId]);

  expect(await socket.waitForCloseCode()).toBe(4401);
});
