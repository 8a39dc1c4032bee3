import type pg from 'pg';
import { createDatabase, type Database } from './database/database.ts';
import { createAccessTokens, type AccessTokens } from './features/auth/accessTokens.ts';
import { createLiveEvents, type LiveEvents } from './features/live/liveEvents.ts';
import type { PushSenders } from './features/push/pushSender.ts';
import type { StoreVerifiers } from './features/subscriptions/storeVerifier.ts';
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
  /** Receives members' reports. Without it they are only stored. */
  operatorEmail: string | null;
  storeVerifiers: StoreVerifiers;
  pushSenders: PushSenders;
  /** The studio's build output. Null when Vite serves the studio. */
  studioDirectory: string | null;
};

/** The dependencies and the objects that routes and jobs share. */
export type Services = ServerDependencies & {
  /** Bypasses row-level security. */
  database: Database;
  accessTokens: AccessTokens;
  liveEvents: LiveEvents;
};

export function createServices(dependencies: ServerDependencies): Services {
  return {
    ...dependencies,
    database: createDatabase(dependencies.pool),
    accessTokens: createAccessTokens(dependencies.tokenSecret),
    liveEvents: createLiveEvents(dependencies.pool, dependencies.logger),
  };
}
