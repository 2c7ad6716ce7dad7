import {v4 as createUuid} from 'uuid';

import type {Member} from '../domain';
import type {Tokens} from '../services/authClient';

declare function btoa(text: string): string;

/** Returns unsigned tokens for a member, or without one for a user who has no business. */
export function buildTokens(member?: Member): Tokens {
  const claims = {
    sub: member?.user_id ?? createUuid(),
    jti: createUuid(),
    business_id: member?.business_id ?? null,
    member_id: member?.id ?? null,
    role: member?.role ?? null,
  };
  const payload = btoa(JSON.stringify(claims));
  return {access_token: `access.${payload}.unsigned`, refresh_token: `refresh.${payload}.unsigned`};
}
