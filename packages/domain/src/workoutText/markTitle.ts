import type { Movement } from '../movement.ts';
import { hasQuantity } from '../workout.ts';
import { isExerciseName } from './exerciseWords.ts';
import { findMovement, resemblesMovement, type MovementIndex } from './movementIndex.ts';
import type { Entry } from './readEntry.ts';
import { createReading, hasContent, type LineReading } from './readLine.ts';
import { scanDetails } from './scanDetails.ts';
import { getLineSpan, getSpanText, type Span } from './sourceLines.ts';
import { createFix } from './textErrors.ts';
import { tokenizeSpan } from './tokenize.ts';

const MAX_PROSE_TITLE_WORD_COUNT = 5;
const DIGIT_PATTERN = /\d/;
const SINGLE_WORD_PATTERN = /^[a-z]+$/i;
const TITLE_WORD_PATTERN = /day\b|\b(?:week|session|workout|wod)\b/i;
/** A Markdown heading or an opening quotation mark. */
const TITLE_MARKUP_PATTERN = /^\s*[#"“]/;
const QUANTITY_MARKERS: (string | null)[] = ['@', 'x'];

/** True for "20 m sled push" and "10 zerchers", false for "Filthy 50" and "8/1/2027". */
function hasMovementDetails({ span, name }: Entry): boolean {
  const nameStart = name[0]?.start ?? span.start;
  return scanDetails(tokenizeSpan(span)).details.some(
    (detail) =>
      detail.value.kind === 'measurement' &&
      (detail.value.unit !== null ||
        QUANTITY_MARKERS.includes(detail.value.marker) ||
        detail.span.start < nameStart),
  );
}

/** True when `entry` has the form of the movement on the next line, so it may belong to that list. */
function matchesNextEntry(entry: Entry, nextReading: LineReading | undefined): boolean {
  const nextBlock = nextReading?.entries[0]?.block;
  if (!nextBlock || nextReading.heading !== null || nextReading.settings.length > 0) {
    return false;
  }
  const text = getSpanText(entry.span);
  return !TITLE_WORD_PATTERN.test(text) && DIGIT_PATTERN.test(text) === hasQuantity(nextBlock);
}

function isMarkedAsTitle({ span }: Entry): boolean {
  return TITLE_MARKUP_PATTERN.test(span.line.text) || TITLE_WORD_PATTERN.test(span.line.text);
}

function findNextReading(laterReadings: readonly LineReading[]): LineReading | undefined {
  return laterReadings.find((reading) => reading.heading !== null || hasContent(reading));
}

function hasFormat(reading: LineReading | undefined): boolean {
  return reading?.settings.some(({ value }) => value.format) ?? false;
}

function canBeTitle(
  index: MovementIndex,
  entries: readonly Entry[],
  laterReadings: readonly LineReading[],
): boolean {
  const nextReading = findNextReading(laterReadings);
  const laterMovements = new Set(
    laterReadings.flatMap((reading) => reading.entries).map((entry) => entry.movement),
  );
  const isAboveSettings = nextReading !== undefined && nextReading.settings.length > 0;
  // "Deadlift" can head a workout of deadlifts, and "Morning Run" one with a run.
  const isSubject = (movement: Movement | null): boolean =>
    movement !== null && isAboveSettings && laterMovements.has(movement);
  const isTitlePart = (entry: Entry): boolean => {
    if (hasMovementDetails(entry) || matchesNextEntry(entry, nextReading)) {
      return false;
    }
    if (entry.movement) {
      return isSubject(entry.movement);
    }
    const { name } = entry;
    // "Hill Sprints" can head a complete workout, but "Brupees" is a misspelled movement.
    if (isAboveSettings && nextReading.line !== entry.span.line && laterMovements.size > 0) {
      return !resemblesMovement(index, name, 1);
    }
    const readsAsTitle =
      !isExerciseName(name) ||
      isMarkedAsTitle(entry) ||
      isSubject(findMovement(index, name.slice(-1)));
    return readsAsTitle && !resemblesMovement(index, name);
  };
  return entries.length > 0 && entries.every(isTitlePart);
}

function isShortPhrase(span: Span): boolean {
  return tokenizeSpan(span).length <= MAX_PROSE_TITLE_WORD_COUNT && !/[.:]/.test(span.line.text);
}

function addTitleFix(reading: LineReading): LineReading {
  const { start } = reading.line.content;
  const titleFix = createFix({ start, end: start }, 'Title: ', 'Use as the title');
  const entries = reading.entries.map((entry) => ({
    ...entry,
    errors: entry.errors.map((error) =>
      entry.movement ? error : { ...error, fixes: [...error.fixes, titleFix] },
    ),
  }));
  return { ...reading, entries };
}

function readTitleLine(
  index: MovementIndex,
  reading: LineReading,
  laterReadings: readonly LineReading[],
): LineReading {
  const { line, heading, settings, entries } = reading;
  const lineSpan = getLineSpan(line);
  const [firstEntry] = entries;
  if (!firstEntry) {
    // "Chipper" names a format, and above "For time" it is also the title.
    if (
      settings.length > 0 &&
      SINGLE_WORD_PATTERN.test(getSpanText(lineSpan)) &&
      hasFormat(findNextReading(laterReadings))
    ) {
      return { ...reading, title: lineSpan };
    }
    return settings.length === 0 && heading === null && isShortPhrase(lineSpan)
      ? createReading(line, { title: lineSpan })
      : reading;
  }

  const hasNumericSetting = settings.some(({ span }) => DIGIT_PATTERN.test(getSpanText(span)));
  const settingsStart = settings[0]?.span.start ?? 0;
  const followingReadings =
    firstEntry.span.start < settingsStart
      ? [createReading(line, { settings }), ...laterReadings]
      : laterReadings;
  if (!hasNumericSetting && canBeTitle(index, entries, followingReadings)) {
    // The format in "Tabata Tuesday" counts only when no other line states one.
    const hasLaterFormat = laterReadings.some(hasFormat);
    const title = heading === null ? lineSpan : { ...lineSpan, start: firstEntry.span.start };
    return createReading(line, { title, settings: hasLaterFormat ? [] : settings });
  }

  // The title ends at the setting in "Cindy AMRAP 20", and earlier in "Karen: 150 WB for time".
  const colonIndex = line.text.indexOf(':', firstEntry.span.start - line.start);
  const titleEnd = Math.min(settingsStart, colonIndex === -1 ? Infinity : line.start + colonIndex);
  const leadingEntries = entries.filter(({ span }) => span.end <= titleEnd);
  if (canBeTitle(index, leadingEntries, followingReadings)) {
    const title = { ...firstEntry.span, end: titleEnd };
    return { ...reading, title, entries: entries.slice(leadingEntries.length) };
  }
  return addTitleFix(reading);
}

/** Reads the first line with content as the title, unless it could be a movement. */
export function markTitle(
  index: MovementIndex,
  readings: readonly LineReading[],
): readonly LineReading[] {
  const firstIndex = readings.findIndex(
    (reading) => hasContent(reading) || (reading.heading ?? 'main') !== 'main',
  );
  const firstReading = readings[firstIndex];
  if (
    !firstReading ||
    (firstReading.heading ?? 'main') !== 'main' ||
    readings.some(({ title }) => title)
  ) {
    return readings;
  }
  const titleReading = readTitleLine(index, firstReading, readings.slice(firstIndex + 1));
  return readings.map((reading) => (reading === firstReading ? titleReading : reading));
}
