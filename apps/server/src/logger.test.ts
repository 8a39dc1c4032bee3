import { expect, test } from 'vitest';
import { createLogger } from './logger.ts';

function logError(error: Error) {
  const lines: string[] = [];
  createLogger('error', { write: (line) => lines.push(line) }).error(error);
  return lines.join('');
}

test('replaces the email addresses in an error and in its cause', () => {
  const cause = new Error('550 <sam@example.com> unknown');

  const line = logError(new Error('cannot send to sam@example.com', { cause }));

  expect(line).toContain('550 <[email]> unknown');
  expect(line).not.toContain('sam@example.com');
});

test('omits the properties in which client libraries keep the request', () => {
  const error = Object.assign(new Error('request failed'), {
    config: { headers: { authorization: 'Bearer secret-token' } },
  });

  expect(JSON.parse(logError(error)).err).toEqual({ type: 'Error', stack: expect.any(String) });
});
