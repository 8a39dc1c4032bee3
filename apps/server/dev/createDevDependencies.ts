import { createPool } from '../src/database/database.ts';
import { createLogger } from '../src/logger.ts';
import type { ServerDependencies } from '../src/services.ts';
import { createFakeStoreVerifier } from './fakes/fakeStoreVerifier.ts';

type DevOptions = Pick<ServerDependencies, 'clock' | 'mailer'> & Partial<ServerDependencies>;

/** Returns the dependencies of the development server and of tests: real PostgreSQL, fake stores. */
export function createDevDependencies(
  databaseUrl: string,
  options: DevOptions,
): ServerDependencies {
  const logger = options.logger ?? createLogger('error');
  const storeVerifier = createFakeStoreVerifier(options.clock);
  return {
    pool: createPool(databaseUrl, logger),
    logger,
    tokenSecret: 'development-only-token-secret-0123456789',
    trustedProxyCount: 0,
    storeVerifiers: { app_store: storeVerifier, google_play: storeVerifier },
    pushSenders: {},
    operatorEmail: 'operator@example.com',
    studioDirectory: null,
    ...options,
  };
}
