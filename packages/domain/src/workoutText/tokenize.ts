import { getSpanText, type Span, type TextRange } from './sourceLines.ts';

/** A number, word or symbol. `text` is its lower-case canonical spelling and has no space. */
export type Token = Span & { text: string };

const TOKEN_PATTERNS = {
  clock: /\d{1,3}:\d\d(?!\d)|(?<![\p{L}\d)]):\d\d(?!\d)/u,
  clockWithUnitMarks: /\d{1,3}['’′][0-5]\d(?:''|["”″])/u,
  mileFraction: /(?:1\/[24]|3\/4)(?=[ -]?mi(?:le)?\b)/u,
  // The lookarounds leave the commas of "21,15,9" as separators.
  numberWithComma: /(?<!\d,)\d{1,3},\d{1,3}(?!,?\d)/u,
  number: /\d+(?:\.\d+)?|(?<![\p{L}\d.])\.\d+/u,
  abbreviationWithDigit: /\b[cgkst]2[a-z]{1,3}\b/u,
  abbreviationWithSlash: /\bw\/(?!o)|\be\/s\b/u,
  word: /\p{L}[\p{L}\p{M}]*(?:['’‘`´]\p{L}+)?/u,
  otherNumeral: /\p{N}/u,
  unitMark: /(?<=\d)(?:''|['’′"”″])/u,
  ellipsis: /\.{2,3}|…/u,
  fullStop: /(?<!\b(?:mins?|secs?|lbs?|in|ft|cals?|alt))\./u,
  // A hyphen inside "pull-up" or "20-minute" is no token.
  dash: /(?<![\p{L}\d])[\p{Pd}−]|[\p{Pd}−](?!\p{L})|—/u,
  symbol: /[,;:+/()[\]@#%&|!?=×•·→]/u,
};
const TOKEN_PATTERN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);

const DASH_PATTERN = /[\p{Pd}−]/u;
const APOSTROPHE_PATTERN = /(?<=\p{L})['’‘`´]/u;
const LETTER_PATTERN = /\p{L}/u;

const SPELLINGS_BY_CANONICAL_TEXT = {
  x: ['×'],
  and: ['&'],
  with: ['w/'],
  each: ['e/s', 'ea'],
  '(': ['['],
  ')': [']'],
  ',': [';', '|', '•', '·', '→'],
  '.': ['!', '?'],
  ':': ['='],
  '...': ['..', '…'],
  "'": ['’', '′'],
  '"': ['”', '″', "''"],
  '0.25': ['1/4', '¼'],
  '0.5': ['1/2', '½'],
  '0.75': ['3/4', '¾'],
};
const CANONICAL_TEXT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_CANONICAL_TEXT).flatMap(([canonicalText, spellings]) =>
    spellings.map((spelling) => [spelling, canonicalText]),
  ),
);

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
/** A number word is converted only before these, so that "one-arm row" stays a name. */
const COUNTED_NOUN_PATTERN = /^(?:rounds?|sets?|min|minutes?|miles?|times)$/;

function canonicalizeSpelling(spelling: string, nextSpelling: string): string {
  if (NUMBER_WORDS.includes(spelling) && COUNTED_NOUN_PATTERN.test(nextSpelling)) {
    return String(NUMBER_WORDS.indexOf(spelling) + 1);
  }
  if (TOKEN_PATTERNS.clockWithUnitMarks.test(spelling)) {
    return spelling.split(/\D+/, 2).join(':');
  }
  return (
    CANONICAL_TEXT_BY_SPELLING.get(spelling) ??
    spelling.replace(DASH_PATTERN, '-').replace(APOSTROPHE_PATTERN, '')
  );
}

/** Skips whitespace, quotation marks, emoji and Markdown emphasis. */
export function tokenizeText(text: string): (TextRange & { text: string })[] {
  const matches = [...text.matchAll(TOKEN_PATTERN)];
  return matches.map((match, index) => ({
    text: canonicalizeSpelling(match[0].toLowerCase(), matches[index + 1]?.[0].toLowerCase() ?? ''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function tokenizeSpan(span: Span): Token[] {
  return tokenizeText(getSpanText(span)).map(({ text, start, end }) => ({
    text,
    line: span.line,
    start: span.start + start,
    end: span.start + end,
  }));
}

export function isWord(token: Pick<Token, 'text'>): boolean {
  return LETTER_PATTERN.test(token.text);
}

/** Returns the text that phrase patterns match: "2x22,5KG" becomes "2 x 22,5 kg". */
export function joinTokens(tokens: readonly Pick<Token, 'text'>[]): string {
  return tokens.map((token) => token.text).join(' ');
}
