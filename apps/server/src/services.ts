import type { Store } from '@coached/domain/entitlement';
import type pg from 'pg';
import { createDatabase, type Database } from './database/database.ts';
import { createAccessTokens, type AccessTokens } from './features/auth/accessTokens.ts';
import type { StoreVerifier } from './features/subscriptions/storeVerifier.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mail/mailer.ts';

/** What an entry point hands in. */
export type ServerDependencies = {
  pool: pg.Pool;
  logger: Logger;
  clock: { getNowMs(): number };
  /** Signs access tokens and keys the hashes of sign-in codes. */
  tokenSecret: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  mailer: Mailer;
  /** A store without a verifier refuses purchases. */
  storeVerifiers: Partial<Record<Store, StoreVerifier>>;
};

/** The dependencies and the objects that routes and jobs share. */
export type Services = ServerDependencies & {
  /** Bypasses row-level security. */
  database: Database;
  accessTokens: AccessTokens;
};

export async function createServices(dependencies: ServerDependencies): Promise<Services> {
  return {
    ...dependencies,
    database: createDatabase(dependencies.pool),
    accessTokens: await createAccessTokens(dependencies.tokenSecret),
  };
}
