import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../lib/system/RandomSource';

export const nativeRandom: RandomSource = {
  // getRandomBytes would fall back to Math.random under a debugger.
  generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  generateUuid: () => randomUUID(),
  generateFraction: () => Math.random(),
};
