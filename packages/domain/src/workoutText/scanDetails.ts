import { CLOCK, MINUTE_UNIT, NUMBER, parseNumber, SECOND_UNIT } from './numbers.ts';
import {
  defineRule,
  scanPhrases,
  type Groups,
  type Phrase,
  type PhraseRule,
} from './scanPhrases.ts';
import { isWord, type Token } from './tokenize.ts';

const UNITS = [
  { unit: 'kg', source: 'kgs?|kilos?|kilograms?' },
  { unit: 'lb', source: 'lbs?|pounds?|#' },
  { unit: 'pood', source: 'poods?' },
  { unit: 'rep', source: 'reps?|x' },
  { unit: 'second', source: SECOND_UNIT },
  { unit: 'minute', source: MINUTE_UNIT },
  { unit: 'meter', source: 'meters?|metres?|m' },
  { unit: 'kilometer', source: 'kilometers?|kilometres?|kms?|k' },
  { unit: 'mile', source: 'miles?|mi' },
  { unit: 'yard', source: 'yards?|yds?' },
  { unit: 'foot', source: "feet(?! elevated)|foot|ft|'" },
  { unit: 'calorie', source: 'calories?|k?cals?' },
  { unit: 'height', source: 'inch(?:es)?|in|cm' },
  { unit: 'second_or_inch', source: '"' },
] as const;
export type Unit = (typeof UNITS)[number]['unit'];

/** A number, a pair ("95/65") or a range ("8-12"), with what is written around it. */
export type Measurement = {
  kind: 'measurement';
  amounts: number[];
  isRange: boolean;
  unit: Unit | null;
  /** Differs from `unit` in "95 lb/43 kg". */
  firstUnit: Unit | null;
  /** The 5 of "5x3" and the 2 of "2x24 kg". */
  multiplier: number | null;
  /** The word or symbol before the number, such as "@". */
  marker: string | null;
};

export type Detail = Phrase<Measurement | { kind: 'per_side' | 'note' }>;

const UNIT = `(?:${UNITS.map(({ source }) => source).join('|')})`;
const UNIT_PATTERNS = UNITS.map(({ unit, source }) => ({
  unit,
  pattern: new RegExp(`^(?:${source})$`),
}));

const MARKER = '(?:(?<marker>[-:@]|at|x|with a|with|for|rx :|rx) )?';
const MULTIPLIER = `(?:(?<multiplier>${NUMBER}) (?:x|sets? of|sets? x) )?`;
const SECOND_AMOUNT = `(?:(?: (?<firstUnit>${UNIT}))? / (?<second>${NUMBER})| (?:-|to) (?<rangeEnd>${NUMBER}))?`;
export const SIDE_NOUN = '(?:side|leg|arm|way|direction)';
const PER_SIDE = `(?:(?:on each|each|per|a|/) ${SIDE_NOUN}|(?:/ )?each(?! [a-z]))`;
/** The last word of "24 in box" and "20 lb ball". */
const EQUIPMENT_NOUN = '(?: (?:box|ball)(?! [a-z]))?';

/** Words that join the parts of a line and carry no information of their own. */
const FILLER_PATTERN = /^(?:of|and|with|a|for|complete|perform|do|the|following|total|reps?)$/;
const DIGIT_PATTERN = /\p{N}/u;

function findUnit(text: string | undefined): Unit | null {
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(text ?? ''))?.unit ?? null;
}

function readMeasurement(groups: Groups): Measurement {
  const { first = '', second, rangeEnd, multiplier, marker = null } = groups;
  const unit = first.includes(':') ? 'second' : findUnit(groups.unit ?? groups.firstUnit);
  return {
    kind: 'measurement',
    amounts: [first, second ?? rangeEnd].filter((text) => text !== undefined).map(parseNumber),
    isRange: rangeEnd !== undefined,
    unit,
    firstUnit: findUnit(groups.firstUnit) ?? unit,
    multiplier: multiplier === undefined ? null : parseNumber(multiplier),
    marker,
  };
}

/** Percentages, RPE, tempos, body weight, targets and maximum efforts: no block field holds them. */
const NOTE_SOURCES = [
  `${MARKER}${NUMBER}(?: [-/] ${NUMBER})? %(?:(?: of)? 1 rm)?`,
  `${MARKER}rpe ${NUMBER}(?: - ${NUMBER})?`,
  String.raw`(?:@ )?\d(?: - \d){2,3}(?! ${UNIT}(?: |$))`,
  '(?:@|at) (?:bodyweight|body weight|bw)',
  `(?:to |to a )?${NUMBER}(?: / ${NUMBER})? (?:foot|ft|') target`,
  `(?:x )?max(?: effort)?(?: reps?| cals?| calories| distance| time)?`,
];

const DETAIL_RULES: PhraseRule<Detail['value']>[] = [
  defineRule(NOTE_SOURCES.join('|'), () => ({ kind: 'note' })),
  defineRule(`(?<first>${NUMBER})(?= ${PER_SIDE})`, (groups) =>
    readMeasurement({ ...groups, unit: 'reps' }),
  ),
  defineRule(PER_SIDE, () => ({
    kind: 'per_side',
  })),
  defineRule(
    `${MARKER}${MULTIPLIER}(?<first>${CLOCK}|${NUMBER})${SECOND_AMOUNT}(?: (?<unit>${UNIT})${EQUIPMENT_NOUN})?`,
    readMeasurement,
  ),
];

/** False for punctuation and filler words. */
export function isSignificant(token: Token): boolean {
  return isWord(token) ? !FILLER_PATTERN.test(token.text) : DIGIT_PATTERN.test(token.text);
}

/** Separates the numbers and set phrases of one movement from the rest, which is its name. */
export function scanDetails(tokens: readonly Token[]): { details: Detail[]; name: Token[] } {
  const { phrases, unmatchedRuns } = scanPhrases(tokens, DETAIL_RULES);
  const otherTokens = unmatchedRuns.flat();
  const name = otherTokens.slice(
    otherTokens.findIndex(isSignificant),
    otherTokens.findLastIndex(isSignificant) + 1,
  );
  return { details: phrases, name };
}
