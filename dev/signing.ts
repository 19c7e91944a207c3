import { base64 } from '@scure/base';
import type { Alert, IssuerKey, UnsignedAlert } from '../src/lib/alerts/alert';
import {
  deriveKeyId,
  derivePublicKey,
  PRIVATE_KEY_BYTE_COUNT,
  signFields,
} from '../src/lib/crypto/signatures';
import { HOUR_MS } from '../src/lib/system/durations';
import { DEV_AUTHORITY_PRIVATE_KEY } from './credentials';
import { browserRandom } from './preview/browserRandom';
import type { AlertContent } from './sampleAlerts';

export interface Signer {
  privateKey: string;
  issuerKey: IssuerKey;
}

export function generatePrivateKey(): string {
  return base64.encode(browserRandom.generateBytes(PRIVATE_KEY_BYTE_COUNT));
}

/** Creates an issuer that the development authority vouches for, but that the server does not know. */
export function createSampleSigner({ revoked = false } = {}): Signer {
  const privateKey = generatePrivateKey();
  const publicKey = derivePublicKey(privateKey);
  const fields = {
    issuerId: browserRandom.generateUuid(),
    issuerName: 'Bay Area Emergency Services',
    keyId: deriveKeyId(publicKey),
    publicKey,
    revoked,
  };
  const authoritySignature = signFields(fields, DEV_AUTHORITY_PRIVATE_KEY);
  return { privateKey, issuerKey: { ...fields, authoritySignature } };
}

/** Unless `content` says otherwise, the alert is issued now and lasts six hours. */
export function signAlert(content: AlertContent & Partial<UnsignedAlert>, signer: Signer): Alert {
  const { issuerId, issuerName, keyId } = signer.issuerKey;
  const fields: UnsignedAlert = {
    id: browserRandom.generateUuid(),
    issuerId,
    issuerName,
    keyId,
    issuedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 6 * HOUR_MS).toISOString(),
    cancelsId: null,
    ...content,
  };
  return { ...fields, signature: signFields(fields, signer.privateKey) };
}
