import type { FastifyPluginCallback } from 'fastify';
import { createServer, type Server } from './createServer.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import type { ServerDependencies } from './services.ts';

export type RunningServer = Server & {
  url: string;
  /** Waits for running requests and jobs, then closes the push senders and the pool. */
  stop: () => Promise<void>;
};

/** Listens and runs jobs. The database must already be prepared. */
export async function startServer(
  dependencies: ServerDependencies,
  address: { host: string; port: number },
  plugins: FastifyPluginCallback[] = [],
): Promise<RunningServer> {
  const server = await createServer(dependencies);
  for (const plugin of plugins) {
    await server.http.register(plugin);
  }
  const url = await server.http.listen(address);
  const jobRunner = await startJobRunner(server.services);
  return {
    ...server,
    url,
    stop: async () => {
      // `close` ends only the idle connections. The others must not stay open after their response.
      server.http.server.keepAliveTimeout = 1;
      await Promise.all([server.http.close(), jobRunner.stop()]);
      for (const sender of Object.values(dependencies.pushSenders)) {
        await sender.close?.();
      }
      await dependencies.pool.end();
    },
  };
}
