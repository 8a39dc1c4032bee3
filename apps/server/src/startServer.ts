import { createServer, type Server } from './createServer.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import type { ServerDependencies } from './services.ts';

export type RunningServer = Server & {
  url: string;
  /** Waits for running requests and jobs, then ends the pool. */
  stop: () => Promise<void>;
};

/** Listens and runs jobs. The database must already be prepared. */
export async function startServer(
  dependencies: ServerDependencies,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const server = await createServer(dependencies);
  const url = await server.http.listen(address);
  const jobRunner = await startJobRunner(server.services);
  return {
    ...server,
    url,
    stop: async () => {
      await jobRunner.stop();
      await server.http.close();
      await dependencies.pool.end();
    },
  };
}
