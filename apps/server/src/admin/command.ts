import type { z } from 'zod';
import type { Database } from '../database/database.ts';

/** `database` bypasses row-level security. */
export type CommandContext = { database: Database; nowMs: number };

export type Command<Schema extends z.ZodObject = z.ZodObject> = {
  name: string;
  /** The options as the usage text shows them. */
  synopsis: string;
  summary: string;
  /** Each field is an option of the form `--field value`. */
  optionsSchema: Schema;
  /** Returns the text to print. Users' text in it must pass through `quoteText`. */
  run(context: CommandContext, options: z.output<Schema>): Promise<string>;
};

export function defineCommand<Schema extends z.ZodObject>(command: Command<Schema>): Command {
  return command;
}
