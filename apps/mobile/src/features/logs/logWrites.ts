import { deleteLogEndpoint, editLogEndpoint, saveLogEndpoint } from '@coached/api/endpoints/logs';
import { hasErrorCode } from '@coached/api/errors';
import { logChangesSchema, workoutLogSchema } from '@coached/domain/workoutLog';
import type { z } from 'zod';
import { defineWrite, type Write } from '../../sync/write.ts';
import type { WriteEntry } from '../../sync/writeQueue.ts';
import { storeLogUpdates } from './syncedLogs.ts';

const logReferenceSchema = workoutLogSchema.pick({ clientId: true, title: true });

export const saveLogWrite = defineWrite({
  kind: 'save_log',
  inputSchema: workoutLogSchema,
  describe: ({ title }) => `Log “${title}”`,
  async send(account, body) {
    const log = await account.apiClient.call(saveLogEndpoint, { body }).catch((error: unknown) => {
      // An earlier attempt succeeded, and another device has deleted the log since.
      if (hasErrorCode(error, 'log_deleted')) {
        return null;
      }
      throw error;
    });
    storeLogUpdates(account, [{ clientId: body.clientId, log }]);
  },
});

export const editLogWrite = defineWrite({
  kind: 'edit_log',
  inputSchema: logReferenceSchema.extend({ changes: logChangesSchema }),
  describe: ({ title }) => `Edit the log “${title}”`,
  async send(account, { clientId, changes }) {
    const log = await account.apiClient.call(editLogEndpoint, {
      params: { clientId },
      body: changes,
    });
    storeLogUpdates(account, [{ clientId, log }]);
  },
});

export const deleteLogWrite = defineWrite({
  kind: 'delete_log',
  inputSchema: logReferenceSchema,
  describe: ({ title }) => `Delete the log “${title}”`,
  async send(account, { clientId }) {
    await account.apiClient
      .call(deleteLogEndpoint, { params: { clientId } })
      .catch((error: unknown) => {
        // The server never stored a log whose save it refused.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      });
    storeLogUpdates(account, [{ clientId, log: null }]);
  },
});

const LOG_WRITES: readonly Write[] = [saveLogWrite, editLogWrite, deleteLogWrite];

/** A queued save, edit or deletion of a log. */
export type LogWriteEntry = WriteEntry<z.infer<typeof logReferenceSchema>>;

export function findLogWrite(entry: WriteEntry): Write | null {
  return LOG_WRITES.find(({ kind }) => kind === entry.kind) ?? null;
}

export function isLogWriteEntry(entry: WriteEntry): entry is LogWriteEntry {
  return findLogWrite(entry) !== null;
}
