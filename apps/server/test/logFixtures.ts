import { deleteLogEndpoint, editLogEndpoint, listLogsEndpoint } from '@coached/api/endpoints/logs';
import { listRecordsEndpoint } from '@coached/api/endpoints/records';

export const FOR_TIME_FIELDS = { format: 'for_time', formatParams: { rounds: 3, restSec: 0 } };

/** Returns the first page of the logs of `member`. */
export async function listLogs(member) {
  return (await member.call(listLogsEndpoint, { query: {} })).items;
}

/** Saves one log at noon UTC on each of `dates`, concurrently. */
export function saveLogsOn(member, dates: string[], fields = {}) {
  return Promise.all(
    dates.map((date) => member.saveLog({ startedAt: `${date}T12:00:00Z`, ...fields })),
  );
}

export function editLog(member, { clientId }, body) {
  return member.call(editLogEndpoint, { params: { clientId }, body });
}

export function deleteLog(member, { clientId }) {
  return member.call(deleteLogEndpoint, { params: { clientId } });
}

export async function listRecords(member) {
  return (await member.call(listRecordsEndpoint, {})).items;
}
