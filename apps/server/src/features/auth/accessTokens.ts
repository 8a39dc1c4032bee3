import { createSecretKey } from 'node:crypto';
import { SECOND_MS } from '@coached/domain/duration';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { ApiError } from '../../http/ApiError.ts';

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;
const ALGORITHM = 'HS256';

/** `jwt.verify` accepts a token without `exp`, so this schema requires it. */
const payloadSchema = z.object({ sub: z.string(), sid: z.string(), exp: z.number() });

export type AccessTokenClaims = { authSubject: string; sessionId: string };

export type AccessTokens = {
  signToken(claims: AccessTokenClaims, nowMs: number): string;
  /** Throws an `unauthorized` error unless `token` is authentic and unexpired. */
  verifyToken(token: string, nowMs: number): AccessTokenClaims;
};

function toUnixSeconds(instantMs: number): number {
  return Math.floor(instantMs / SECOND_MS);
}

export function createAccessTokens(tokenSecret: string): AccessTokens {
  const key = createSecretKey(tokenSecret, 'utf8');
  return {
    signToken: ({ authSubject, sessionId }, nowMs) =>
      jwt.sign({ sub: authSubject, sid: sessionId, iat: toUnixSeconds(nowMs) }, key, {
        algorithm: ALGORITHM,
        expiresIn: ACCESS_TOKEN_LIFETIME_SEC,
      }),

    verifyToken(token, nowMs) {
      try {
        const { sub, sid } = payloadSchema.parse(
          jwt.verify(token, key, { algorithms: [ALGORITHM], clockTimestamp: toUnixSeconds(nowMs) }),
        );
        return { authSubject: sub, sessionId: sid };
      } catch (error) {
        throw new ApiError('unauthorized', 'the access token is missing, invalid or expired', {
          cause: error,
        });
      }
    },
  };
}
