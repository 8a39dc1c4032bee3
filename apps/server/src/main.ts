import closeWithGrace from 'close-with-grace';
import { createPool } from './database/database.ts';
import { parseEnvironment } from './environment.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { startServer } from './startServer.ts';

const environment = parseEnvironment(process.env);
const logger = createLogger(environment.LOG_LEVEL);
const pool = createPool(environment.DATABASE_URL, logger);

await prepareDatabase(pool);
const server = await startServer(
  {
    pool,
    logger,
    clock: { getNowMs: Date.now },
    tokenSecret: environment.TOKEN_SECRET,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
    storeVerifiers: {},
  },
  { host: environment.HOST, port: environment.PORT },
);

closeWithGrace({ logger }, async ({ err }) => {
  if (err) {
    logger.fatal({ err }, 'uncaught error');
  }
  await server.stop();
});
