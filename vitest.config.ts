import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
