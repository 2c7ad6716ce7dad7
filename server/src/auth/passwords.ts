import {hash, verify} from '@node-rs/argon2';

/** Uses the library's defaults, which are OWASP's: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose accented letters.
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    // Takes as long as a real check, so that response time does not reveal unknown addresses.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
