export const NUMBER = String.raw`(?:\d{1,6}(?:[.,]\d{1,3})?|\.\d{1,3})`;
export const CLOCK = String.raw`\d{0,3}:[0-5]\d`;
export const SECOND_UNIT = '(?:seconds?|secs?|s)';
export const MINUTE_UNIT = '(?:minutes?|mins?)';

const THOUSANDS_COMMA_PATTERN = /(?<=^[1-9]\d{0,2}),(?=\d{3}$)/;

/**
 * Parses a `NUMBER`, or a `CLOCK` as seconds. "1,500" is 1500: as a load, a time or a number of
 * kilometers that is out of range, so a decimal comma with three digits is reported, not misread.
 */
export function parseNumber(text: string): number {
  if (text.includes(':')) {
    const [minutes, seconds] = text.split(':');
    return Number(minutes) * 60 + Number(seconds);
  }
  return Number(text.replace(THOUSANDS_COMMA_PATTERN, '').replace(',', '.'));
}
