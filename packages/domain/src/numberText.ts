import { z } from 'zod';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Parses the text of a number field. It accepts a decimal point or a decimal comma, returns null
 * for blank text, and rejects "1,500", in which the comma has two possible meanings.
 */
export const numberTextSchema = z
  .string()
  .trim()
  .max(20, { error: 'Enter a shorter number.', abort: true })
  .refine((text) => text === '' || DECIMAL_PATTERN.test(text), 'Enter a number, using digits only.')
  .refine(
    (text) => !THOUSANDS_PATTERN.test(text),
    'That comma could mean thousands or decimals. Remove it, or use a point.',
  )
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));

/** Returns the text that a number field shows for `value`. */
export function toNumberText(value: number | null): string {
  return value === null ? '' : String(value);
}

export type DurationText = { minutes: string; seconds: string };

/** Parses the two parts of a duration field to seconds, or to null when both are blank. */
export const durationTextSchema = z
  .object({ minutes: z.string(), seconds: z.string() })
  .transform(({ minutes, seconds }, context) => {
    const parts = z.tuple([numberTextSchema, numberTextSchema]).safeParse([minutes, seconds]);
    if (!parts.success || parts.data.some((part) => part !== null && part < 0)) {
      context.addIssue('Enter the minutes and seconds, using digits only.');
      return null;
    }
    const [minuteCount, secondCount] = parts.data;
    return minuteCount === null && secondCount === null
      ? null
      : Math.round((minuteCount ?? 0) * 60 + (secondCount ?? 0));
  });

export function toDurationText(durationSec: number | null): DurationText {
  return durationSec === null
    ? { minutes: '', seconds: '' }
    : {
        minutes: String(Math.floor(durationSec / 60)),
        seconds: String(durationSec % 60).padStart(2, '0'),
      };
}
