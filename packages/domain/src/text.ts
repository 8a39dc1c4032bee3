import { z } from 'zod';

// With the `u` flag a surrogate pair is one code point, so this matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL rejects U+0000, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Returns a schema for trimmed, possibly empty text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(isStorableText, 'Remove the characters that can’t be displayed.')
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`)
    .meta({ maxLength });
}

export const searchTextSchema = createTextSchema(100);

/** Returns text such as "1 round" or "2,000 members". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : `${noun}s`}`;
}
