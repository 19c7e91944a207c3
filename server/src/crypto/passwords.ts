import { hash, verify } from '@node-rs/argon2';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A terminal and a phone keyboard can encode the same accented letter differently.
const NORMALIZATION_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM), ARGON2_OPTIONS);
}

/** Without a `passwordHash` it does the same work, so the response time does not reveal which emails exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize(NORMALIZATION_FORM));
  await hashPassword(password);
  return false;
}
