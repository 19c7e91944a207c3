import { hexToBytes } from '@noble/hashes/utils.js';
import { PEER_KEY_BYTE_COUNT } from './constants';

export interface MeshAdvertisement {
  /** The prefix of the peer id, in hex. */
  peerKey: string;
  digestPrefix: number;
  hasFreeSlot: boolean;
  isRelayEnabled: boolean;
}

const ADVERTISEMENT_BYTE_COUNT = 6;
const DIGEST_PREFIX_MASK = 0xfffffc;
const FREE_SLOT_FLAG = 0b01;
const RELAY_OFF_FLAG = 0b10;

export function readUint24(bytes: Uint8Array, offset: number): number {
  return (bytes[offset]! << 16) | (bytes[offset + 1]! << 8) | bytes[offset + 2]!;
}

export function encodeUint24(value: number): number[] {
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function getPeerKey(peerId: string): string {
  return peerId.slice(0, 2 * PEER_KEY_BYTE_COUNT);
}

/** The first 22 bits of `digest`, followed by two zero bits. */
export function getDigestPrefix(digest: Uint8Array): number {
  return readUint24(digest, 0) & DIGEST_PREFIX_MASK;
}

export function encodeAdvertisement(advertisement: MeshAdvertisement): Uint8Array {
  const { peerKey, digestPrefix, hasFreeSlot, isRelayEnabled } = advertisement;
  const flags = (hasFreeSlot ? FREE_SLOT_FLAG : 0) | (isRelayEnabled ? 0 : RELAY_OFF_FLAG);
  return Uint8Array.of(...hexToBytes(peerKey), ...encodeUint24(digestPrefix | flags));
}

export function decodeAdvertisement(bytes: Uint8Array | null): MeshAdvertisement | null {
  if (bytes?.length !== ADVERTISEMENT_BYTE_COUNT) return null;
  const bits = readUint24(bytes, PEER_KEY_BYTE_COUNT);
  return {
    peerKey: readUint24(bytes, 0)
      .toString(16)
      .padStart(2 * PEER_KEY_BYTE_COUNT, '0'),
    digestPrefix: bits & DIGEST_PREFIX_MASK,
    hasFreeSlot: (bits & FREE_SLOT_FLAG) !== 0,
    isRelayEnabled: (bits & RELAY_OFF_FLAG) === 0,
  };
}

export function isSameAdvertisement(
  first: MeshAdvertisement | null,
  second: MeshAdvertisement | null,
): boolean {
  return (
    first?.peerKey === second?.peerKey &&
    first?.digestPrefix === second?.digestPrefix &&
    first?.hasFreeSlot === second?.hasFreeSlot &&
    first?.isRelayEnabled === second?.isRelayEnabled
  );
}
