import {hkdfSync, webcrypto} from 'node:crypto';
import type {AccessTokenClaims} from './accessTokens.ts';

export interface ServerKeys {
  accessToken: webcrypto.CryptoKey;
  /** The claims of tokens whose signature `accessToken` has already verified. */
  verifiedClaimsByToken: Map<string, AccessTokenClaims>;
  /** Keys the hashes of mailed codes, which are short enough to brute-force from a plain hash. */
  codeHash: Uint8Array;
  /** Encrypts secrets that the server must read back from the database. */
  encryption: Uint8Array;
}

function deriveKey(secret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
}

export async function createServerKeys(secret: string): Promise<ServerKeys> {
  const algorithm = {name: 'HMAC', hash: 'SHA-256'};
  return {
    accessToken: await webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
      'sign',
      'verify',
    ]),
    verifiedClaimsByToken: new Map(),
    codeHash: deriveKey(secret, 'code-hash'),
    encryption: deriveKey(secret, 'encryption'),
  };
}
