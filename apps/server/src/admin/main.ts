import { createDatabase } from '../database/database.ts';
import { parseDatabaseUrl } from '../environment.ts';
import { exitWithError } from '../exitWithError.ts';
import { createLogger } from '../logger.ts';
import { openDatabase } from '../openDatabase.ts';
import { parseCommandLine, USAGE_TEXT } from './commandLine.ts';

async function runCommandLine(commandLine: string[]): Promise<string> {
  if (commandLine.length === 0 || commandLine.includes('--help')) {
    return USAGE_TEXT;
  }
  const runCommand = parseCommandLine(commandLine);
  const pool = await openDatabase(parseDatabaseUrl(process.env), createLogger('silent'));
  try {
    return await runCommand({ database: createDatabase(pool), nowMs: Date.now() });
  } finally {
    await pool.end();
  }
}

const output = await runCommandLine(process.argv.slice(2)).catch(exitWithError);
process.stdout.write(`${output}\n`);
