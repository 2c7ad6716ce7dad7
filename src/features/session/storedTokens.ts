import {jwtDecode} from 'jwt-decode';

import type {Role} from '../../domain';
import type {TokenStorage} from '../../platform';
import type {Tokens} from '../../services/authClient';
import type {SyncOwner} from '../../sync/owner';

/** The address is stored with the tokens, so that they are only ever sent to their issuer. */
export interface StoredTokens extends Tokens {
  server_url?: string;
}

interface AccessTokenClaims {
  sub: string;
  business_id: string | null;
  member_id: string | null;
  role: Role | null;
}

/** An unreadable keychain item counts as absent: signing in again loses nothing. */
export async function readStoredTokens(storage: TokenStorage): Promise<StoredTokens | null> {
  try {
    return JSON.parse((await storage.read()) ?? 'null');
  } catch {
    return null;
  }
}

/** Returns null when the tokens carry no membership. */
export function getTokenOwner(tokens: Tokens, serverUrl: string): SyncOwner | null {
  const {sub, business_id, member_id, role} = jwtDecode<AccessTokenClaims>(tokens.access_token);
  return business_id && member_id && role
    ? {server_url: serverUrl, user_id: sub, business_id, member_id, role}
    : null;
}
