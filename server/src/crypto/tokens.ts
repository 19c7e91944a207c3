import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Tokens are random, so an unsalted fast hash protects them and still allows a lookup by index. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
