import { isSignificant, scanDetails, SIDE_NOUN } from './scanDetails.ts';
import type { Token } from './tokenize.ts';

const SEPARATORS = [',', '.', '+', 'and', ':', '-', '/'];
const STARTS_WITH_DIGIT_PATTERN = /^\d/;
const SIDE_NOUN_PATTERN = new RegExp(`^${SIDE_NOUN}$`);

/** False for the symbols inside "95/65", "8-12" and "10/side". */
function isSeparator(text: string, previousText = '', nextText = ''): boolean {
  const isInsideDetail =
    (text === '/' || text === '-') &&
    STARTS_WITH_DIGIT_PATTERN.test(previousText) &&
    (STARTS_WITH_DIGIT_PATTERN.test(nextText) || SIDE_NOUN_PATTERN.test(nextText));
  return SEPARATORS.includes(text) && !isInsideDetail;
}

/** Splits before each separator that is outside parentheses. */
export function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  let isInParentheses = false;
  for (const [index, token] of tokens.entries()) {
    if (token.text === '(' || token.text === ')') {
      isInParentheses = token.text === '(';
    }
    if (
      !isInParentheses &&
      isSeparator(token.text, tokens[index - 1]?.text, tokens[index + 1]?.text)
    ) {
      clauses.push([]);
    }
    clauses.at(-1)?.push(token);
  }
  return clauses.filter((clause) => clause.some(isSignificant));
}

/** Returns the tokens outside parentheses, and each comma-separated remark inside them. */
export function separateRemarks(tokens: readonly Token[]): { body: Token[]; remarks: Token[][] } {
  const body: Token[] = [];
  const remarks: Token[][] = [];
  let target = body;
  for (const token of tokens) {
    if (token.text === '(' || (token.text === ',' && target !== body)) {
      target = [];
      remarks.push(target);
    } else if (token.text === ')') {
      target = body;
    } else {
      target.push(token);
    }
  }
  return { body, remarks: remarks.filter((remark) => remark.some(isSignificant)) };
}

export function listNameTokens(tokens: readonly Token[]): Token[] {
  return scanDetails(separateRemarks(tokens).body).name;
}

/**
 * Splits `tokens` into segments with one name each. A clause without a name stays with its
 * neighbor, as in "10 thrusters, 95 lb" and "Run: 400 m".
 */
export function splitSegments(tokens: readonly Token[]): Token[][] {
  const segments: Token[][] = [];
  let isAfterName = false;
  for (const clause of splitClauses(tokens)) {
    const hasName = listNameTokens(clause).length > 0;
    const lastSegment = segments.at(-1);
    if (lastSegment && !(hasName && isAfterName)) {
      lastSegment.push(...clause);
    } else {
      segments.push(SEPARATORS.includes(clause[0]?.text ?? '') ? clause.slice(1) : clause);
    }
    isAfterName ||= hasName;
  }
  return segments;
}
