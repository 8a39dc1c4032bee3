import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from '../src/mail/smtpMailer.ts';
import { prepareDatabase } from '../src/prepareDatabase.ts';
import { createServices } from '../src/services.ts';
import { startServer } from '../src/startServer.ts';
import { createDevDependencies } from './createDevDependencies.ts';
import { loadDemoData } from './demo/loadDemoData.ts';
import { createFakePushService } from './fakes/fakePushService.ts';
import { startInbox } from './inbox.ts';
import { DEV_HOST, DEV_PORTS } from './ports.ts';
import { getDatabaseUrl } from './postgres.ts';

const inbox = await startInbox({ smtpPort: DEV_PORTS.smtp, webPort: DEV_PORTS.inbox });
const pushService = createFakePushService();
const dependencies = createDevDependencies(getDatabaseUrl(), {
  clock: { getNowMs: Date.now },
  pushSenders: pushService.senders,
  mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: 'no-reply@example.com' }),
});
await prepareDatabase(dependencies.pool);
await loadDemoData(createServices(dependencies));
const server = await startServer(dependencies, { host: DEV_HOST, port: DEV_PORTS.api }, [
  pushService.deliveryPlugin,
]);

closeWithGrace(async ({ err }) => {
  if (err) {
    console.error(err);
  }
  await server.stop();
  await inbox.stop();
});
