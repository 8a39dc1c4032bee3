import { subtle } from 'node:crypto';
import { MINUTE_MS } from '@coached/domain/duration';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/ApiError.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export type AccessTokenClaims = { authSubject: string; sessionId: string };

export type AccessTokens = {
  signToken(claims: AccessTokenClaims, nowMs: number): Promise<string>;
  /** Throws an `unauthorized` error unless `token` is authentic and unexpired. */
  verifyToken(token: string, nowMs: number): Promise<AccessTokenClaims>;
};

export async function createAccessTokens(tokenSecret: string): Promise<AccessTokens> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    signToken: ({ authSubject, sessionId }, nowMs) =>
      new SignJWT({ sub: authSubject, sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(new Date(nowMs))
        .setExpirationTime(new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    async verifyToken(token, nowMs) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sub', 'sid', 'exp'],
          currentDate: new Date(nowMs),
        });
        return { authSubject: payload.sub, sessionId: payload.sid };
      } catch (error) {
        throw new ApiError('unauthorized', 'the access token is missing, invalid or expired', {
          cause: error,
        });
      }
    },
  };
}
