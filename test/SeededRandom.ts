import { bytesToHex } from '@noble/hashes/utils.js';
import type { RandomSource } from '../src/lib/system/RandomSource';

/** A reproducible `RandomSource` (the Mulberry32 generator). */
export class SeededRandom implements RandomSource {
  constructor(private state: number) {}

  generateFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  generateBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.floor(this.generateFraction() * 256));
  }

  generateUuid(): string {
    const hex = bytesToHex(this.generateBytes(15));
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
  }
}
