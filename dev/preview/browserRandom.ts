import type { RandomSource } from '../../src/lib/system/RandomSource';

/** Node.js has the same global `crypto`. */
export const browserRandom: RandomSource = {
  generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  generateUuid: () => crypto.randomUUID(),
  generateFraction: Math.random,
};
