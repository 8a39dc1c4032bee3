import type { WorkoutFormat } from '../trainingOptions.ts';
import { CLOCK, MINUTE_UNIT, NUMBER, parseNumber, SECOND_UNIT } from './numbers.ts';
import { defineRule, type Groups, type Phrase, type PhraseRule } from './scanPhrases.ts';

/** What a phrase states about the structure of the workout. */
export type SettingValues = {
  format?: WorkoutFormat;
  capSec?: number;
  /** The length of an AMRAP or an EMOM. */
  totalSec?: number;
  intervalSec?: number;
  rounds?: number;
  /** The 5 of "5x3 back squat", when that is the only movement. */
  setCount?: number;
  /** Applies when no phrase states `rounds`. */
  defaultRounds?: number;
  workSec?: number;
  /** A rest that does not say what it separates. */
  restSec?: number;
  roundRestSec?: number;
  movementRestSec?: number;
  isUntimed?: true;
  /** The rungs as written. An ellipsis is null. */
  rungReps?: (number | null)[];
  /** 1 for "Min 1:" and "Odd:", 2 for "Min 2:" and "Even:". */
  intervalNumber?: number;
  /** Marks movements that are done once, outside the rounds. */
  sequenceMarker?: 'then' | 'buy_in_or_out';
};
export type Setting = Phrase<SettingValues>;

const TABATA: SettingValues = {
  format: 'circuit',
  workSec: 20,
  movementRestSec: 10,
  defaultRounds: 8,
};

const DURATION = `(?:${CLOCK}(?: ${MINUTE_UNIT}| ${SECOND_UNIT})?|${NUMBER} (?:${MINUTE_UNIT}|${SECOND_UNIT}|m|'|"))`;
const DURATION_OR_NUMBER = `(?:${DURATION}|${NUMBER})`;
const PUNCTUATION = '(?: [-:,(])?';
const ROUND_NOUN = '(?:rounds?|rds?|rnds?|sets?|intervals?|times|cycles?)';
/** Rejects a number that belongs to a movement, as in "EMOM: 10 burpees" or "EMOM: 15/12 cal". */
const NOT_A_QUANTITY = String.raw`(?! / \d| (?!(?:of|for|with|alternating|alternate|total|complete|do)\b)[a-z])`;
const LEADING_TOTAL = `(?:in |for )?(?<total>${DURATION})${PUNCTUATION}`;
const ROUND_COUNT = `(?:x (?<multiplier>${NUMBER})${NOT_A_QUANTITY}|(?:for |x )?(?<rounds>${NUMBER}) ${ROUND_NOUN})`;
const TOTAL = `(?:(?:for|in|x|of) )?(?<total>${DURATION_OR_NUMBER})${NOT_A_QUANTITY}`;
const ROUNDS_SUFFIX = `(?:${PUNCTUATION} ${ROUND_COUNT})?`;
const LENGTH_SUFFIX = `(?:${PUNCTUATION} (?:${ROUND_COUNT}|${TOTAL}))?`;

const AMRAP = String.raw`(?:amrap|as many (?:rounds|reps)(?: (?:and|[+/]) reps)? as (?:possible|you can)(?: \( amrap \))?|max rounds)`;
const ON_THE_MINUTE = String.raw`(?:(?: ,)? on the (?:${NUMBER} )?${MINUTE_UNIT})?(?: \( emom \))?`;
const CAP = '(?:time cap|timecap|time limit|cap|tc)';
const WORK = `(?<work>${DURATION_OR_NUMBER})`;
const REST = `(?<rest>${DURATION_OR_NUMBER})`;
const STATION_NOUN = '(?:movements?|moves?|exercises?|stations?)';
const REST_SCOPE = `(?: (?:between|btw|b / t|after|per)(?: each| every)? (?:(?<roundScope>${ROUND_NOUN})|(?<movementScope>${STATION_NOUN})))?`;
const RUNG = String.raw`\d{1,3}`;
const RUNG_SEPARATOR = String.raw`(?:(?:[-,] )?\.\.\.(?: [-,])?|[-,/])`;
const NOT_AFTER_TEMPO = '(?<!tempo[a-z :(]{1,40}|@ )';
/** Rejects a tempo such as "3-1-1 tempo" and loads such as "135/95/65 lb". */
const NOT_A_DETAIL = String.raw`(?! (?:tempo|kgs?|lbs?|in)\b| [#"%]| [-/] ${RUNG} (?:kgs?|lbs?|#))`;

