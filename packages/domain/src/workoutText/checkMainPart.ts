import { formatDuration } from '../duration.ts';
import { countSides } from '../estimateWorkoutSeconds.ts';
import { hasQuantity } from '../workout.ts';
import { isOpeningSetting } from './assignSections.ts';
import type { Entry } from './readEntry.ts';
import type { Timing } from './resolveTiming.ts';
import type { Setting } from './settingRules.ts';
import { getLineSpan } from './sourceLines.ts';
import {
  createError,
  createErrorWithNoteFix,
  createFix,
  createNoteFix,
  createSuffixFix,
  type TextError,
} from './textErrors.ts';

type MainPart = { entries: readonly Entry[]; settings: readonly Setting[]; timing: Timing };

const FORMAT_SUGGESTIONS = ['For time', 'AMRAP 12', 'EMOM 12', '3 rounds 40s on / 20s off'];
const SET_FORMAT_SUGGESTIONS = ['Every 2:00', 'Every 3:00', 'For time'];

function checkFormat({ entries, timing }: MainPart): TextError[] {
  const [entry] = entries;
  if (timing.format !== null || !entry) {
    return [];
  }
  const { start } = entry.span.line;
  const hasSetsAsRounds = entry.setCount !== null && entries.length === 1;
  const suggestions = hasSetsAsRounds ? SET_FORMAT_SUGGESTIONS : FORMAT_SUGGESTIONS;
  const fixes = suggestions.map((text) => createFix({ start, end: start }, `${text}\n`, text));
  return [
    createError(
      'missing_format',
      entry.span,
      'Add a line that says how this workout is timed.',
      fixes,
    ),
  ];
}

function needsQuantity({ movement, block }: Entry, { entries, timing }: MainPart): boolean {
  switch (timing.format) {
    case 'for_time':
      return true;
    case 'amrap':
      return entries.length > 1;
    case 'ladder':
      // A run or a hold cannot take the reps of a rung, unless its note says what they count.
      return movement?.secondsPerRep === null && block?.note === undefined;
    default:
      return false;
  }
}

function checkEntry(entry: Entry, entryIndex: number, mainPart: MainPart): TextError[] {
  const { block, span, setCount, errors } = entry;
  const {
    format,
    formatParams: { workSec, rounds },
  } = mainPart.timing;
  if (!block || errors.length > 0) {
    return [];
  }
  if (setCount !== null && mainPart.entries.length > 1) {
    const message =
      'Sets work for a single movement. For several, write rounds above them and reps beside each.';
    return [createErrorWithNoteFix('ambiguous_quantity', span, message)];
  }
  if (!hasQuantity(block) && needsQuantity(entry, mainPart)) {
    return [
      createErrorWithNoteFix('missing_quantity', span, 'Add reps, a time, a distance or calories.'),
    ];
  }
  if (
    workSec !== undefined &&
    block.seconds !== undefined &&
    block.seconds * countSides(block) !== workSec
  ) {
    const message = `Every movement in this circuit lasts ${formatDuration(workSec)}.`;
    return [createErrorWithNoteFix('conflicting_settings', span, message)];
  }
  if (format === 'emom' && entryIndex > 0 && entryIndex === rounds) {
    const message = 'An EMOM has one movement per interval, so it ends before this one.';
    return [createErrorWithNoteFix('conflicting_settings', span, message)];
  }
  return [];
}

/** Reports a setting that applies to only some of the movements, which no format can express. */
function checkPosition(setting: Setting, { entries, timing }: MainPart): TextError[] {
  const { span, value } = setting;
  const isAfterEntry = span.start > (entries[0]?.span.start ?? Infinity);
  const isBetweenEntries = isAfterEntry && span.start < (entries.at(-1)?.span.start ?? 0);
  const isSinglePass = timing.format === 'for_time' && timing.formatParams.rounds === 1;

  if (isBetweenEntries && isOpeningSetting(setting)) {
    const message =
      'This starts a second part. Move it above all the movements, or make it a workout of its own.';
    return [createErrorWithNoteFix('unsupported_structure', span, message)];
  }
  if (
    value.restSec !== undefined &&
    timing.format === 'for_time' &&
    (isBetweenEntries || isSinglePass)
  ) {
    return [
      createErrorWithNoteFix(
        'unsupported_structure',
        span,
        'For Time workouts can only rest between rounds.',
      ),
    ];
  }
  if (value.restSec !== undefined && timing.format === 'circuit' && isAfterEntry) {
    const fixes = [createSuffixFix(span, 'between movements'), createNoteFix(span)];
    return [
      createError(
        'unsupported_structure',
        span,
        'A circuit has the same rest after every movement.',
        fixes,
      ),
    ];
  }
  const isOutsideRounds =
    value.sequenceMarker === 'buy_in_or_out' ||
    (value.sequenceMarker === 'then' && isBetweenEntries);
  if (isOutsideRounds && !isSinglePass) {
    const message = 'Every movement repeats each round, so the timer can’t run a part only once.';
    const noteFix = createNoteFix({ ...getLineSpan(span.line), start: span.start });
    return [createError('unsupported_structure', span, message, [noteFix])];
  }
  return [];
}

/** Labels such as "Min 1:" must number the movements of an EMOM in order, one each. */
function checkIntervalLabels({ entries, settings, timing }: MainPart): TextError[] {
  const labels = settings.filter(({ value }) => value.intervalNumber !== undefined);
  const [firstLabel] = labels;
  if (!firstLabel || timing.format === null) {
    return [];
  }
  if (timing.format !== 'emom') {
    const fixes = [createFix(firstLabel.span, '', 'Remove')];
    return [
      createError(
        'conflicting_settings',
        firstLabel.span,
        'Only an EMOM has numbered minutes.',
        fixes,
      ),
    ];
  }
  const misplacedLabel = labels.find(
    ({ value, span }, index) =>
      value.intervalNumber !== index + 1 ||
      span.start > (entries[index]?.span.start ?? -1) ||
      span.start < (entries[index - 1]?.span.start ?? -1),
  );
  const sharedEntry = entries.find(
    ({ span }, index) => span.start < (labels[index]?.span.start ?? Infinity),
  );
  const span = (sharedEntry ?? misplacedLabel)?.span;
  const message = 'List the minutes in order from the first, with one movement each.';
  return span ? [createErrorWithNoteFix('unsupported_structure', span, message)] : [];
}

/** Some coaches list the movements of an EMOM to mean all of them in every interval. */
export function listWarnings({ entries, settings, timing }: MainPart): TextError[] {
  const secondEntry = entries[1];
  const hasLabels = settings.some(({ value }) => value.intervalNumber !== undefined);
  if (timing.format !== 'emom' || !secondEntry || hasLabels) {
    return [];
  }
  return [
    createError(
      'alternating_movements',
      secondEntry.span,
      'These movements take turns, one per interval.',
    ),
  ];
}

/** Checks that the timer can run the movements as the text arranges them. */
export function checkMainPart(mainPart: MainPart): TextError[] {
  const knownEntries = mainPart.entries.filter(({ movement }) => movement);
  return [
    ...checkFormat(mainPart),
    ...mainPart.entries.flatMap((entry, index) => checkEntry(entry, index, mainPart)),
    ...mainPart.settings.flatMap((setting) =>
      checkPosition(setting, { ...mainPart, entries: knownEntries }),
    ),
    ...checkIntervalLabels(mainPart),
  ];
}
