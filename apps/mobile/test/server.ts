import { listLogsEndpoint } from '@coached/api/endpoints/logs';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';

/** The real server that all test files share. Each test creates its own users. */
export const server = connectToTestServer();

export async function listServerLogs(user) {
  return (await user.call(listLogsEndpoint, { query: {} })).items;
}
