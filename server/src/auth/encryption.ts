import {compactDecrypt, CompactEncrypt} from 'jose';
import type {ServerKeys} from './keys.ts';

export function encryptText(keys: ServerKeys, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(keys.encryption);
}

export async function decryptText(keys: ServerKeys, ciphertext: string): Promise<string> {
  const {plaintext} = await compactDecrypt(ciphertext, keys.encryption);
  return Buffer.from(plaintext).toString();
}
