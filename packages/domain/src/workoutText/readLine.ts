import type { WorkoutSection } from '../movement.ts';
import { mergeCompoundNames } from './movementIndex.ts';
import { MINUTE_UNIT, NUMBER } from './numbers.ts';
import { isCueWord, isProse } from './prose.ts';
import { readEntry, type Entry, type ReadContext } from './readEntry.ts';
import { isSignificant } from './scanDetails.ts';
import { defineRule, scanPhrases, type PhraseRule } from './scanPhrases.ts';
import { SETTING_RULES, type Setting } from './settingRules.ts';
import { getLineSpan, joinSpans, type SourceLine, type Span } from './sourceLines.ts';
import { listNameTokens, splitClauses, splitSegments } from './splitSegments.ts';
import { isWord, tokenizeSpan, type Token } from './tokenize.ts';

export type LineReading = {
  line: SourceLine;
  heading: WorkoutSection | 'notes' | null;
  title: Span | null;
  settings: Setting[];
  entries: Entry[];
  notes: Span[];
};

/** The text of a `topic` label, such as "Scaling:", is part of its note. */
type Label = WorkoutSection | 'title' | 'note' | 'topic';

const LABEL_END = '(?: [-:]|$)';
const SECTION_LENGTH = String.raw`(?:(?: [-:(])? ${NUMBER} ${MINUTE_UNIT}(?: \)|$))?`;
const TOPICS = [
  'scaling(?: options)?|scaled?|modifications?|options?|beginners?|intermediate|advanced',
  '(?:intended )?stimulus|goal|target(?: time)?|intent|focus|strategy|pacing|tips?|cues?',
  String.raw`score|scoring|equipment|rx(?: \+)?|men|women`,
].join('|');

const LABEL_RULES: PhraseRule<Label>[] = [
  defineRule(`^warm ?up${SECTION_LENGTH}${LABEL_END}`, () => 'warm_up'),
  defineRule(`^cool ?down${SECTION_LENGTH}${LABEL_END}`, () => 'cool_down'),
  defineRule(`^(?:workout|wod|metcon|main(?: set| part| workout)?)${LABEL_END}`, () => 'main'),
  defineRule('^(?:strength|conditioning) :|^rx(?: :)?$', () => 'main'),
  defineRule('^(?:title|name) :', () => 'title'),
  defineRule(`^(?:coachs? |coaches |coaching )?notes?${LABEL_END}`, () => 'note'),
  defineRule(`^(?:${TOPICS})${LABEL_END}`, () => 'topic'),
];

export function createReading(line: SourceLine, parts: Partial<LineReading> = {}): LineReading {
  return { line, heading: null, title: null, settings: [], entries: [], notes: [], ...parts };
}

export function hasContent({ settings, entries, notes }: LineReading): boolean {
  return settings.length + entries.length + notes.length > 0;
}

function readContent(
  line: SourceLine,
  contentTokens: readonly Token[],
  context: ReadContext,
): LineReading {
  const tokens = mergeCompoundNames(context.index, contentTokens);
  const { phrases: settings, unmatchedRuns } = scanPhrases(tokens, SETTING_RULES);
  const segments = unmatchedRuns.flatMap(splitSegments);

  // The numbers in "Aim for 5 rounds" are advice, not settings.
  const [firstClause = []] = splitClauses(tokens.filter((token) => token.text !== 'and'));
  const startsWithSetting =
    (settings[0]?.span.start ?? Infinity) < (segments[0]?.[0]?.start ?? Infinity);
  if (!startsWithSetting && isProse(context.index, firstClause)) {
    return createReading(line, { notes: [getLineSpan(line)] });
  }

  const notes: Span[] = [];
  const movementTexts: { segment: Token[]; advice: Span[] }[] = [];
  for (const segment of segments) {
    const lastText = movementTexts.at(-1);
    if (lastText && listNameTokens(segment).length === 0) {
      // A setting separates the load from its movement in "30 snatches for time (95 lb)".
      lastText.segment.push(...segment);
    } else if (segment.filter(isSignificant).every(isCueWord) || isProse(context.index, segment)) {
      (lastText?.advice ?? notes).push(joinSpans(segment));
    } else {
      movementTexts.push({ segment, advice: [] });
    }
  }
  const entries = movementTexts.map(({ segment, advice }) => readEntry(segment, advice, context));
  // A line of filler words alone, such as "Complete the following:", is kept too.
  const isOnlyFiller = segments.length === 0 && settings.length === 0 && tokens.some(isWord);
  return createReading(line, {
    settings,
    entries,
    notes: isOnlyFiller ? [getLineSpan(line)] : notes,
  });
}

/** Reads `line` without regard to the lines around it. */
export function readLine(line: SourceLine, context: ReadContext): LineReading {
  const lineSpan = getLineSpan(line);
  const tokens = tokenizeSpan(lineSpan);
  const { phrases, unmatchedRuns } = scanPhrases(tokens, LABEL_RULES);
  const [label] = phrases;
  if (!label) {
    return readContent(line, tokens, context);
  }

  const contentTokens = unmatchedRuns.flat();
  const contentSpan = { ...lineSpan, start: label.span.end };
  const hasText = contentTokens.length > 0;
  switch (label.value) {
    case 'title':
      return createReading(line, { title: contentSpan });
    case 'note':
      return createReading(line, hasText ? { notes: [contentSpan] } : { heading: 'notes' });
    case 'topic':
      return createReading(line, { notes: [lineSpan], heading: hasText ? null : 'notes' });
    default:
      return { ...readContent(line, contentTokens, context), heading: label.value };
  }
}
