import {
  deleteScheduleEntryEndpoint,
  saveScheduleEntryEndpoint,
  scheduledWorkoutSchema,
} from '@coached/api/endpoints/schedule';
import reject from 'lodash/reject';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import type { Account } from '../../account/account.ts';
import { defineWrite, type Write } from '../../sync/write.ts';
import {
  enqueueWrite,
  isEntryOf,
  isPendingEntry,
  removeWrite,
  writeQueueAtom,
} from '../../sync/writeQueue.ts';
import { syncedScheduleAtom } from './syncedSchedule.ts';

export const saveScheduleEntryWrite = defineWrite({
  kind: 'save_schedule_entry',
  inputSchema: scheduledWorkoutSchema,
  describe: ({ workout }) => `Schedule “${workout.title}”`,
  async send({ apiClient, store }, { id, workoutId, startsAt, reminderMin }) {
    const entry = await apiClient.call(saveScheduleEntryEndpoint, {
      params: { entryId: id },
      body: { workoutId, startsAt, reminderMin },
    });
    store.set(syncedScheduleAtom, unionBy([entry], store.get(syncedScheduleAtom), 'id'));
  },
});

export const deleteScheduleEntryWrite = defineWrite({
  kind: 'delete_schedule_entry',
  inputSchema: z.object({ id: z.uuid(), title: z.string() }),
  describe: ({ title }) => `Remove “${title}” from the calendar`,
  async send({ apiClient, store }, { id }) {
    await apiClient.call(deleteScheduleEntryEndpoint, { params: { entryId: id } });
    store.set(syncedScheduleAtom, reject(store.get(syncedScheduleAtom), { id }));
  },
});

export const scheduleWrites: Write[] = [saveScheduleEntryWrite, deleteScheduleEntryWrite];

/** Also discards the refused saves of the same entry, which would otherwise hide this change. */
export function enqueueScheduleWrite<Input extends { id: string }>(
  account: Account,
  write: Write<Input>,
  input: NoInfer<Input>,
): void {
  enqueueWrite(account, write, input);
  for (const queued of account.store.get(writeQueueAtom)) {
    const isSameEntry = isEntryOf(saveScheduleEntryWrite, queued) && queued.input.id === input.id;
    if (isSameEntry && !isPendingEntry(queued)) {
      removeWrite(account, queued.id);
    }
  }
}
