import { randomUUID } from 'node:crypto';
import { createIssuer } from '../../src/admin/accountChanges.js';
import type { Alert } from '../../src/alerts/alert.js';
import { hashPassword } from '../../src/crypto/passwords.js';
import { signFields } from '../../src/crypto/signatures.js';
import { generateToken } from '../../src/crypto/tokens.js';
import type { Database } from '../../src/db/database.js';
import { HOUR_MS } from '../../src/durations.js';
import type { IssuerKey } from '../../src/keys/issuerKeys.js';

export interface TestAccount {
  issuerName: string;
  email: string;
  password: string;
}

/** What a phone holds after signing in. */
export interface TestIssuer extends TestAccount {
  token: string;
  privateKey: string;
  issuerKey: IssuerKey;
}

export function generateAccount(): TestAccount {
  const suffix = randomUUID().slice(0, 8);
  return { issuerName: `Agency ${suffix}`, email: `duty-${suffix}@example.org`, password: generateToken() };
}

export async function createAccount(
  database: Database,
  overrides?: Partial<TestAccount>,
): Promise<TestAccount> {
  const account = { ...generateAccount(), ...overrides };
  await createIssuer(database, { ...account, passwordHash: await hashPassword(account.password) });
  return account;
}

export function createTimestamp(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function createSignedAlert(
  { issuerKey, privateKey }: Pick<TestIssuer, 'issuerKey' | 'privateKey'>,
  overrides?: Partial<Alert>,
): Alert {
  const fields: Omit<Alert, 'signature'> = {
    id: randomUUID(),
    issuerId: issuerKey.issuerId,
    issuerName: issuerKey.issuerName,
    keyId: issuerKey.keyId,
    title: 'Flash flood warning',
    body: 'Move to higher ground now. Do not walk or drive through flood water.',
    severity: 'high',
    category: 'weather',
    centerLat: 37.7599,
    centerLon: -122.4148,
    radiusKm: 5,
    issuedAt: createTimestamp(0),
    expiresAt: createTimestamp(6 * HOUR_MS),
    cancelsId: null,
    ...overrides,
  };
  return { ...fields, signature: signFields(fields, privateKey) };
}
