import { base64 } from '@scure/base';
import type { Alert, IssuerKey, UnsignedAlert } from '../src/lib/alerts/alert';
import {
  deriveKeyId,
  derivePublicKey,
  PRIVATE_KEY_BYTE_COUNT,
  signFields,
} from '../src/lib/crypto/signatures';
import { HOUR_MS } from '../src/lib/system/durations';
import { SeededRandom } from './SeededRandom';
import { START_TIME_MS } from './VirtualClock';

export interface TestIssuer {
  privateKey: string;
  issuerKey: IssuerKey;
}

export const SAN_FRANCISCO = { lat: 37.7599, lon: -122.4148 };

const random = new SeededRandom(20270301);

function generatePrivateKey(): string {
  return base64.encode(random.generateBytes(PRIVATE_KEY_BYTE_COUNT));
}

const AUTHORITY_PRIVATE_KEY = generatePrivateKey();
export const AUTHORITY_PUBLIC_KEY = derivePublicKey(AUTHORITY_PRIVATE_KEY);

export function signIssuerKey({
  issuerId,
  issuerName,
  publicKey,
  revoked,
}: Omit<IssuerKey, 'keyId' | 'authoritySignature'>): IssuerKey {
  const fields = { issuerId, issuerName, keyId: deriveKeyId(publicKey), publicKey, revoked };
  return { ...fields, authoritySignature: signFields(fields, AUTHORITY_PRIVATE_KEY) };
}

/** Pass an existing `issuerKey` to create a second key of the same issuer. */
export function createTestIssuer({
  issuerId = random.generateUuid(),
  issuerName = 'Harbor Emergency Management',
} = {}): TestIssuer {
  const privateKey = generatePrivateKey();
  const publicKey = derivePublicKey(privateKey);
  return { privateKey, issuerKey: signIssuerKey({ issuerId, issuerName, publicKey, revoked: false }) };
}

export const DEFAULT_ISSUER = createTestIssuer();

export function createRevocation(issuer: TestIssuer = DEFAULT_ISSUER): IssuerKey {
  return signIssuerKey({ ...issuer.issuerKey, revoked: true });
}

export function createSignedAlert(
  overrides: Partial<UnsignedAlert> = {},
  issuer: TestIssuer = DEFAULT_ISSUER,
): Alert {
  const { issuerId, issuerName, keyId } = issuer.issuerKey;
  const issuedAt = overrides.issuedAt ?? new Date(START_TIME_MS).toISOString();
  const fields: UnsignedAlert = {
    id: random.generateUuid(),
    issuerId,
    issuerName,
    keyId,
    title: 'Flash flood warning',
    body: 'Move to higher ground now. Do not walk or drive through flood water.',
    severity: 'high',
    category: 'weather',
    centerLat: SAN_FRANCISCO.lat,
    centerLon: SAN_FRANCISCO.lon,
    radiusKm: 5,
    issuedAt,
    expiresAt: new Date(Date.parse(issuedAt) + 6 * HOUR_MS).toISOString(),
    cancelsId: null,
    ...overrides,
  };
  return { ...fields, signature: signFields(fields, issuer.privateKey) };
}

export function createSignedCancellation(target: Alert, issuer: TestIssuer = DEFAULT_ISSUER): Alert {
  const { title, body, severity, category, centerLat, centerLon, radiusKm, issuedAt, expiresAt } = target;
  const copiedFields = {
    title,
    body,
    severity,
    category,
    centerLat,
    centerLon,
    radiusKm,
    issuedAt,
    expiresAt,
  };
  return createSignedAlert({ ...copiedFields, cancelsId: target.id }, issuer);
}
