import { parseArgs } from 'node:util';
import type { Command, CommandContext } from './command.ts';
import { reportCommands } from './reportCommands.ts';
import { userCommands } from './userCommands.ts';

const COMMANDS = [...userCommands, ...reportCommands];

export const USAGE_TEXT = [
  'Usage: npm run admin -- <command> [options]',
  ...COMMANDS.map(({ name, synopsis, summary }) => `  ${name} ${synopsis}\n    ${summary}`),
  'Every command uses the database at DATABASE_URL.',
].join('\n\n');

function createUsageError({ name, synopsis }: Command, problems: string[]): Error {
  return new Error([...problems, `Usage: npm run admin -- ${name} ${synopsis}`].join('\n'));
}

function readOptions(command: Command, optionArguments: string[]): unknown {
  const optionNames = Object.keys(command.optionsSchema.shape);
  try {
    return parseArgs({
      args: optionArguments,
      options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }])),
    }).values;
  } catch (error) {
    throw error instanceof Error ? createUsageError(command, [error.message]) : error;
  }
}

/** Validates `commandLine`, and returns the function that runs its command. */
export function parseCommandLine(
  commandLine: string[],
): (context: CommandContext) => Promise<string> {
  const [commandName = '', ...optionArguments] = commandLine;
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new Error(`Unknown command '${commandName}'\n${USAGE_TEXT}`);
  }
  const options = command.optionsSchema.safeParse(readOptions(command, optionArguments), {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (!options.success) {
    const problems = options.error.issues.map(
      ({ path, message }) => `--${path.join()}: ${message}`,
    );
    throw createUsageError(command, problems);
  }
  return (context) => command.run(context, options.data);
}
