import { getSpanText, type Span, type TextRange } from './sourceLines.ts';

type ErrorCode =
  | 'text_too_long'
  | 'unreadable_text'
  | 'invalid_text'
  | 'unknown_movement'
  | 'missing_movements'
  | 'too_many_movements'
  | 'missing_quantity'
  | 'ambiguous_quantity'
  | 'missing_load_unit'
  | 'ambiguous_load'
  | 'missing_format'
  | 'missing_setting'
  | 'conflicting_settings'
  | 'out_of_range'
  | 'unsupported_structure'
  | 'alternating_movements';

/** Replaces `range`, which is the error's range unless the fix also needs the text around it. */
export type TextFix = { label: string; range: TextRange; replacement: string };

export type TextError = {
  code: ErrorCode;
  /** 1-based. */
  lineNumber: number;
  range: TextRange;
  /** Shown to the coach. */
  message: string;
  /** Alternatives, likeliest first. Empty when only the coach can supply the value. */
  fixes: TextFix[];
};

export function createError(
  code: ErrorCode,
  span: Span,
  message: string,
  fixes: TextFix[] = [],
): TextError {
  const { line, start, end } = span;
  return { code, lineNumber: line.lineNumber, range: { start, end }, message, fixes };
}

export function createFix(
  { start, end }: TextRange,
  replacement: string,
  label = replacement,
): TextFix {
  return { label, range: { start, end }, replacement };
}

export function createSuffixFix(span: Span, suffix: string): TextFix {
  return createFix(span, `${getSpanText(span)} ${suffix}`, suffix);
}

/** Returns a fix that puts `span` on a line of its own, labeled as a note. */
export function createNoteFix(span: Span): TextFix {
  const { content } = span.line;
  const prefix = span.start > content.start ? '\n' : '';
  const suffix = span.end < content.end ? '\n' : '';
  return createFix(span, `${prefix}Note: ${getSpanText(span)}${suffix}`, 'Keep as a note');
}

/** Returns an error whose only fix keeps `span` as a note. */
export function createErrorWithNoteFix(code: ErrorCode, span: Span, message: string): TextError {
  return createError(code, span, message, [createNoteFix(span)]);
}

/** Applying a fix moves the ranges of all others, so parse the result before the next fix. */
export function applyFix(text: string, { range, replacement }: TextFix): string {
  return text.slice(0, range.start) + replacement + text.slice(range.end);
}
