import { z } from 'zod';
import { parseVariables } from './parseVariables.ts';

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  TOKEN_SECRET: z.string('Required').min(32, 'Expected at least 32 characters'),
  MAIL_FROM: z.string().default('Coached Workout Community <no-reply@localhost>'),
  OPERATOR_EMAIL: z.email().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseVariables(environmentSchema.pick({ DATABASE_URL: true }), variables).DATABASE_URL;
}
