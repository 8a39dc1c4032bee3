import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { DEMO_ACCOUNT_LINES } from '@coached/server/dev/demo/demoAccounts';
import { DEV_HOST, DEV_PORTS } from '@coached/server/dev/ports';
import { ensureDatabaseExists } from '@coached/server/dev/postgres';
import { concurrently } from 'concurrently';

const POLL_INTERVAL_MS = 250;

const COMMANDS = [
  { name: 'api', cwd: 'apps/server', command: 'node dev/main.ts' },
  { name: 'studio', cwd: 'apps/studio', command: 'vite --logLevel warn' },
  { name: 'preview', cwd: 'apps/mobile/dev/preview', command: 'vite --logLevel warn' },
  {
    name: 'metro',
    cwd: 'apps/mobile',
    command: `react-native start --host ${DEV_HOST} --no-interactive`,
  },
];

const URL_BY_SERVICE = {
  'Phone preview': `http://127.0.0.1:${DEV_PORTS.preview}`,
  'Coach studio': `http://127.0.0.1:${DEV_PORTS.studio}`,
  'Mail inbox': `http://127.0.0.1:${DEV_PORTS.inbox}`,
  API: `http://127.0.0.1:${DEV_PORTS.api}/openapi.json`,
  Metro: `http://127.0.0.1:${DEV_PORTS.metro}`,
};

async function assertPortIsFree([serviceName, port]: [string, number]): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(`Port ${port} (${serviceName}) is in use. Stop the program that holds it.`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all(Object.values(URL_BY_SERVICE).map(waitUntilReachable));
  const addressLines = Object.entries(URL_BY_SERVICE).map(([name, url]) => name.padEnd(16) + url);
  const lines = [
    '',
    ...addressLines,
    '',
    'Sign in with any email address, and read its code in the mail inbox. Demo accounts:',
    ...DEMO_ACCOUNT_LINES,
    '',
    'Press Ctrl-C to stop.',
  ];
  console.log(lines.join('\n  '));
}

try {
  await ensureDatabaseExists();
  await Promise.all(Object.entries(DEV_PORTS).map(assertPortIsFree));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const { result } = concurrently(COMMANDS, { killOthersOn: ['failure', 'success'] });
void printAddressesWhenReady();
await result.catch(() => {
  process.exitCode = 1;
});