const SECOND_UNIT_PATTERN = new RegExp(`^(?:${SECOND_UNIT}|")$`);

/** Parses a `DURATION_OR_NUMBER`. A number without a unit counts in `defaultUnit`. */
function parseSeconds(
  text: string | undefined,
  defaultUnit: 'min' | 's' = 'min',
): number | undefined {
  if (text === undefined) {
    return undefined;
  }
  const [amount = '', unit = defaultUnit] = text.split(' ');
  const isInSeconds = amount.includes(':') || SECOND_UNIT_PATTERN.test(unit);
  return Math.round(parseNumber(amount) * (isInSeconds ? 1 : 60));
}

function readRounds(groups: Groups): SettingValues {
  const text = groups.rounds ?? groups.multiplier;
  return text === undefined ? {} : { rounds: parseNumber(text) };
}

function readAmrap({ total }: Groups): SettingValues {
  return { format: 'amrap', totalSec: parseSeconds(total) };
}

function readEmom(groups: Groups): SettingValues {
  return {
    format: 'emom',
    intervalSec: parseSeconds(groups.interval),
    totalSec: parseSeconds(groups.total),
    ...readRounds(groups),
  };
}

function readCircuit(groups: Groups): SettingValues {
  return {
    format: 'circuit',
    workSec: parseSeconds(groups.work, 's'),
    movementRestSec: parseSeconds(groups.rest, 's'),
    ...readRounds(groups),
  };
}

function readRest({ rest, roundScope, movementScope }: Groups): SettingValues {
  const restSec = parseSeconds(rest);
  if (roundScope) {
    return { roundRestSec: restSec };
  }
  return movementScope ? { movementRestSec: restSec } : { restSec };
}

function readCap({ cap }: Groups): SettingValues {
  return { capSec: parseSeconds(cap) };
}

function readLadder({ rungs = '' }: Groups): SettingValues {
  const rungTexts = rungs.match(/\d+|\.\.\./g) ?? [];
  return {
    format: 'ladder',
    rungReps: rungTexts.map((text) => (text === '...' ? null : Number(text))),
  };
}

/** Returns the rules for "12 min `name`" and for "`name` 12", "`name` x 6" and `name` alone. */
function defineEmomRules(name: string): PhraseRule<SettingValues>[] {
  return [
    defineRule(`${LEADING_TOTAL} ${name}`, readEmom),
    defineRule(`${name}${LENGTH_SUFFIX}`, readEmom),
  ];
}

