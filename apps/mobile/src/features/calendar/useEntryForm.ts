import { HOUR_MS } from '@coached/domain/duration';
import { formatLocalDate, localDateSchema, type LocalDate } from '@coached/domain/localDate';
import { scheduleEntrySchema } from '@coached/domain/schedule';
import { workoutSchema, type Workout } from '@coached/domain/workout';
import {
  formatLocalTime,
  getInstantMs,
  getLocalDateTime,
  toTimestamp,
  type LocalDateTime,
} from '@coached/domain/zonedTime';
import { useState } from 'react';
import { z } from 'zod';
import { useAccount, type Account } from '../../account/account.ts';
import { deviceTimeAtom, timezoneAtom, todayAtom } from '../../account/timeAtoms.ts';
import { useForm, type Form } from '../../forms/useForm.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { requestReminderPermission } from './reminderPermission.ts';
import { areRemindersMutedAtom } from './reminders.ts';
import type { CalendarEntry } from './scheduleAtom.ts';
import { enqueueScheduleWrite, saveScheduleEntryWrite } from './scheduleWrites.ts';

const DEFAULT_TIME = '18:00';
const DEFAULT_REMINDER_MIN = 15;

const entryFormSchema = scheduleEntrySchema.pick({ id: true, reminderMin: true }).extend({
  workout: z.object(workoutSchema.shape, 'Choose a workout.'),
  start: z.object({ date: localDateSchema, time: z.string() }),
});
type ValidEntry = z.infer<typeof entryFormSchema>;

export type EntryForm = Form<Omit<ValidEntry, 'workout'> & { workout: Workout | null }>;

/** Returns the evening of `date` or of today, whichever is later, or else the next full hour. */
function getDefaultStart({ store }: Account, date: LocalDate | undefined): LocalDateTime {
  const { nowMs, timezone } = store.get(deviceTimeAtom);
  const today = store.get(todayAtom);
  const evening = { date: date !== undefined && date > today ? date : today, time: DEFAULT_TIME };
  if (getInstantMs(evening, timezone) > nowMs) {
    return evening;
  }
  const inOneHour = getLocalDateTime(nowMs + HOUR_MS, timezone);
  return { date: inOneHour.date, time: `${inOneHour.time.slice(0, 2)}:00` };
}

function saveEntry(account: Account, { start, ...fields }: ValidEntry): void {
  const { store, platform } = account;
  enqueueScheduleWrite(account, saveScheduleEntryWrite, {
    ...fields,
    workoutId: fields.workout.id,
    startsAt: toTimestamp(getInstantMs(start, store.get(timezoneAtom))),
  });
  const dateText = formatLocalDate(start.date, 'ddd, MMM D');
  const timeText = formatLocalTime(start.time, platform.device.uses24HourClock());
  store.set(noticeAtom, { message: `Scheduled for ${dateText} at ${timeText}.` });
  if (!store.get(areRemindersMutedAtom)) {
    requestReminderPermission(account);
  }
}

type EntryFormSource = { entry?: CalendarEntry; workout?: Workout; date?: LocalDate };

/** Edits `entry`, or else creates an entry that is prefilled with `workout` and `date`. */
export function useEntryForm({ entry, workout, date }: EntryFormSource): EntryForm {
  const account = useAccount();
  const { closeScreen } = useNavigation();
  // The id exists before Save, so a double tap saves one entry.
  const [initialValues] = useState(() => ({
    id: entry?.id ?? account.platform.createUuid(),
    workout: entry?.workout ?? workout ?? null,
    start: entry?.start ?? getDefaultStart(account, date),
    reminderMin: entry?.reminderMin ?? DEFAULT_REMINDER_MIN,
  }));
  return useForm({
    initialValues,
    schema: entryFormSchema,
    onSubmit: (fields) => {
      saveEntry(account, fields);
      closeScreen();
    },
  });
}
