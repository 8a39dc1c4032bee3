import type { Movement } from '../movement.ts';
import type { LoadUnit } from '../units.ts';
import { blockSchema, type Block } from '../workout.ts';
import { classifyMeasurements } from './classifyMeasurements.ts';
import {
  findMovement,
  IMPLEMENT_PATTERN,
  listNearestMovements,
  type MovementIndex,
} from './movementIndex.ts';
import { isCueWord } from './prose.ts';
import { isLoadUnit, readLoad } from './readLoad.ts';
import { readQuantity, rejectRepsOrLoad } from './readQuantity.ts';
import { isSignificant, scanDetails, type Detail } from './scanDetails.ts';
import { getNormalizedText, getSpanText, joinSpans, type Span } from './sourceLines.ts';
import { separateRemarks } from './splitSegments.ts';
import {
  createError,
  createErrorWithNoteFix,
  createFix,
  createNoteFix,
  type TextError,
} from './textErrors.ts';
import { isWord, tokenizeSpan, type Token } from './tokenize.ts';

export type ReadContext = { index: MovementIndex; defaultLoadUnit?: LoadUnit };

/** Text in the position of a movement. */
export type Entry = {
  span: Span;
  name: Token[];
  /** Null, like `block`, when `name` is not in the catalog. */
  movement: Movement | null;
  block: Block | null;
  /** The 5 of "5x3 back squat". */
  setCount: number | null;
  errors: TextError[];
};

const RANGE_MESSAGE_BY_FIELD: Partial<Record<PropertyKey, string>> = {
  reps: 'Enter a whole number of reps from 1 to 1,000.',
  seconds: 'Enter a time from 1 second to 60 minutes.',
  distanceMeters: 'Enter a distance from 1 m to 50 km, in whole meters.',
  calorieCount: 'Enter a whole number of calories from 1 to 1,000.',
};

const CALORIE_WORD_PATTERN = /^cal(?:orie)?s?$/;
const LEADING_PUNCTUATION_PATTERN = /^[\p{Pd}:@]\s*/u;

function createNoteDetail(span: Span): Detail {
  return { span, value: { kind: 'note' } };
}

/** "(95/65 lb)" holds details, but the number in "(or 20 singles)" is part of a note. */
function readRemark(remark: readonly Token[]): Detail[] {
  const { details, name } = scanDetails(remark);
  const span = joinSpans(remark);
  if (name.length === 0) {
    return details;
  }
  const [first] = details;
  const startsWithLoad =
    first?.span.start === span.start &&
    first.value.kind === 'measurement' &&
    isLoadUnit(first.value.unit);
  return startsWithLoad
    ? [first, createNoteDetail({ ...span, start: first.span.end })]
    : [createNoteDetail(span)];
}

/** Finds the movement by its whole name, or else without cue words such as "heavy". */
function findNamedMovement(
  index: MovementIndex,
  name: readonly Token[],
): { movement: Movement; cues: Token[] } | null {
  const exactMovement = findMovement(index, name);
  if (exactMovement) {
    // In "21-15-9 cal row", only the name says that the rungs count calories.
    return {
      movement: exactMovement,
      cues: name.filter(({ text }) => CALORIE_WORD_PATTERN.test(text)),
    };
  }
  const words = name.filter(
    (token) => (isWord(token) || isSignificant(token)) && !isCueWord(token),
  );
  // "Swings with a 24 kg kettlebell" names its implement last.
  const endsWithImplement = IMPLEMENT_PATTERN.test(words.at(-1)?.text ?? '');
  const movement = findMovement(
    index,
    endsWithImplement ? [...words.slice(-1), ...words.slice(0, -1)] : words,
  );
  return movement && { movement, cues: name.filter(isCueWord) };
}

/** Joins `spans` in the order of the text, with a comma where they are not adjacent. */
function formatNote(spans: readonly Span[]): string {
  const sortedSpans = [...spans].sort((first, second) => first.start - second.start);
  return sortedSpans
    .map((span, index) => {
      const text = getNormalizedText(span).replace(LEADING_PUNCTUATION_PATTERN, '');
      const nextSpan = sortedSpans[index + 1];
      return nextSpan && nextSpan.start > span.end + 1 ? `${text},` : text;
    })
    .join(' ');
}

function createNameError(index: MovementIndex, name: readonly Token[], span: Span): TextError {
  if (name[0]?.text === 'rest') {
    const message =
      'Write a rest like “Rest 2 min between rounds”. An EMOM can’t have a rest minute.';
    return createErrorWithNoteFix('unreadable_text', span, message);
  }
  if (!name.some(isWord)) {
    return createErrorWithNoteFix(
      'unreadable_text',
      span,
      'This doesn’t read as a movement or a setting.',
    );
  }
  const nameSpan = joinSpans(name);
  if (tokenizeSpan(nameSpan).some((token) => !isWord(token))) {
    const message = 'This doesn’t read as one movement. Write each like “10 push-ups”.';
    return createErrorWithNoteFix('unreadable_text', span, message);
  }
  const fixes = listNearestMovements(index, name).map((movement) =>
    createFix(nameSpan, movement.name),
  );
  const message = `“${getSpanText(nameSpan)}” isn’t in your movements.`;
  return createError('unknown_movement', nameSpan, message, [...fixes, createNoteFix(span)]);
}

function checkRanges(block: Block, span: Span): TextError[] {
  const issues = blockSchema.safeParse(block).error?.issues ?? [];
  const messages = issues.map(
    ({ path, message }) => RANGE_MESSAGE_BY_FIELD[path[0] ?? ''] ?? message,
  );
  return [...new Set(messages)].map((message) => createError('out_of_range', span, message));
}

/** Reads a `segment` such as "10 DB snatches (50/35 lb)". `advice` joins its note. */
export function readEntry(
  segment: readonly Token[],
  advice: readonly Span[],
  { index, defaultLoadUnit }: ReadContext,
): Entry {
  const span = joinSpans(segment);
  const { body, remarks } = separateRemarks(segment);
  const { name, details: bodyDetails } = scanDetails(body);
  const match = name.length > 0 ? findNamedMovement(index, name) : null;
  if (!match) {
    const errors = [createNameError(index, name, span)];
    return { span, name, movement: null, block: null, setCount: null, errors };
  }

  const { movement, cues } = match;
  const details = [...bodyDetails, ...remarks.flatMap(readRemark)];
  const measurements = classifyMeasurements(
    details.flatMap((detail) =>
      detail.value.kind === 'measurement' ? [{ ...detail, value: detail.value }] : [],
    ),
    movement,
    joinSpans(name),
  );
  const isPerSide = details.some(({ value }) => value.kind === 'per_side');
  const quantity = readQuantity(measurements.quantity, isPerSide);
  const load = readLoad(measurements.load, defaultLoadUnit);
  const parts = [quantity, load, ...measurements.repsOrLoad.map(rejectRepsOrLoad)];
  const noteDetails = [
    ...measurements.height,
    ...details.filter(({ value }) => value.kind === 'note'),
  ];
  const note = formatNote([
    ...cues,
    ...advice,
    ...noteDetails.map((detail) => detail.span),
    ...parts.flatMap((part) => part.notes ?? []),
  ]);

  const block: Block = {
    movementId: movement.id,
    ...quantity.fields,
    ...load.fields,
    ...(isPerSide && { isPerSide }),
    ...(note !== '' && { note }),
  };
  const errors = [...parts.flatMap((part) => part.errors ?? []), ...checkRanges(block, span)];
  const setCount = measurements.quantity[0]?.value.multiplier ?? null;
  return { span, name, movement, block, setCount, errors };
}
