import { durationTextSchema, numberTextSchema, toDurationText } from '@coached/domain/numberText';
import { workoutFormatSchema, type WorkoutFormat } from '@coached/domain/trainingOptions';
import { formatParamsSchema, type FormatParams } from '@coached/domain/workoutTiming';
import { z } from 'zod';

/** The format and its settings as the coach typed them. */
export const timingDraftSchema = z.object({
  format: workoutFormatSchema.nullable(),
  settings: z.partialRecord(formatParamsSchema.keyof(), z.string()),
});
export type TimingDraft = z.infer<typeof timingDraftSchema>;

type SettingField = {
  name: keyof FormatParams;
  label: string;
  /** The unit of a plain number. A field with a unit also accepts `m:ss`. */
  timeUnit?: 'min' | 's';
  placeholder?: string;
};

const ROUNDS_FIELD: SettingField = { name: 'rounds', label: 'Rounds' };
const CAP_FIELD: SettingField = {
  name: 'capSec',
  label: 'Time cap',
  timeUnit: 'min',
  placeholder: 'None',
};
const REST_FIELD: SettingField = {
  name: 'restSec',
  label: 'Rest',
  timeUnit: 's',
  placeholder: 'None',
};

const SETTING_FIELDS_BY_FORMAT: Record<WorkoutFormat, SettingField[]> = {
  amrap: [{ name: 'capSec', label: 'Duration', timeUnit: 'min' }],
  emom: [
    { name: 'intervalSec', label: 'Every', timeUnit: 'min' },
    { name: 'rounds', label: 'Intervals' },
  ],
  for_time: [
    { ...ROUNDS_FIELD, placeholder: '1' },
    { ...REST_FIELD, label: 'Rest per round' },
    CAP_FIELD,
  ],
  circuit: [ROUNDS_FIELD, { name: 'workSec', label: 'Work', timeUnit: 's' }, REST_FIELD],
  ladder: [
    { name: 'ladderStart', label: 'First rung' },
    { name: 'ladderStep', label: 'Step' },
    { name: 'ladderEnd', label: 'Last rung' },
    CAP_FIELD,
  ],
};

export function listSettingFields(format: WorkoutFormat | null): SettingField[] {
  return format === null ? [] : SETTING_FIELDS_BY_FORMAT[format];
}

export function parseSettingText(
  { timeUnit }: SettingField,
  text: string,
): z.ZodSafeParseResult<number | null> {
  if (timeUnit === undefined) {
    return numberTextSchema.safeParse(text);
  }
  const [minutes, seconds = ''] =
    timeUnit === 'min' || text.includes(':') ? text.split(/:(.*)/) : ['', text];
  return durationTextSchema.safeParse({ minutes, seconds });
}

function toSettingText({ timeUnit }: SettingField, value: number | undefined): string {
  if (value === undefined || timeUnit !== 'min') {
    return String(value ?? '');
  }
  const { minutes, seconds } = toDurationText(value);
  return seconds === '00' ? minutes : `${minutes}:${seconds}`;
}

export function toTimingDraft(
  format: WorkoutFormat | null,
  formatParams: FormatParams,
): TimingDraft {
  const settings: TimingDraft['settings'] = {};
  for (const field of listSettingFields(format)) {
    settings[field.name] = toSettingText(field, formatParams[field.name]);
  }
  return { format, settings };
}
