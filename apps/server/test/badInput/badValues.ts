const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES = [undefined, null, true, 1, 'text', [], { key: 'value' }];

const NUMBERS = [0, -1, 0.0004, 1.5, 9999, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 'NaN'];

const DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31'];

const TIMESTAMPS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '2027-01-12T24:00:00Z',
  '2016-12-31T23:59:60Z',
  '2027-01-12T12:00:00+23:59',
  '2027-01-12T12:00:00.999999999999Z',
  // In UTC, these two are outside the supported years.
  '1970-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59-12:00',
];

/** Includes names on which Intl and PostgreSQL can disagree. */
const TIMEZONES = ['Mars/Olympus', '+01:00', 'Factory', 'utc', 'PST', 'US/Pacific', 'SystemV/AST4'];

const TEXTS = [
  '',
  ' \n\t',
  'a\0b',
  'a\uD800b',
  '\u0301',
  // One code point, which normalization expands to 18.
  '\uFDFA'.repeat(40),
  '💪'.repeat(40),
  'x'.repeat(3000),
  "'); drop table users; --",
  '\\%_:*&|!(<->',
  '{"a",NULL}',
  '__proto__',
];

/** Has the fields of every sort key. Each list ignores those of the others. */
const CURSOR_KEY = {
  id: UNKNOWN_ID,
  userId: UNKNOWN_ID,
  createdAt: '2027-01-13T12:00:00Z',
  joinedAt: '2027-01-13T12:00:00Z',
  startsAt: '2027-01-13T12:00:00Z',
  startDate: '2027-01-13',
  searchRank: 0,
  libraryPosition: 0,
};

const CURSORS = [
  null,
  {},
  CURSOR_KEY,
  { ...CURSOR_KEY, id: 'a\0b', userId: 'a\0b' },
  ...[-1, 1.5, 2 ** 31].map((libraryPosition) => ({ ...CURSOR_KEY, libraryPosition })),
  ...TIMESTAMPS.map((timestamp) => ({
    ...CURSOR_KEY,
    createdAt: timestamp,
    joinedAt: timestamp,
    startsAt: timestamp,
    startDate: timestamp.slice(0, 10),
  })),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function listBadStrings(validText: string): unknown[] {
  if (/^[\da-f-]{36}$/.test(validText)) {
    return [UNKNOWN_ID, validText.toUpperCase(), `${validText}\0`, '\uD800'];
  }
  if (/^\d{4}-\d\d-\d\d/.test(validText)) {
    return validText.includes('T') ? TIMESTAMPS : DATES;
  }
  return TEXTS;
}

function listBadValuesOfSameType(fieldName: string, validValue: unknown): unknown[] {
  if (fieldName === 'cursor') {
    return [...CURSORS, ...TEXTS];
  }
  if (fieldName === 'timezone') {
    return [...TIMEZONES, ...TEXTS];
  }
  if (Array.isArray(validValue)) {
    return [[...validValue, ...validValue], Array(1000).fill(validValue[0])];
  }
  if (typeof validValue === 'string') {
    return listBadStrings(validValue);
  }
  return typeof validValue === 'object' ? [{}] : NUMBERS;
}

/** Returns the wrong, impossible and extreme values to send in a field that accepts `validValue`. */
export function listBadValues(fieldName: string, validValue: unknown): unknown[] {
  return [...WRONG_TYPES, ...listBadValuesOfSameType(fieldName, validValue)];
}
