import { joinSpans, type Span } from './sourceLines.ts';
import { joinTokens, type Token } from './tokenize.ts';

export type Groups = Partial<Record<string, string>>;

export type PhraseRule<Value> = { pattern: RegExp; readValue: (groups: Groups) => Value };

export type Phrase<Value> = { value: Value; span: Span };

type Scan<Value> = {
  phrases: Phrase<Value>[];
  /** The non-empty runs of tokens before, between and after `phrases`. */
  unmatchedRuns: Token[][];
};

/**
 * `source` is a regular expression over the output of `joinTokens`, and matches whole tokens.
 * It must match a bounded number of tokens, which keeps `scanPhrases` linear.
 */
export function defineRule<Value>(
  source: string,
  readValue: (groups: Groups) => Value,
): PhraseRule<Value> {
  return { pattern: new RegExp(`(?:${source})(?= |$)`, 'y'), readValue };
}

function findMatch<Value>(
  text: string,
  offset: number,
  rules: readonly PhraseRule<Value>[],
): { value: Value; tokenCount: number } | null {
  for (const { pattern, readValue } of rules) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match) {
      return { value: readValue(match.groups ?? {}), tokenCount: match[0].split(' ').length };
    }
  }
  return null;
}

/** Scans `tokens` from left to right. At each token, the first of `rules` that matches applies. */
export function scanPhrases<Value>(
  tokens: readonly Token[],
  rules: readonly PhraseRule<Value>[],
): Scan<Value> {
  const text = joinTokens(tokens);
  const phrases: Phrase<Value>[] = [];
  const runs: Token[][] = [[]];
  let tokenIndex = 0;
  let offset = 0;
  while (tokenIndex < tokens.length) {
    const match = findMatch(text, offset, rules);
    const consumedTokens = tokens.slice(tokenIndex, tokenIndex + (match?.tokenCount ?? 1));
    if (match) {
      phrases.push({ value: match.value, span: joinSpans(consumedTokens) });
      runs.push([]);
    } else {
      runs.at(-1)?.push(...consumedTokens);
    }
    tokenIndex += consumedTokens.length;
    offset += joinTokens(consumedTokens).length + 1;
  }
  return { phrases, unmatchedRuns: runs.filter((run) => run.length > 0) };
}
