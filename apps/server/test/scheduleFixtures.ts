import { randomUUID } from 'node:crypto';
import {
  deleteScheduleEntryEndpoint,
  listScheduleEndpoint,
  saveScheduleEntryEndpoint,
} from '@coached/api/endpoints/schedule';

/** The default is 18:00 UTC on the day on which the test clock starts, with a 15-minute reminder. */
export function scheduleWorkout(user, { id = randomUUID(), ...fields }) {
  return user.call(saveScheduleEntryEndpoint, {
    params: { entryId: id },
    body: { startsAt: '2027-01-13T18:00:00Z', reminderMin: 15, ...fields },
  });
}

export function deleteScheduleEntry(user, { id }) {
  return user.call(deleteScheduleEntryEndpoint, { params: { entryId: id } });
}

export async function listSchedule(user, query = {}) {
  return (await user.call(listScheduleEndpoint, { query })).items;
}
