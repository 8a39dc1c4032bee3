import { MAX_BLOCK_COUNT, type Block, type TimedBlock } from '../workout.ts';
import { checkMainPart, listWarnings } from './checkMainPart.ts';
import type { Entry } from './readEntry.ts';
import type { LineReading } from './readLine.ts';
import { resolveTiming, type Timing } from './resolveTiming.ts';
import type { Setting } from './settingRules.ts';
import {
  createError,
  createErrorWithNoteFix,
  createFix,
  createNoteFix,
  type TextError,
} from './textErrors.ts';

function listEntryErrors(entries: readonly Entry[]): TextError[] {
  const errors = entries.flatMap((entry) => entry.errors);
  const extraEntry = entries[MAX_BLOCK_COUNT];
  const message = `Use at most ${MAX_BLOCK_COUNT} movements.`;
  return extraEntry
    ? [...errors, createErrorWithNoteFix('too_many_movements', extraEntry.span, message)]
    : errors;
}

/** The sets of "5x3 back squat" are the rounds of a workout that has no other movement. */
function listSetSettings(entries: readonly Entry[]): Setting[] {
  const [entry] = entries;
  if (!entry || entry.setCount === null || entries.length > 1) {
    return [];
  }
  return [{ span: entry.span, value: { setCount: entry.setCount } }];
}

export function buildMainSection(
  readings: readonly LineReading[],
): Timing & { blocks: Block[]; warnings: TextError[] } {
  const entries = readings.flatMap((reading) => reading.entries);
  const settings = [
    ...readings.flatMap((reading) => reading.settings),
    ...listSetSettings(entries),
  ];
  const timing = resolveTiming(settings, entries.length);
  return {
    ...timing,
    warnings: listWarnings({ entries, settings, timing }),
    blocks: entries.flatMap(({ block }) => block ?? []),
    errors: [
      ...listEntryErrors(entries),
      ...timing.errors,
      ...checkMainPart({ entries, settings, timing }),
    ],
  };
}

function checkDrill({ span, movement, block, setCount }: Entry): TextError[] {
  if (!movement || (block?.seconds !== undefined && setCount === null)) {
    return [];
  }
  const timedText = `30 s ${movement.name}${block?.isPerSide ? ' each side' : ''}`;
  const message = 'Warm-up and cool-down movements each need one time, like “30 s”.';
  return [
    createError('missing_quantity', span, message, [
      createFix(span, timedText),
      createNoteFix(span),
    ]),
  ];
}

/** Builds a warm-up or a cool-down. */
export function buildDrillSection(readings: readonly LineReading[]): {
  blocks: TimedBlock[];
  errors: TextError[];
} {
  const entries = readings.flatMap((reading) => reading.entries);
  const message = 'A warm-up or cool-down runs once through its timed movements.';
  const settingErrors = readings
    .flatMap((reading) => reading.settings)
    .filter(({ value }) => value.sequenceMarker !== 'then')
    .map(({ span }) => createErrorWithNoteFix('unsupported_structure', span, message));
  return {
    blocks: entries.flatMap(({ block }) =>
      block?.seconds === undefined ? [] : [{ ...block, seconds: block.seconds }],
    ),
    errors: [...listEntryErrors(entries), ...entries.flatMap(checkDrill), ...settingErrors],
  };
}
