import { z } from 'zod';

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export function parseVariables<Settings>(
  schema: z.ZodType<Settings>,
  variables: NodeJS.ProcessEnv,
): Settings {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
