import { createPublicKey, verify } from 'node:crypto';
import { Point } from '@noble/ed25519';
import { describe, expect, it } from 'vitest';
import { deriveKeyId, generateKeyPair, signFields, verifyFields } from '../src/crypto/signatures.js';

const { privateKey, publicKey } = generateKeyPair();

describe('signatures', () => {
  it('signs the canonical JSON, as OpenSSL confirms', () => {
    const signature = signFields({ title: 'Évacuez', radiusKm: 0.5, cancelsId: null }, privateKey);

    const x = Buffer.from(publicKey, 'base64').toString('base64url');
    const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
    const message = Buffer.from('{"cancelsId":null,"radiusKm":0.5,"title":"Évacuez"}');
    expect(verify(null, message, key, Buffer.from(signature, 'base64'))).toBe(true);
  });

  it('refuses a signature whose scalar is not reduced', () => {
    const signature = Buffer.from(signFields({}, privateKey), 'base64');
    const scalar = BigInt(`0x${signature.subarray(32).reverse().toString('hex')}`) + Point.CURVE().n;
    Buffer.from(scalar.toString(16).padStart(64, '0'), 'hex').reverse().copy(signature, 32);

    expect(verifyFields({}, signature.toString('base64'), publicKey)).toBe(false);
  });

  it('refuses the signature that a small-order key makes valid for every message', () => {
    const identityPoint = Buffer.from(Point.ZERO.toBytes());
    const signature = Buffer.concat([identityPoint, Buffer.alloc(32)]);

    expect(verifyFields({}, signature.toString('base64'), identityPoint.toString('base64'))).toBe(false);
  });

  it('derives the keyId from the first 16 bytes of the SHA-256', () => {
    expect(deriveKeyId(Buffer.alloc(32).toString('base64'))).toBe('66687aadf862bd776c8fc18b8e9f8e20');
  });
});
