import { expect, test } from 'vitest';
import { createTextSchema } from './text.ts';

test('counts code points after trimming', () => {
  expect(createTextSchema(2).parse(' 💪💪 ')).toBe('💪💪');
});

test.each([
  ['one code point too many', '💪💪💪'],
  ['U+0000', '\0'],
  ['a lone surrogate', '\uD83D'],
])('rejects %s', (_description, text) => {
  expect(createTextSchema(2).safeParse(text).success).toBe(false);
});
