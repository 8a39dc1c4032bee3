import { introducesExercise } from './exerciseWords.ts';
import { resemblesMovement, type MovementIndex } from './movementIndex.ts';
import { listNameTokens, separateRemarks } from './splitSegments.ts';
import { isWord, type Token } from './tokenize.ts';

const ADVICE_OPENERS = new Set(
  `aim avoid be beginners breathe build choose compare dont enjoy focus go have if keep leave make
  maintain modify move no pace partition pick post record reduce remember scale score share stay sub
  substitute take this try use wear`.split(/\s+/),
);
/** These can open advice as well as a movement, as in "Go for a 400 m jog". */
const AMBIGUOUS_OPENERS = new Set(['finally', 'first', 'go', 'last', 'move', 'next', 'take']);
const FINITE_VERBS = new Set(['are', 'is', 'must', 'should', 'will']);
/** These mark a sentence unless it starts with a movement, as "Push-ups on your knees" does. */
const SENTENCE_WORDS = new Set(['if', 'it', 'its', 'luck', 'needed', 'we', 'you', 'your', 'youre']);
/** Words that say how to perform a movement without making it another one. */
const CUE_WORDS = new Set(
  `alt alternate alternating building controlled easy effort explosive fast hard heavy hold kipping light
  moderate pace paused slow steady strict tempo unbroken weighted`.split(/\s+/),
);

const MIN_SENTENCE_WORD_COUNT = 4;
const MAX_NAME_WORD_COUNT = 4;
const SENTENCE_END_PATTERN = /[.!?]/;

export function isCueWord(token: Token): boolean {
  return CUE_WORDS.has(token.text);
}

function startsWithMovement(index: MovementIndex, tokens: readonly Token[]): boolean {
  return tokens
    .slice(0, MAX_NAME_WORD_COUNT)
    .some((_, lastIndex) => resemblesMovement(index, tokens.slice(0, lastIndex + 1)));
}

/**
 * True when `clause` is clearly advice. Text that could be a movement is not, so that an unknown
 * or misspelled movement is reported and does not become a note.
 */
export function isProse(index: MovementIndex, clause: readonly Token[]): boolean {
  const tokens = clause.filter((token) => token.text !== '(' && token.text !== ')');
  const [firstToken] = tokens;
  if (!firstToken || !isWord(firstToken)) {
    return false;
  }
  const { body } = separateRemarks(clause);
  const words = body.length > 0 ? body : tokens;
  if (AMBIGUOUS_OPENERS.has(firstToken.text) && introducesExercise(words)) {
    return false;
  }
  if (words.some((token) => FINITE_VERBS.has(token.text))) {
    return true;
  }
  if (ADVICE_OPENERS.has(firstToken.text)) {
    return words.length > 1 && !resemblesMovement(index, listNameTokens(words));
  }
  const { text, start, content } = firstToken.line;
  const isFullSentence =
    words.length >= MIN_SENTENCE_WORD_COUNT &&
    words.every(isWord) &&
    SENTENCE_END_PATTERN.test(text.charAt(content.end - start));
  const hasSentenceWord = words.some((token) => SENTENCE_WORDS.has(token.text));
  return (
    (isFullSentence || hasSentenceWord) &&
    !introducesExercise(words) &&
    !startsWithMovement(index, words)
  );
}
