import { fork } from 'node:child_process';
import { once } from 'node:events';

async function forkServer() {
  const child = fork(require.resolve('@coached/server/test/remote/secondServerProcess'), {
    env: process.env,
  });
  const exit = once(child, 'exit');
  const [{ url }] = await once(child, 'message');
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Starts a server process on the database of the shared test server. */
export async function startKillableServer() {
  let serverProcess = await forkServer();
  return {
    getUrl: () => serverProcess.url,
    kill: () => serverProcess.kill(),
    async killAndRestart() {
      await serverProcess.kill();
      serverProcess = await forkServer();
    },
  };
}
