import { distance as calculateEditDistance } from 'fastest-levenshtein';
import type { Movement } from '../movement.ts';
import { joinSpans } from './sourceLines.ts';
import { isWord, tokenizeText, type Token } from './tokenize.ts';

export type MovementIndex = {
  movementByKey: ReadonlyMap<string, Movement>;
  /** The keys of names that contain a number or a separator, such as "Clean and Jerk". */
  compoundKeys: ReadonlySet<string>;
};

type Words = readonly Pick<Token, 'text'>[];

const SUGGESTION_COUNT = 3;
const MAX_COMPOUND_TOKEN_COUNT = 8;
const MAX_COMPARED_LENGTH = 60;
/** A name counts as misspelled when at most one character in three differs. */
const CHARACTERS_PER_TYPO = 3;

export const IMPLEMENT_PATTERN = /^(?:dumbbell|kettlebell|barbell|db|kb|bb)s?$/;
const WORD_BY_ABBREVIATION = new Map([
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['bb', 'barbell'],
  ['alt', 'alternating'],
]);

function singularizeWord(word: string): string {
  if (!word.endsWith('s') || word.endsWith('ss')) {
    return word;
  }
  return word
    .slice(0, -1)
    .replace(/(?<=fl|rr)[iy]e$/, 'y')
    .replace(/(?<=ss|ch|sh|x)e$/, '');
}

/** Returns one key for "DB Push-Presses", "dumbbell push press" and "Dumbbell Pushpress". */
function createKey(words: Words): string {
  return words.map(({ text }) => WORD_BY_ABBREVIATION.get(text) ?? singularizeWord(text)).join('');
}

/**
 * When keys collide, a name has priority over an alias, and a coach's name over a built-in one.
 * A built-in alias has priority over a coach's, which may only be a copy of it.
 */
export function createMovementIndex(movements: readonly Movement[]): MovementIndex {
  const builtInMovements = movements.filter((movement) => movement.isBuiltIn);
  const coachMovements = movements.filter((movement) => !movement.isBuiltIn);
  const namesByAscendingPriority = [
    ...[...coachMovements, ...builtInMovements].flatMap((movement) =>
      movement.aliases.map((name) => ({ name, movement })),
    ),
    ...[...builtInMovements, ...coachMovements].map((movement) => ({
      name: movement.name,
      movement,
    })),
  ];

  const movementByKey = new Map<string, Movement>();
  const compoundKeys = new Set<string>();
  for (const { name, movement } of namesByAscendingPriority) {
    const tokens = tokenizeText(name);
    const key = createKey(tokens);
    movementByKey.set(key, movement);
    if (tokens.some((token) => !isWord(token) || token.text === 'and')) {
      compoundKeys.add(key);
    }
  }
  return { movementByKey, compoundKeys };
}

export function findMovement(index: MovementIndex, name: Words): Movement | null {
  return index.movementByKey.get(createKey(name)) ?? null;
}

/** Returns the token count of the longest compound name at the start of `tokens`, or 0. */
function countCompoundTokens(index: MovementIndex, tokens: readonly Token[]): number {
  let key = '';
  let tokenCount = 0;
  for (const [tokenIndex, token] of tokens.entries()) {
    key += createKey([token]);
    if (index.compoundKeys.has(key)) {
      tokenCount = tokenIndex + 1;
    }
  }
  return tokenCount;
}

/** Makes one token of each compound name, so that the "2" of "Toes 2 Bar" is no quantity. */
export function mergeCompoundNames(index: MovementIndex, tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const nextTokens = tokens.slice(tokenIndex, tokenIndex + MAX_COMPOUND_TOKEN_COUNT);
    const name = nextTokens.slice(0, countCompoundTokens(index, nextTokens));
    if (name.length > 0) {
      mergedTokens.push({ ...joinSpans(name), text: createKey(name) });
    } else {
      mergedTokens.push(...nextTokens.slice(0, 1));
    }
    tokenIndex += Math.max(name.length, 1);
  }
  return mergedTokens;
}

/** Returns 0 for equal keys and at most 1. Containment or swapped letters halve it. */
function calculateDissimilarity(key: string, catalogKey: string): number {
  const ratio = calculateEditDistance(key, catalogKey) / Math.max(key.length, catalogKey.length);
  return key.includes(catalogKey) || catalogKey.includes(key) || isAnagram(key, catalogKey)
    ? ratio / 2
    : ratio;
}

/** Detects swapped letters, as in "plnak", which the edit distance counts twice. */
function isAnagram(first: string, second: string): boolean {
  const sortLetters = (key: string): string => key.split('').sort().join('');
  return (
    first.length === second.length &&
    first[0] === second[0] &&
    sortLetters(first) === sortLetters(second)
  );
}

export function listNearestMovements(index: MovementIndex, name: Words): Movement[] {
  const key = createKey(name).slice(0, MAX_COMPARED_LENGTH);
  const dissimilarityByMovement = new Map<Movement, number>();
  for (const [catalogKey, movement] of index.movementByKey) {
    const dissimilarity = calculateDissimilarity(key, catalogKey);
    if (dissimilarity < (dissimilarityByMovement.get(movement) ?? 1)) {
      dissimilarityByMovement.set(movement, dissimilarity);
    }
  }
  return [...dissimilarityByMovement]
    .sort((first, second) => first[1] - second[1])
    .slice(0, SUGGESTION_COUNT)
    .map(([movement]) => movement);
}

/** True when `name` is a catalog name or a misspelling with at most `maxTypoCount` typos. */
export function resemblesMovement(
  index: MovementIndex,
  name: Words,
  maxTypoCount = Infinity,
): boolean {
  const key = createKey(name).slice(0, MAX_COMPARED_LENGTH);
  if (IMPLEMENT_PATTERN.test(key)) {
    return false;
  }
  const maxDistance = Math.min(Math.floor(key.length / CHARACTERS_PER_TYPO), maxTypoCount);
  return [...index.movementByKey.keys()].some(
    (catalogKey) =>
      calculateEditDistance(key, catalogKey) <= maxDistance || isAnagram(key, catalogKey),
  );
}
