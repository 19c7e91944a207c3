import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { recordAuditEvent } from '../audit/auditEvents.js';
import type { Account } from '../auth/accounts.js';
import { deriveKeyId, derivePublicKey, signFields, verifyFields } from '../crypto/signatures.js';
import { getLatestCursor, getNextCursor, INITIAL_CURSOR } from '../db/cursors.js';
import type { QueryRunner } from '../db/database.js';
import { accounts, issuerKeys, issuers, sessions } from '../db/schema.js';
import { OperatorError } from '../OperatorError.js';

/** The IssuerKey schema of openapi.yaml. */
export interface IssuerKey {
  keyId: string;
  issuerId: string;
  issuerName: string;
  publicKey: string;
  revoked: boolean;
  authoritySignature: string;
}

export interface StoredKey {
  record: IssuerKey;
  accountId: string;
  email: string;
  changedAt: Date;
  createdAt: Date;
}

function selectKeys(database: QueryRunner, condition?: SQL): Promise<StoredKey[]> {
  const { keyId, publicKey, revokedAt, authoritySignature, accountId, changedAt, createdAt } = issuerKeys;
  const revoked = sql<boolean>`${revokedAt} is not null`;
  return database
    .select({
      record: {
        keyId,
        issuerId: issuers.id,
        issuerName: issuers.name,
        publicKey,
        revoked,
        authoritySignature,
      },
      accountId,
      email: accounts.email,
      changedAt,
      createdAt,
    })
    .from(issuerKeys)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .innerJoin(issuers, eq(issuers.id, accounts.issuerId))
    .where(condition)
    .orderBy(changedAt);
}

/** In the order of their last change. */
export function listKeys(database: QueryRunner, changedAfter = INITIAL_CURSOR): Promise<StoredKey[]> {
  return selectKeys(database, gt(issuerKeys.changedAt, changedAfter));
}

/** Oldest first. */
export function listUnrevokedKeys(database: QueryRunner, accountId: string): Promise<StoredKey[]> {
  return selectKeys(database, and(eq(issuerKeys.accountId, accountId), isNull(issuerKeys.revokedAt)));
}

export async function findKey(database: QueryRunner, keyId: string): Promise<StoredKey | undefined> {
  const [key] = await selectKeys(database, eq(issuerKeys.keyId, keyId));
  return key;
}

/** Checks the latest record. That suffices because the check also precedes the signing of every record. */
export async function assertAuthorityKeyMatches(
  database: QueryRunner,
  authorityPrivateKey: string,
): Promise<void> {
  const latestCursor = await getLatestCursor(database, issuerKeys.changedAt);
  const [latestKey] = await selectKeys(database, eq(issuerKeys.changedAt, latestCursor));
  if (latestKey === undefined) return;
  const { authoritySignature, ...fields } = latestKey.record;
  if (!verifyFields(fields, authoritySignature, derivePublicKey(authorityPrivateKey))) {
    throw new OperatorError(
      'AUTHORITY_PRIVATE_KEY is not the key that signed the key records in this database.',
    );
  }
}

async function signRecord(
  transaction: QueryRunner,
  { keyId, issuerId, issuerName, publicKey, revoked }: Omit<IssuerKey, 'authoritySignature'>,
  authorityPrivateKey: string,
): Promise<IssuerKey> {
  await assertAuthorityKeyMatches(transaction, authorityPrivateKey);
  const fields = { keyId, issuerId, issuerName, publicKey, revoked };
  return { ...fields, authoritySignature: signFields(fields, authorityPrivateKey) };
}

/** `transaction` must hold the write lock. */
export async function registerKey(
  transaction: QueryRunner,
  { id: accountId, issuerId, issuerName }: Account,
  publicKey: string,
  authorityPrivateKey: string,
): Promise<IssuerKey> {
  const keyId = deriveKeyId(publicKey);
  const fields = { keyId, issuerId, issuerName, publicKey, revoked: false };
  const record = await signRecord(transaction, fields, authorityPrivateKey);
  await transaction.insert(issuerKeys).values({
    keyId,
    accountId,
    publicKey,
    authoritySignature: record.authoritySignature,
    changedAt: await getNextCursor(transaction, issuerKeys.changedAt),
  });
  await recordAuditEvent(transaction, { type: 'key.registered', accountId, details: { keyId } });
  return record;
}

/** Also ends the key's sessions. `transaction` must hold the write lock. */
export async function revokeKey(
  transaction: QueryRunner,
  { record, accountId }: StoredKey,
  authorityPrivateKey: string,
): Promise<void> {
  const { keyId, authoritySignature } = await signRecord(
    transaction,
    { ...record, revoked: true },
    authorityPrivateKey,
  );
  const changedAt = await getNextCursor(transaction, issuerKeys.changedAt);
  await transaction
    .update(issuerKeys)
    .set({ authoritySignature, changedAt, revokedAt: changedAt })
    .where(and(eq(issuerKeys.keyId, keyId), isNull(issuerKeys.revokedAt)));
  await transaction.delete(sessions).where(eq(sessions.keyId, keyId));
  await recordAuditEvent(transaction, { type: 'key.revoked', accountId, details: { keyId } });
}
