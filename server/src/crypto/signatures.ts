import { createHash, randomBytes } from 'node:crypto';
import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import canonicalize from 'canonicalize';

// The app uses the same library. node:crypto is faster, but its rules differ for crafted signatures, and the
// server and the phones must accept exactly the same alerts.
ed25519.hashes.sha512 = sha512;

const PRIVATE_KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 16;
const STRICT_RFC_8032 = { zip215: false };

// Keys and signatures are padded base64 throughout this module.

interface KeyPair {
  privateKey: string;
  publicKey: string;
}

function decodeBase64(text: string): Buffer {
  return Buffer.from(text, 'base64');
}

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

/** RFC 8785. */
export function toCanonicalJson(value: object): string {
  return canonicalize(value) as string;
}

export function derivePublicKey(privateKey: string): string {
  return encodeBase64(ed25519.getPublicKey(decodeBase64(privateKey)));
}

export function generateKeyPair(): KeyPair {
  const privateKey = encodeBase64(randomBytes(PRIVATE_KEY_BYTE_COUNT));
  return { privateKey, publicKey: derivePublicKey(privateKey) };
}

export function deriveKeyId(publicKey: string): string {
  return createHash('sha256').update(decodeBase64(publicKey)).digest().toString('hex', 0, KEY_ID_BYTE_COUNT);
}

/** Refuses what is not a curve point, and small-order points, for which anyone can forge a signature. */
export function isValidPublicKey(publicKey: string): boolean {
  const bytes = decodeBase64(publicKey);
  try {
    return !ed25519.Point.fromBytes(bytes, STRICT_RFC_8032.zip215).isSmallOrder();
  } catch {
    return false;
  }
}

export function signFields(fields: object, privateKey: string): string {
  return encodeBase64(ed25519.sign(Buffer.from(toCanonicalJson(fields)), decodeBase64(privateKey)));
}

export function verifyFields(fields: object, signature: string, publicKey: string): boolean {
  const message = Buffer.from(toCanonicalJson(fields));
  return ed25519.verify(decodeBase64(signature), message, decodeBase64(publicKey), STRICT_RFC_8032);
}
