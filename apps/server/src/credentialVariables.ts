import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

function isPrivateKey(text: string): boolean {
  try {
    createPrivateKey(text);
    return true;
  } catch {
    return false;
  }
}

export const textSchema = z.string('Required').trim();

/** Accepts `\n` for a line break, as in a service account's JSON file. */
export const privateKeySchema = textSchema
  .transform((text) => text.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'Expected a private key in PEM format');

export function hasVariable(variables: NodeJS.ProcessEnv, prefix: string): boolean {
  return Object.entries(variables).some(([name, value]) => name.startsWith(prefix) && value);
}
