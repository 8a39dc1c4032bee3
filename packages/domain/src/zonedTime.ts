import { z } from 'zod';
import { DAY_MS } from './duration.ts';
import {
  formatLocalDate,
  isInSupportedYears,
  UNSUPPORTED_YEAR_MESSAGE,
  type LocalDate,
} from './localDate.ts';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export type LocalDateTime = { date: LocalDate; time: LocalTime };

/** An instant as an ISO 8601 string. */
export type Timestamp = string;

const formatterByTimezone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError when `timezone` is unknown. The dayjs timezone plugin fails on Hermes. */
function getFormatter(timezone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so a lower-case key bounds the size of the cache.
  const cacheKey = timezone.toLowerCase();
  let formatter = formatterByTimezone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formatterByTimezone.set(cacheKey, formatter);
  }
  return formatter;
}

export function isKnownTimezone(timezone: string): boolean {
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z
  .string()
  .max(64)
  // Intl also accepts offsets such as `+01:00`, which PostgreSQL reads with the opposite sign.
  .regex(/^[A-Za-z][\w+/-]*$/, { error: 'Expected an IANA time zone name', abort: true })
  .refine(isKnownTimezone, 'Unknown IANA time zone');

/** A stored timestamp is returned in UTC, where its year can differ. */
function isSupportedTimestamp(timestamp: Timestamp): boolean {
  const utcYear = new Date(timestamp).getUTCFullYear();
  return isInSupportedYears(timestamp) && isInSupportedYears(String(utcYear));
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  // No time zone has a larger offset, and PostgreSQL rejects 16 hours or more.
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Expected a UTC offset below 15 hours')
  .refine(isSupportedTimestamp, UNSUPPORTED_YEAR_MESSAGE);

export function toTimestamp(instantMs: number): Timestamp {
  return new Date(instantMs).toISOString();
}

export function getLocalDateTime(instantMs: number, timezone: string): LocalDateTime {
  const text = getFormatter(timezone).format(instantMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  if (!month || !day || !year || !hour || !minute) {
    throw new Error(`Intl.DateTimeFormat returned "${text}" for timezone ${timezone}`);
  }
  // Some engines print the hour after midnight as 24 when `hour12` is false.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function getLocalDate(instantMs: number, timezone: string): LocalDate {
  return getLocalDateTime(instantMs, timezone).date;
}

/** Returns "18:30" or "6:30 PM". */
export function formatLocalTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : formatLocalDate(`1970-01-01T${time}`, 'h:mm A');
}

function parseAsUtcMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(instantMs: number, timezone: string): number {
  return parseAsUtcMs(getLocalDateTime(instantMs, timezone)) - instantMs;
}

/**
 * Returns the instant at which clocks in `timezone` show `localDateTime`. A time that a daylight
 * saving transition skips moves forward, and a repeated time resolves to its first occurrence.
 */
export function getInstantMs(localDateTime: LocalDateTime, timezone: string): number {
  const wallClockMs = parseAsUtcMs(localDateTime);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timezone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timezone);
  const matchingOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return wallClockMs - (matchingOffsetMs ?? earlierOffsetMs);
}
