import { expect, test } from 'vitest';
import { numberTextSchema } from './numberText.ts';

test.each([
  ['22,5', 22.5],
  ['0,5', 0.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  [' 30 ', 30],
  ['30.', 30],
  ['  ', null],
])('reads %j as %j', (text, expected) => {
  expect(numberTextSchema.parse(text)).toBe(expected);
});

test.each(['ten', '1e3', '0x10', '1.2.3'])('rejects %j', (text) => {
  expect(numberTextSchema.safeParse(text).success).toBe(false);
});

test('names the cause when a comma is ambiguous', () => {
  expect(() => numberTextSchema.parse('1,500')).toThrow('thousands or decimals');
});
