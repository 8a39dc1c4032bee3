/** UTF-16 offsets into the whole text, as a text field counts them. `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type SourceLine = TextRange & {
  lineNumber: number;
  text: string;
  /** The line without its list marker and its closing punctuation. */
  content: TextRange;
};

/** A range within one line. */
export type Span = TextRange & { line: SourceLine };

const LINE_PATTERN = /([^\n\r\v\f\u2028\u2029]*)(\r\n|[\n\r\v\f\u2028\u2029]|$)/g;
/** Indentation, bullets, emoji and Markdown markers. */
const BULLET_PATTERN = /^[^\p{L}\p{N}(:.@]*/u;
/** "1.", "2)", "(3)", "a)", "B1." and keycap emoji. */
const LIST_NUMBER_PATTERN =
  /^(?:\(?(?:\d{1,2}|[a-z]\d?)(?:\)|\.(?!\d)\)?)|[a-d]\d:|\d\uFE0F?\u20E3)\s*/i;
const WHITESPACE_PATTERN = /\s+/g;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function getContentRange(lineText: string, lineStart: number): TextRange {
  const unmarkedText = lineText.replace(BULLET_PATTERN, '').replace(LIST_NUMBER_PATTERN, '');
  const lastIndex = lineText.split('').findLastIndex((unit) => ALPHANUMERIC_PATTERN.test(unit));
  return {
    start: lineStart + lineText.length - unmarkedText.length,
    end: lineStart + lastIndex + 1,
  };
}

export function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  for (const match of text.matchAll(LINE_PATTERN)) {
    const [, lineText = '', lineBreak] = match;
    lines.push({
      lineNumber: lines.length + 1,
      start: match.index,
      end: match.index + lineText.length,
      text: lineText,
      content: getContentRange(lineText, match.index),
    });
    if (lineBreak === '') {
      break;
    }
  }
  return lines;
}

export function getSpanText({ line, start, end }: Span): string {
  return line.text.slice(start - line.start, end - line.start);
}

/** Returns the text of `span` with single spaces and without Markdown emphasis. */
export function getNormalizedText(span: Span): string {
  return getSpanText(span).replaceAll('**', '').replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Returns `line` without its list marker and trailing whitespace. */
export function getLineSpan(line: SourceLine): Span {
  const { start } = line.content;
  return { line, start, end: Math.max(start, line.start + line.text.trimEnd().length) };
}

/** Returns the span from the first to the last of `spans`, which are in order and on one line. */
export function joinSpans(spans: readonly Span[]): Span {
  const first = spans[0];
  const last = spans.at(-1);
  if (!first || !last) {
    throw new Error('spans must not be empty');
  }
  return { line: first.line, start: first.start, end: last.end };
}
