import {
  listScheduleEndpoint,
  type ScheduledWorkout,
  type ScheduleRange,
} from '@coached/api/endpoints/schedule';
import type { LocalDate } from '@coached/domain/localDate';
import { getInstantMs, toTimestamp, type Timestamp } from '@coached/domain/zonedTime';
import unionBy from 'lodash/unionBy';
import type { Account } from '../../account/account.ts';
import { timezoneAtom } from '../../account/timeAtoms.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';

/** The entries as the server last reported them. */
export const syncedScheduleAtom = createStoredAtom<ScheduledWorkout[]>('schedule', []);

function isInRange(startsAt: Timestamp, { startsFrom, startsBefore }: ScheduleRange): boolean {
  return (
    (startsFrom === undefined || startsAt >= startsFrom) &&
    (startsBefore === undefined || startsAt < startsBefore)
  );
}

async function fetchEntries(
  account: Account,
  range: ScheduleRange,
  cursor?: string,
): Promise<ScheduledWorkout[]> {
  const { items, nextCursor } = await account.apiClient.call(listScheduleEndpoint, {
    query: { ...range, cursor },
  });
  return nextCursor === null
    ? items
    : [...items, ...(await fetchEntries(account, range, nextCursor))];
}

/** Replaces the stored entries from `startDate` with the server's. `endDate` is exclusive. */
export async function syncSchedule(
  account: Account,
  startDate: LocalDate,
  endDate?: LocalDate,
): Promise<void> {
  const { store } = account;
  const getDayStart = (date: LocalDate): Timestamp =>
    toTimestamp(getInstantMs({ date, time: '00:00' }, store.get(timezoneAtom)));
  const range = {
    startsFrom: getDayStart(startDate),
    startsBefore: endDate && getDayStart(endDate),
  };

  const storedEntries = store.get(syncedScheduleAtom);
  const fetchedEntries = await fetchEntries(account, range);
  if (store.get(syncedScheduleAtom) !== storedEntries) {
    // The response may be older than the change that was stored during the request.
    return syncSchedule(account, startDate, endDate);
  }
  const otherEntries = storedEntries.filter(({ startsAt }) => !isInRange(startsAt, range));
  store.set(syncedScheduleAtom, unionBy(fetchedEntries, otherEntries, 'id'));
}
