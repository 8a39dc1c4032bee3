// The server for tests that run in another process: the phone's Jest tests and Playwright.
import { fastify } from 'fastify';
import { createDevDependencies } from '../../dev/createDevDependencies.ts';
import { createFakePushService } from '../../dev/fakes/fakePushService.ts';
import { startInbox } from '../../dev/inbox.ts';
import { createSmtpMailer } from '../../src/mail/smtpMailer.ts';
import { startServer } from '../../src/startServer.ts';
import { findFreePort } from '../findFreePort.ts';
import { createPrivilegedSteps } from '../privilegedSteps.ts';
import { TEST_START_TIME } from '../testClock.ts';
import { createPreparedDatabase } from '../testDatabase.ts';

// Tests share this process, so its clock runs at normal speed from a fixed start.
const clockOffsetMs = Date.parse(TEST_START_TIME) - Date.now();
const database = await createPreparedDatabase();
const inbox = await startInbox({ smtpPort: await findFreePort(), webPort: await findFreePort() });
const pushService = createFakePushService();
const dependencies = createDevDependencies(database.url, {
  clock: { getNowMs: () => Date.now() + clockOffsetMs },
  studioDirectory: process.env.STUDIO_DIRECTORY ?? null,
  pushSenders: pushService.senders,
  mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: 'no-reply@example.com' }),
});
const server = await startServer(dependencies, { host: '127.0.0.1', port: 0 }, [
  pushService.deliveryPlugin,
]);

const steps = createPrivilegedSteps(server.services);
const stepServer = fastify().post('/:stepName', async ({ params, body }) => ({
  result: await steps[params.stepName](...body),
}));
const stepUrl = await stepServer.listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await server.stop();
  await inbox.stop();
  await database.drop();
  process.exit();
});
process.send({
  url: server.url,
  inboxUrl: inbox.webUrl,
  stepUrl,
  stepNames: Object.keys(steps),
  clockOffsetMs,
});
