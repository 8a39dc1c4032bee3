import type { Movement, WorkoutSection } from './movement.ts';
import { formatCount } from './text.ts';
import type { WorkoutFormat } from './trainingOptions.ts';
import type { LoadUnit } from './units.ts';
import type { Block, TimedBlock } from './workout.ts';
import { assignSections, type SectionReading } from './workoutText/assignSections.ts';
import { buildDrillSection, buildMainSection } from './workoutText/buildSections.ts';
import { buildDescription, buildTitle } from './workoutText/buildTexts.ts';
import { describeLines, type ParsedLine } from './workoutText/describeLines.ts';
import { markTitle } from './workoutText/markTitle.ts';
import { createMovementIndex } from './workoutText/movementIndex.ts';
import { readLine } from './workoutText/readLine.ts';
import { splitLines } from './workoutText/sourceLines.ts';
import type { TextError } from './workoutText/textErrors.ts';
import type { FormatParams } from './workoutTiming.ts';

/** In UTF-16 code units, like every range in the result. */
export const MAX_WORKOUT_TEXT_LENGTH = 10_000;

type ParseInput = {
  movements: readonly Movement[];
  text: string;
  /** The unit of a load that is written without one. When omitted, such a load is an error. */
  defaultLoadUnit?: LoadUnit;
};

export type ParsedWorkout = {
  title: string | null;
  /** The notes, one per line. */
  description: string;
  /** Null when the text states no format. */
  format: WorkoutFormat | null;
  formatParams: FormatParams;
  warmUpBlocks: TimedBlock[];
  blocks: Block[];
  coolDownBlocks: TimedBlock[];
  /** One item per line of the text. Empty when the text is too long to be read. */
  lines: ParsedLine[];
  /** In line order. */
  errors: TextError[];
  /** Valid readings that the coach may not expect. They do not prevent saving. */
  warnings: TextError[];
};

/** Returns an error about the text as a whole, positioned at its start. */
function createGeneralError(code: TextError['code'], message: string): TextError {
  return { code, lineNumber: 1, range: { start: 0, end: 0 }, message, fixes: [] };
}

function refuseLongText(): ParsedWorkout {
  const message = `Use at most ${formatCount(MAX_WORKOUT_TEXT_LENGTH, 'character')}. Paste one workout at a time.`;
  return {
    title: null,
    description: '',
    format: null,
    formatParams: {},
    warmUpBlocks: [],
    blocks: [],
    coolDownBlocks: [],
    lines: [],
    errors: [createGeneralError('text_too_long', message)],
    warnings: [],
  };
}

/**
 * Reads a workout as coaches write it, in time linear in the length of `text`. It never throws.
 * When `errors` is empty, the result satisfies `workoutTimingSchema` and `blockSchema`. Otherwise
 * it holds what could be read, which may be incomplete or out of range.
 */
export function parseWorkoutText({ movements, text, defaultLoadUnit }: ParseInput): ParsedWorkout {
  if (text.length > MAX_WORKOUT_TEXT_LENGTH) {
    return refuseLongText();
  }

  const index = createMovementIndex(movements);
  const lineReadings = splitLines(text).map((line) => readLine(line, { index, defaultLoadUnit }));
  const readings = assignSections(markTitle(index, lineReadings));
  const listReadings = (section: WorkoutSection): SectionReading[] =>
    readings.filter((reading) => reading.section === section);

  const title = buildTitle(readings);
  const description = buildDescription(readings);
  const warmUp = buildDrillSection(listReadings('warm_up'));
  const main = buildMainSection(listReadings('main'));
  const coolDown = buildDrillSection(listReadings('cool_down'));

  const errors = [title, description, warmUp, main, coolDown]
    .flatMap((part) => part.errors)
    .sort((first, second) => first.lineNumber - second.lineNumber);
  if (main.blocks.length === 0 && errors.length === 0) {
    errors.push(createGeneralError('missing_movements', 'Add a movement, like “10 push-ups”.'));
  }

  return {
    title: title.text,
    description: description.text,
    format: main.format,
    formatParams: main.formatParams,
    warmUpBlocks: warmUp.blocks,
    blocks: main.blocks,
    coolDownBlocks: coolDown.blocks,
    lines: describeLines(readings, errors),
    errors,
    warnings: main.warnings,
  };
}
