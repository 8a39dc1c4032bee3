import { startServerProcess } from '@coached/server/test/remote/startServerProcess';

export default async function startServer() {
  globalThis.stopServerProcess = await startServerProcess();
}
