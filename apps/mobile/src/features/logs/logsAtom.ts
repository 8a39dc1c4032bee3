import { applyLogChanges } from '@coached/domain/buildLog';
import { compareLogs, type WorkoutLog } from '@coached/domain/workoutLog';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import isEqual from 'lodash/isEqual';
import { isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';
import { deleteLogWrite, editLogWrite, isLogWriteEntry, saveLogWrite } from './logWrites.ts';
import { syncedLogsAtom } from './syncedLogs.ts';

/** Keeps its identity while other entries change, so that figures are not derived again. */
export const logWriteEntriesAtom = selectAtom(
  writeQueueAtom,
  (entries) => entries.filter(isLogWriteEntry),
  isEqual,
);

/** The member's logs, newest first: the server's, with the queued writes applied. */
export const logsAtom = atom((get) => {
  const logByClientId: Record<string, WorkoutLog | null> = { ...get(syncedLogsAtom).logByClientId };
  for (const entry of get(logWriteEntriesAtom)) {
    if (isEntryOf(saveLogWrite, entry) && !(entry.input.clientId in logByClientId)) {
      logByClientId[entry.input.clientId] = entry.input;
    } else if (isEntryOf(editLogWrite, entry)) {
      const log = logByClientId[entry.input.clientId];
      logByClientId[entry.input.clientId] = log ? applyLogChanges(log, entry.input.changes) : null;
    } else if (isEntryOf(deleteLogWrite, entry)) {
      logByClientId[entry.input.clientId] = null;
    }
  }
  return Object.values(logByClientId)
    .filter((log) => log !== null)
    .sort((first, second) => compareLogs(second, first));
});
