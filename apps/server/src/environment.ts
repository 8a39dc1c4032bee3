import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  TOKEN_SECRET: z.string('Required').min(32, 'Expected at least 32 characters'),
  MAIL_FROM: z.string().default('Coached Workout Community <no-reply@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
