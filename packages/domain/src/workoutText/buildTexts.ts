import type { z } from 'zod';
import { workoutSchema } from '../workout.ts';
import type { LineReading } from './readLine.ts';
import { getLineSpan, getNormalizedText, type Span } from './sourceLines.ts';
import { createError, createErrorWithNoteFix, type TextError } from './textErrors.ts';

const EMPHASIS_PATTERN = /["“”*]/g;
const TRAILING_SEPARATOR_PATTERN = / ?[\p{Pd}:,|(]$/u;

function checkText(schema: z.ZodType, text: string, span: Span | undefined): TextError[] {
  const issue = schema.safeParse(text).error?.issues[0];
  return issue && span ? [createError('invalid_text', span, issue.message)] : [];
}

export function buildTitle(readings: readonly LineReading[]): {
  text: string | null;
  errors: TextError[];
} {
  const [span, ...otherSpans] = readings.flatMap(({ title }) => title ?? []);
  if (!span) {
    return { text: null, errors: [] };
  }
  const text = getNormalizedText(span)
    .replace(EMPHASIS_PATTERN, '')
    .replace(TRAILING_SEPARATOR_PATTERN, '')
    .trim();
  const duplicateErrors = otherSpans.map(({ line }) =>
    createErrorWithNoteFix('invalid_text', getLineSpan(line), 'This workout already has a title.'),
  );
  return {
    text,
    errors: [...checkText(workoutSchema.shape.title, text, span), ...duplicateErrors],
  };
}

export function buildDescription(readings: readonly LineReading[]): {
  text: string;
  errors: TextError[];
} {
  const schema = workoutSchema.shape.description;
  const spans = readings.flatMap(({ notes }) => notes);
  const text = spans.map(getNormalizedText).join('\n');
  const noteErrors = spans.flatMap((span) => checkText(schema, getNormalizedText(span), span));
  return {
    text,
    errors: noteErrors.length > 0 ? noteErrors : checkText(schema, text, spans.at(-1)),
  };
}
