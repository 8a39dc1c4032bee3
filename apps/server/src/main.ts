import { existsSync } from 'node:fs';
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { parseEnvironment } from './environment.ts';
import { exitWithError } from './exitWithError.ts';
import { createPushSenders } from './features/push/createPushSenders.ts';
import { createStoreVerifiers } from './features/subscriptions/createStoreVerifiers.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { openDatabase } from './openDatabase.ts';
import { startServer } from './startServer.ts';

const STUDIO_DIRECTORY = path.join(import.meta.dirname, '../../studio/dist');

/** Shorter than the 30 seconds after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  // Before the migrations, so that an invalid credential leaves the database unchanged.
  const storeVerifiers = await createStoreVerifiers(process.env);
  const pushSenders = await createPushSenders(process.env, logger);

  const server = await startServer(
    {
      pool: await openDatabase(environment.DATABASE_URL, logger),
      logger,
      clock: { getNowMs: Date.now },
      tokenSecret: environment.TOKEN_SECRET,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
      operatorEmail: environment.OPERATOR_EMAIL ?? null,
      storeVerifiers,
      pushSenders,
      studioDirectory: STUDIO_DIRECTORY,
    },
    { host: environment.HOST, port: environment.PORT },
  );
  closeWithGrace({ logger, delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) {
      logger.fatal({ err }, 'uncaught error');
    }
    logger.info({ signal }, 'server stopping');
    await server.stop();
  });

  if (!existsSync(STUDIO_DIRECTORY)) {
    logger.warn('the studio is not built: run "npm run build"');
  }
  logger.info({ url: server.url, stores: Object.keys(storeVerifiers) }, 'server ready');
}

await runServer().catch(exitWithError);
