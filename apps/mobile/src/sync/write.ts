import type { z } from 'zod';
import type { Account } from '../account/account.ts';

/** A kind of change that the write queue can store and send. */
export type Write<Input = unknown> = {
  /** Stored with each entry, so it must never change. */
  kind: string;
  inputSchema: z.ZodType<Input>;
  /** Names the change in the member's words. */
  describe(input: Input): string;
  /** Sends an idempotent request and stores its result. The queue removes the entry afterwards. */
  send(account: Account, input: Input): Promise<void>;
};

export function defineWrite<Input>(write: Write<Input>): Write<Input> {
  return write;
}
