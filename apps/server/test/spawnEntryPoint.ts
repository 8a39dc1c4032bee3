import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs `src/<fileName>` in a child process whose only environment variables are `variables`. */
export function spawnEntryPoint(fileName: string, variables: object, commandLine: string[] = []) {
  const filePath = path.join(import.meta.dirname, '../src', fileName);
  const child = spawn(process.execPath, [filePath, ...commandLine], { env: variables });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  return {
    output,
    waitForExit: () => exit,
    /** Sends SIGTERM and waits for the exit. */
    stop() {
      child.kill();
      return exit;
    },
  };
}
