import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

const textEncoder = new TextEncoder();

/** What a signature covers: `value` serialized by RFC 8785, in UTF-8. Throws if `value` holds NaN or Infinity. */
export function encodeCanonicalJson(value: object): Uint8Array {
  return textEncoder.encode(canonicalize(value));
}

export const MESH_ITEM_HASH_BYTE_COUNT = 8;

/** Identifies a signed alert or key record on the mesh: a SHA-256 prefix of its canonical JSON, in hex. */
export function hashMeshItem(item: object): string {
  return bytesToHex(sha256(encodeCanonicalJson(item)).subarray(0, MESH_ITEM_HASH_BYTE_COUNT));
}
