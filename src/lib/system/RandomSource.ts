export interface RandomSource {
  /** Cryptographically secure bytes. */
  generateBytes(byteCount: number): Uint8Array;
  /** A lowercase UUID of version 4. */
  generateUuid(): string;
  /** A number in [0, 1) for jitter. Not for secrets. */
  generateFraction(): number;
}
