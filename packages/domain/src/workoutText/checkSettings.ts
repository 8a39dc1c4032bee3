import { FORMAT_LABELS, type WorkoutFormat } from '../trainingOptions.ts';
import type { Setting, SettingValues } from './settingRules.ts';
import { getSpanText } from './sourceLines.ts';
import { createErrorWithNoteFix, type TextError } from './textErrors.ts';

type SettingName = keyof SettingValues;

/** The settings that each format accepts. The names in one group state the same value. */
const SETTING_GROUPS_BY_FORMAT: Record<WorkoutFormat, SettingName[][]> = {
  amrap: [['totalSec', 'capSec']],
  emom: [['intervalSec'], ['totalSec'], ['rounds', 'setCount']],
  for_time: [['rounds', 'setCount'], ['roundRestSec', 'restSec'], ['capSec']],
  circuit: [['rounds', 'setCount'], ['workSec'], ['movementRestSec', 'restSec']],
  ladder: [['rungReps'], ['capSec']],
};

const SETTING_LABELS: [SettingName, string][] = [
  ['capSec', 'a time cap'],
  ['totalSec', 'a fixed length'],
  ['rounds', 'a number of rounds'],
  ['setCount', 'sets'],
  ['isUntimed', 'untimed rounds'],
  ['restSec', 'a timed rest'],
  ['roundRestSec', 'a separate rest between rounds'],
  ['movementRestSec', 'a rest between movements'],
];

function describeConflict({ span }: Setting): string {
  return `This contradicts “${getSpanText(span)}” on line ${span.line.lineNumber}. Keep one of them.`;
}

/** Returns an error for each of `settings` that contradicts `format` or an earlier setting. */
export function checkSettings(format: WorkoutFormat, settings: readonly Setting[]): TextError[] {
  const groups = SETTING_GROUPS_BY_FORMAT[format];
  const unsupportedLabels = SETTING_LABELS.filter(([name]) => !groups.flat().includes(name));
  const messageBySetting = new Map<Setting, string>();

  for (const names of groups) {
    const statements = settings.flatMap((setting) =>
      names.flatMap((name) =>
        setting.value[name] === undefined ? [] : [{ setting, text: String(setting.value[name]) }],
      ),
    );
    const [first] = statements;
    for (const { setting, text } of statements) {
      if (first && text !== first.text) {
        messageBySetting.set(setting, describeConflict(first.setting));
      }
    }
  }

  for (const setting of settings) {
    const { format: statedFormat = format } = setting.value;
    const label = unsupportedLabels.find(([name]) => setting.value[name] !== undefined)?.[1];
    if (statedFormat !== format && !(statedFormat === 'for_time' && format === 'ladder')) {
      messageBySetting.set(
        setting,
        `A workout has one format, and this one is already ${FORMAT_LABELS[format]}.`,
      );
    } else if (label !== undefined) {
      messageBySetting.set(setting, `${FORMAT_LABELS[format]} workouts can’t have ${label}.`);
    }
  }

  return [...messageBySetting].map(([{ span }, message]) =>
    createErrorWithNoteFix('conflicting_settings', span, message),
  );
}
