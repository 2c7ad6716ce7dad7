import {errors, jwtVerify, SignJWT} from 'jose';
import {DomainError, type Role} from '../domain/index.ts';
import type {ServerKeys} from './keys.ts';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const MAX_CACHED_TOKEN_COUNT = 10_000;

export interface AccessTokenClaims {
  /** User id. */
  sub: string;
  /** Session id. */
  sid: string;
  exp: number;
  business_id: string | null;
  member_id: string | null;
  role: Role | null;
}

export function signAccessToken(
  keys: ServerKeys,
  claims: Omit<AccessTokenClaims, 'exp'>,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({alg: 'HS256'})
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(keys.accessToken);
}

export async function verifyAccessToken(
  keys: ServerKeys,
  accessToken: unknown,
): Promise<AccessTokenClaims> {
  if (typeof accessToken !== 'string') {
    throw new DomainError('unauthenticated', 'An access token is required');
  }
  // A phone repeats one token for its whole lifetime, and each verification is a thread pool job.
  const cache = keys.verifiedClaimsByToken;
  const cachedClaims = cache.get(accessToken);
  if (cachedClaims && cachedClaims.exp * 1000 > Date.now()) {
    return cachedClaims;
  }
  try {
    const {payload} = await jwtVerify<AccessTokenClaims>(accessToken, keys.accessToken, {
      algorithms: ['HS256'],
    });
    if (cache.size >= MAX_CACHED_TOKEN_COUNT) {
      cache.clear();
    }
    cache.set(accessToken, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new DomainError('unauthenticated', 'The access token is invalid or expired');
    }
    throw error;
  }
}
