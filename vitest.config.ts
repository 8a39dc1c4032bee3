import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default is one worker on a 2-core machine. More than four could use up PostgreSQL's connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'packages',
          // These tests share no mutable state, so each worker loads the modules once.
          isolate: false,
          include: ['{packages,tools}/*/src/**/*.test.ts', 'apps/studio/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/{dev,src,test}/**/*.test.ts', 'dev/**/*.test.ts'],
          globalSetup: 'apps/server/test/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