export const SETTING_RULES: PhraseRule<SettingValues>[] = [
  defineRule(
    String.raw`(?:minute|min|interval) (?<number>\d{1,2})(?: [-:,.)]|$)`,
    ({ number }) => ({ intervalNumber: Number(number) }),
  ),
  defineRule(String.raw`(?<number>\d{1,2}) (?:st|nd|rd|th) ${MINUTE_UNIT}`, ({ number }) => ({
    intervalNumber: Number(number),
  })),
  defineRule(String.raw`(?<parity>odd|even)s?(?: ${MINUTE_UNIT})?(?= [-:,\d]|$)`, ({ parity }) => ({
    intervalNumber: parity === 'odd' ? 1 : 2,
  })),

  defineRule(`${LEADING_TOTAL} (?:complete |do )?${AMRAP}`, readAmrap),
  defineRule(`${AMRAP}(?:${PUNCTUATION} ${TOTAL})?`, readAmrap),

  ...defineEmomRules(`(?:emom|emotm|otm|(?:every|each) ${MINUTE_UNIT}${ON_THE_MINUTE})`),
  ...defineEmomRules(`e (?<interval>${NUMBER}) mom`),
  ...defineEmomRules(`(?:every|e) (?<interval>${DURATION})${ON_THE_MINUTE}`),

  defineRule(
    `${WORK} (?:of )?(?:on|work)(?: [-/,:]| and)? ${REST} (?:of )?(?:off|rest)(?! between ${ROUND_NOUN})${ROUNDS_SUFFIX}`,
    readCircuit,
  ),
  defineRule(
    `(?<=(?:circuit|tabata|${ROUND_NOUN})${PUNCTUATION} )${WORK} / ${REST}(?= [):,]|$)`,
    readCircuit,
  ),
  defineRule(
    `(?<=(?:circuit|tabata)${PUNCTUATION} |^)${WORK} / ${REST}${PUNCTUATION} ${ROUND_COUNT}`,
    readCircuit,
  ),
  defineRule(`work(?: :)? (?<work>${DURATION})`, readCircuit),
  defineRule(
    `(?<work>${DURATION}) (?:(?:of )?work|(?:per|each|at each) ${STATION_NOUN})`,
    readCircuit,
  ),
  defineRule(`tabata${ROUNDS_SUFFIX}`, (groups) => ({ ...TABATA, ...readRounds(groups) })),
  defineRule(`circuit${ROUNDS_SUFFIX}`, readCircuit),

  defineRule(`(?<rounds>${NUMBER}) rft`, (groups) => ({
    format: 'for_time',
    ...readRounds(groups),
  })),
  defineRule('not for time|for quality', () => ({ isUntimed: true })),
  defineRule('for time|chipper', () => ({ format: 'for_time' })),
  // "3 sets of 10" is the quantity of one movement.
  defineRule(
    String.raw`(?:repeat )?(?:for |x )?(?<rounds>${NUMBER}) (?!sets? (?:of|x) \d)${ROUND_NOUN}(?: through)?`,
    readRounds,
  ),
  defineRule(`(?:rounds :|repeat x|^x) (?<rounds>${NUMBER})${NOT_A_QUANTITY}`, readRounds),
  defineRule(`(?:repeat |^)(?<rounds>${NUMBER}) x(?: through|(?= :|$))`, readRounds),

  defineRule(
    `${NOT_AFTER_TEMPO}(?<rungs>${RUNG}(?: ${RUNG_SEPARATOR} ${RUNG}){2,60})${NOT_A_DETAIL}(?: reps?)?`,
    readLadder,
  ),
  defineRule(`^(?<rungs>${RUNG} - ${RUNG})(?: reps)?(?= for time| of| :|$)`, readLadder),
  defineRule('(?:ascending |descending )?ladder', () => ({ format: 'ladder' })),

  defineRule(`${CAP}(?: [-:]| of| is| at)? (?<cap>${DURATION_OR_NUMBER})`, readCap),
  defineRule(`(?<cap>${DURATION}) ${CAP}`, readCap),
  defineRule(`rest(?: [-:]| for)? (?<rest>${DURATION})${REST_SCOPE}`, readRest),
  defineRule(`rest${REST_SCOPE} [-:] (?<rest>${DURATION})`, readRest),
  defineRule(String.raw`(?<rest>${DURATION}) (?:of )?rest(?! \d)${REST_SCOPE}`, readRest),
  defineRule(
    `^(?:(?:time|duration) : )?(?<total>${NUMBER} ${MINUTE_UNIT})(?= :|$)`,
    ({ total }) => ({ totalSec: parseSeconds(total) }),
  ),

  defineRule('then|followed by|finish with', () => ({ sequenceMarker: 'then' })),
  defineRule('buy in|buy out|cash out', () => ({ sequenceMarker: 'buy_in_or_out' })),
];
