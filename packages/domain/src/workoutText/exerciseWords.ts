import { joinTokens, type Token } from './tokenize.ts';

// These words identify a movement that is not in the catalog, such as "Zercher squats".
const EXERCISE_NOUNS =
  `bridge burpee carry clean climb crawl crunch curl deadlift dip drag extension
  flip fly hold hop jerk jog jump kick lunge plank press raise rollout row run shrug slam snatch sprint
  squat swim swing throw thrust thruster twist walk`.split(/\s+/);
const EXERCISE = `(?:(?:${EXERCISE_NOUNS.join('|')})(?:e?s)?|carries|flies|pulls|ups|muscle up)`;
const APPARATUS = '(?:bike|erg|ghd|pegboard|prowler|ring|rope|sandbag|sled|tire|treadmill|yoke)s?';
const AMOUNT = String.raw`(?:an?|some|one|two|three|four|five|ten|\d+)`;
/** "The thrusters" and "for front squats" refer to a movement on another line. */
const NOT_A_REFERENCE = String.raw`(?<!\b(?:all|between|each|every|for|of|on|the|to|your) (?:(?!${AMOUNT} )\w+ )?)`;

const NAME_PATTERN = new RegExp(String.raw`\b(?:${EXERCISE}|${APPARATUS}(?: push(?:es)?| pull)?)$`);
// As the first word of a sentence, a noun such as "hold" is a verb.
const MENTION_PATTERN = new RegExp(
  String.raw`(?: ${NOT_A_REFERENCE}${EXERCISE}|\b${APPARATUS}|^(?:complete|do|perform) ${AMOUNT})\b`,
);

/** True for "Zercher squats" and "Sled push", and false for "Squat Therapy". */
export function isExerciseName(name: readonly Token[]): boolean {
  return NAME_PATTERN.test(joinTokens(name));
}

/** True for "Push the sled across the gym", and false for "Break the thrusters into two sets". */
export function introducesExercise(sentence: readonly Token[]): boolean {
  return MENTION_PATTERN.test(joinTokens(sentence));
}
