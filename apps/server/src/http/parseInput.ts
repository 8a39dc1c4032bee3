import type { z } from 'zod';
import { ApiError } from './ApiError.ts';

/** Validates a value that a handler derived from its request. A failure is a 400 that names the field. */
export function parseInput<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `body/${path.join('/')} ${message}`,
    );
    throw new ApiError('invalid_input', messages.join(', '));
  }
  return result.data;
}
