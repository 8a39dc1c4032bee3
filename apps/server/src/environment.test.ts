import { expect, test } from 'vitest';
import { parseEnvironment } from './environment.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/coached',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  TOKEN_SECRET: 'x'.repeat(32),
};

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test('rejects a short TOKEN_SECRET', () => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, TOKEN_SECRET: 'secret' })).toThrow(
    'at least 32 characters',
  );
});

test('treats an empty optional variable as unset', () => {
  expect(parseEnvironment({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});
