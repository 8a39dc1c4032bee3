import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createUserFactory } from '@coached/server/test/testUsers';
import { server } from './server.ts';

/** Starts a process that shares only the database with `server`. Its users send it their requests. */
export async function startSecondServer() {
  const child = fork(require.resolve('@coached/server/test/remote/secondServerProcess'), {
    env: process.env,
  });
  const [{ url }] = await once(child, 'message');
  return {
    ...createUserFactory({ baseUrl: url, fetch }, server),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
