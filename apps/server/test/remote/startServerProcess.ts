import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the server that `connectToTestServer` finds, and returns the function that stops it. */
export async function startServerProcess() {
  const child = fork(new URL('serverProcess.ts', import.meta.url), { execArgv: [] });
  const childExit = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), childExit.then(() => [null])]);
  if (addresses === null) {
    throw new Error(`the test server exited with code ${child.exitCode} during startup`);
  }
  process.env.TEST_SERVER = JSON.stringify(addresses);
  return async function stopServerProcess() {
    child.disconnect();
    await childExit;
  };
}
