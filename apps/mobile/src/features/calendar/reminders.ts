import { formatWorkoutSummary, joinDetails } from '@coached/domain/formatWorkout';
import { findReminderTimeMs } from '@coached/domain/schedule';
import { formatLocalTime } from '@coached/domain/zonedTime';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { Account } from '../../account/account.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Reminder } from '../../platform/reminderScheduler.ts';
import { profileAtom } from '../profile/profileState.ts';
import { refreshReminderPermission, reminderPermissionAtom } from './reminderPermission.ts';
import { plannedEntriesAtom, type CalendarEntry } from './scheduleAtom.ts';

export const areRemindersMutedAtom = atom(
  (get) => get(profileAtom)?.mutedNotificationTypes.includes('reminder') ?? false,
);

/** Keeps its identity while the entries are equal, so that an unrelated log rebuilds nothing. */
const remindedEntriesAtom = selectAtom(
  atom((get) => (get(areRemindersMutedAtom) ? [] : get(plannedEntriesAtom))),
  (entries) => entries,
  isEqual,
);

function findReminder(entry: CalendarEntry, { clock, device }: Platform): Reminder | null {
  const fireAtMs = findReminderTimeMs(entry, clock.getNowMs());
  if (fireAtMs === null) {
    return null;
  }
  const { id, workoutId, workout, start } = entry;
  // Android can deliver a reminder late, when "in 15 minutes" would be wrong.
  const timeText = formatLocalTime(start.time, device.uses24HourClock());
  const body = joinDetails([`Starts at ${timeText}`, formatWorkoutSummary(workout)]);
  return { id, workoutId, fireAtMs, title: workout.title, body };
}

function replaceReminders(
  { reminderScheduler, crashReporter }: Platform,
  reminders: readonly Reminder[],
): void {
  reminderScheduler
    .replaceReminders(reminders)
    .catch((error: unknown) => crashReporter.recordError(error));
}

export function cancelReminders(platform: Platform): void {
  replaceReminders(platform, []);
}

/**
 * Keeps the system's pending reminders equal to the local schedule. Returns the function that stops
 * this. Stopping cancels nothing, because reminders must outlive the app's process.
 */
export function startReminderUpdates(account: Account): () => void {
  const { store, platform } = account;

  function rebuildReminders(): void {
    const entries = store.get(remindedEntriesAtom);
    const reminders = entries.flatMap((entry) => findReminder(entry, platform) ?? []);
    replaceReminders(platform, sortBy(reminders, 'fireAtMs'));
  }

  function handleForegroundChange(isInForeground: boolean): void {
    if (isInForeground) {
      refreshReminderPermission(account);
      rebuildReminders();
    }
  }

  const cleanups = [
    store.sub(remindedEntriesAtom, rebuildReminders),
    // The system may have refused the reminders that were scheduled before permission was granted.
    store.sub(reminderPermissionAtom, rebuildReminders),
    platform.device.subscribeToForeground(handleForegroundChange),
  ];
  handleForegroundChange(true);
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
