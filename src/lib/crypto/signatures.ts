import * as ed25519 from '@noble/ed25519';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { encodeCanonicalJson } from './canonicalJson';

ed25519.hashes.sha512 = sha512;

export const PRIVATE_KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 16;

// Keys and signatures are padded base64 throughout this module.

export function derivePublicKey(privateKey: string): string {
  return base64.encode(ed25519.getPublicKey(base64.decode(privateKey)));
}

export function deriveKeyId(publicKey: string): string {
  return bytesToHex(sha256(base64.decode(publicKey)).subarray(0, KEY_ID_BYTE_COUNT));
}

export function signFields(fields: object, privateKey: string): string {
  return base64.encode(ed25519.sign(encodeCanonicalJson(fields), base64.decode(privateKey)));
}

export function verifyFields(fields: object, signature: string, publicKey: string): boolean {
  // zip215: false selects strict RFC 8032 verification.
  return ed25519.verify(base64.decode(signature), encodeCanonicalJson(fields), base64.decode(publicKey), {
    zip215: false,
  });
}

/** The first key operation of a process builds a table, which costs about ten verifications. */
export function precomputeSignatureTable(): void {
  ed25519.Point.BASE.multiply(2n);
}
