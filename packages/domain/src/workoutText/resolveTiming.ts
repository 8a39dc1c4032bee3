import { formatDuration } from '../duration.ts';
import { FORMAT_LABELS, type WorkoutFormat } from '../trainingOptions.ts';
import { workoutTimingSchema, type FormatParams } from '../workoutTiming.ts';
import { checkSettings } from './checkSettings.ts';
import type { Setting, SettingValues } from './settingRules.ts';
import type { Span } from './sourceLines.ts';
import { createError, type TextError } from './textErrors.ts';

export type Timing = {
  format: WorkoutFormat | null;
  formatParams: FormatParams;
  errors: TextError[];
};

type NumericSettingName = Exclude<
  keyof SettingValues,
  'format' | 'isUntimed' | 'rungReps' | 'sequenceMarker'
>;

/** A value with the text that it came from. */
type Param = { value: number; span: Span };
type Resolution = { params: Partial<Record<keyof FormatParams, Param>>; error?: TextError };

const DEFAULT_INTERVAL_SEC = 60;

const EXAMPLE_BY_FORMAT: Record<WorkoutFormat, string> = {
  amrap: 'a length, like “AMRAP 12”',
  emom: 'a length, like “EMOM 12” or “Every 2:00 for 5 rounds”',
  for_time: 'rounds, like “3 rounds for time”',
  circuit: 'rounds and a work time, like “4 rounds 40s on / 20s off”',
  ladder: 'its reps, like “21-15-9”',
};

function findParam(
  settings: readonly Setting[],
  ...names: NumericSettingName[]
): Param | undefined {
  for (const { value: values, span } of settings) {
    const value = names.map((name) => values[name]).find((candidate) => candidate !== undefined);
    if (value !== undefined) {
      return { value, span };
    }
  }
  return undefined;
}

/** A ladder is done for time, and rounds without any clock fit no format but For Time. */
function findFormat(settings: readonly Setting[]): { format: WorkoutFormat; span: Span } | null {
  const formats = settings.flatMap(({ value: { format }, span }) =>
    format ? [{ format, span }] : [],
  );
  const [first] = formats;
  if (first?.format === 'for_time') {
    return formats.find(({ format }) => format === 'ladder') ?? first;
  }
  const rounds = findParam(settings, 'rounds');
  return first ?? (rounds ? { format: 'for_time', span: rounds.span } : null);
}

function resolveEmom(settings: readonly Setting[], span: Span, blockCount: number): Resolution {
  const intervalSec = findParam(settings, 'intervalSec') ?? { value: DEFAULT_INTERVAL_SEC, span };
  const statedRounds = findParam(settings, 'rounds', 'setCount');
  const total = findParam(settings, 'totalSec');
  if (!total) {
    return { params: { intervalSec, rounds: statedRounds } };
  }

  const rounds = { value: total.value / intervalSec.value, span: total.span };
  const length = formatDuration(total.value);
  if (!Number.isInteger(rounds.value)) {
    const message = `${length} doesn’t divide into intervals of ${formatDuration(intervalSec.value)}.`;
    return {
      params: { intervalSec },
      error: createError('conflicting_settings', total.span, message),
    };
  }
  // "EMOM 12 (4 rounds)" counts passes through three movements.
  if (
    statedRounds &&
    ![statedRounds.value, statedRounds.value * blockCount].includes(rounds.value)
  ) {
    const message = `These rounds don’t add up to ${length}.`;
    return {
      params: { intervalSec, rounds },
      error: createError('conflicting_settings', statedRounds.span, message),
    };
  }
  return { params: { intervalSec, rounds } };
}

function resolveLadder(settings: readonly Setting[]): Resolution {
  const capSec = findParam(settings, 'capSec');
  const ladder = settings.find(({ value }) => value.rungReps);
  if (!ladder) {
    return { params: { capSec } };
  }

  const {
    span,
    value: { rungReps = [] },
  } = ladder;
  const steps = rungReps.flatMap((reps, index) => {
    const nextReps = rungReps[index + 1] ?? null;
    return reps === null || nextReps === null ? [] : [nextReps - reps];
  });
  const [step = 0] = steps;
  if (step === 0 || steps.some((otherStep) => otherStep !== step)) {
    const message = 'A ladder goes up or down by the same number of reps each time, like 21-15-9.';
    return { params: { capSec }, error: createError('unsupported_structure', span, message) };
  }
  return {
    params: {
      ladderStart: { value: rungReps[0] ?? 0, span },
      ladderStep: { value: step, span },
      ladderEnd: { value: rungReps.at(-1) ?? 0, span },
      capSec,
    },
  };
}

function resolveParams(
  format: WorkoutFormat,
  span: Span,
  settings: readonly Setting[],
  blockCount: number,
): Resolution {
  const rounds = findParam(settings, 'rounds', 'setCount');
  switch (format) {
    case 'amrap':
      return { params: { capSec: findParam(settings, 'totalSec', 'capSec') } };
    case 'emom':
      return resolveEmom(settings, span, blockCount);
    case 'for_time':
      return {
        params: {
          rounds: rounds ?? { value: 1, span },
          restSec: findParam(settings, 'roundRestSec', 'restSec'),
          capSec: findParam(settings, 'capSec'),
        },
      };
    case 'circuit':
      return {
        params: {
          rounds: rounds ?? findParam(settings, 'defaultRounds'),
          workSec: findParam(settings, 'workSec'),
          restSec: findParam(settings, 'movementRestSec', 'restSec'),
        },
      };
    case 'ladder':
      return resolveLadder(settings);
  }
}

/** Combines the `settings` of the main part, which has `blockCount` movements. */
export function resolveTiming(settings: readonly Setting[], blockCount: number): Timing {
  const statedFormat = findFormat(settings);
  if (!statedFormat) {
    return { format: null, formatParams: {}, errors: [] };
  }

  const { format, span } = statedFormat;
  const { params, error } = resolveParams(format, span, settings, blockCount);
  const statedParams = Object.entries<Param | undefined>(params).flatMap(([name, param]) =>
    param ? [{ name, ...param }] : [],
  );
  const formatParams: FormatParams = Object.fromEntries(
    statedParams.map(({ name, value }) => [name, value]),
  );
  const errors = checkSettings(format, settings);
  if (error) {
    return { format, formatParams, errors: [...errors, error] };
  }

  const issues = workoutTimingSchema.safeParse({ format, formatParams }).error?.issues ?? [];
  const missingMessage = `This ${FORMAT_LABELS[format]} needs ${EXAMPLE_BY_FORMAT[format]}.`;
  const schemaErrors = issues.map(({ path, message }) => {
    const param = statedParams.find(({ name }) => name === path.at(-1));
    return param
      ? createError('out_of_range', param.span, message)
      : createError('missing_setting', span, missingMessage);
  });
  const errorByMessage = new Map(
    schemaErrors.map((schemaError) => [schemaError.message, schemaError]),
  );
  return { format, formatParams, errors: [...errors, ...errorByMessage.values()] };
}
