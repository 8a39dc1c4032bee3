import type { ScheduledWorkout } from '@coached/api/endpoints/schedule';
import { calculateScheduleStatus, type ScheduleStatus } from '@coached/domain/schedule';
import { getLocalDateTime, type LocalDateTime } from '@coached/domain/zonedTime';
import { atom } from 'jotai';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { timezoneAtom, todayAtom } from '../../account/timeAtoms.ts';
import { isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import { deleteScheduleEntryWrite, saveScheduleEntryWrite } from './scheduleWrites.ts';
import { syncedScheduleAtom } from './syncedSchedule.ts';

/** `start` is `startsAt` in the device's time zone. */
export type CalendarEntry = ScheduledWorkout & { start: LocalDateTime; status: ScheduleStatus };

/** The server's entries with the queued writes applied. */
const scheduledWorkoutsAtom = atom((get) => {
  let entries = get(syncedScheduleAtom);
  for (const write of get(writeQueueAtom)) {
    if (isEntryOf(saveScheduleEntryWrite, write)) {
      entries = unionBy([write.input], entries, 'id');
    } else if (isEntryOf(deleteScheduleEntryWrite, write)) {
      entries = reject(entries, { id: write.input.id });
    }
  }
  return entries;
});

/** The member's schedule, earliest first. */
export const scheduleAtom = atom((get): CalendarEntry[] => {
  const logs = get(logsAtom);
  const today = get(todayAtom);
  const timezone = get(timezoneAtom);
  return sortBy(get(scheduledWorkoutsAtom), 'startsAt', 'id').map((entry) => ({
    ...entry,
    start: getLocalDateTime(Date.parse(entry.startsAt), timezone),
    status: calculateScheduleStatus(entry, { logs, today, timezone }),
  }));
});

export const plannedEntriesAtom = atom((get) =>
  get(scheduleAtom).filter(({ status }) => status === 'planned'),
);
