// Another server on the database of serverProcess.ts. It runs no jobs and sends no mail.
import { createDevDependencies } from '../../dev/createDevDependencies.ts';
import { getDatabaseUrl } from '../../dev/postgres.ts';
import { createServer } from '../../src/createServer.ts';
import { connectToTestServer } from './connectToTestServer.ts';

const firstServer = connectToTestServer();
const [{ name }] = await firstServer.runSql('select current_database() as name');
const { http } = await createServer(
  createDevDependencies(getDatabaseUrl(name), {
    clock: { getNowMs: firstServer.getNowMs },
    mailer: { sendEmail: async () => {} },
  }),
);

process.once('disconnect', () => process.exit());
process.send({ url: await http.listen({ host: '127.0.0.1', port: 0 }) });
