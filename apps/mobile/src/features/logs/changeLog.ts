import { applyLogChanges } from '@coached/domain/buildLog';
import { logChangesSchema, type LogChanges, type WorkoutLog } from '@coached/domain/workoutLog';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { Account } from '../../account/account.ts';
import { enqueueWrite, isEntryOf, isPendingEntry, removeWrite } from '../../sync/writeQueue.ts';
import { logWriteEntriesAtom } from './logsAtom.ts';
import { deleteLogWrite, editLogWrite, saveLogWrite, type LogWriteEntry } from './logWrites.ts';

const EDITABLE_FIELD_NAMES = logChangesSchema.keyof().options;

function listFailedEntries({ store }: Account, { clientId }: WorkoutLog): LogWriteEntry[] {
  return store
    .get(logWriteEntriesAtom)
    .filter((entry) => entry.input.clientId === clientId && !isPendingEntry(entry));
}

function removeFailedEntries(account: Account, log: WorkoutLog): void {
  for (const { id } of listFailedEntries(account, log)) {
    removeWrite(account, id);
  }
}

/**
 * Queues only the fields that differ from `log`, so another device's edit of the rest survives.
 * The new write includes and replaces the refused writes of `log`, which the edit may correct.
 */
export function editLog(account: Account, log: WorkoutLog, fields: LogChanges): void {
  const editedLog = applyLogChanges(log, fields);
  const failedEntries = listFailedEntries(account, log);
  const failedEdits = failedEntries.filter((entry) => isEntryOf(editLogWrite, entry));
  const changedNames = EDITABLE_FIELD_NAMES.filter(
    (name) =>
      !isEqual(log[name], editedLog[name]) ||
      failedEdits.some(({ input }) => name in input.changes),
  );

  if (failedEntries.some((entry) => isEntryOf(saveLogWrite, entry))) {
    enqueueWrite(account, saveLogWrite, editedLog);
  } else if (changedNames.length > 0) {
    const { clientId, title } = editedLog;
    enqueueWrite(account, editLogWrite, {
      clientId,
      title,
      changes: pick(editedLog, changedNames),
    });
  }
  removeFailedEntries(account, log);
}

export function deleteLog(account: Account, log: WorkoutLog): void {
  enqueueWrite(account, deleteLogWrite, log);
  removeFailedEntries(account, log);
}
