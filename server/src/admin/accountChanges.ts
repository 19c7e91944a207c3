import { and, eq, sql } from 'drizzle-orm';
import { recordAuditEvent } from '../audit/auditEvents.js';
import { findAccount } from '../auth/accounts.js';
import type { Account } from '../auth/accounts.js';
import type { Database, QueryRunner } from '../db/database.js';
import { accounts, issuers, sessions } from '../db/schema.js';
import { runWithWriteLock } from '../db/writeLock.js';
import { listUnrevokedKeys, revokeKey } from '../keys/issuerKeys.js';
import type { StoredKey } from '../keys/issuerKeys.js';
import { OperatorError } from '../OperatorError.js';

interface NewAccount {
  issuerName: string;
  email: string;
  passwordHash: string;
}

/** Describes the revocation of all of an account's keys except `keptKeyId`. */
export interface AccountRevocation {
  account: Account;
  keptKeyId: string | undefined;
  authorityPrivateKey: string;
}

export async function getAccount(database: QueryRunner, email: string): Promise<Account> {
  const account = await findAccount(database, email);
  if (account === undefined)
    throw new OperatorError(`No account has the email "${email}". See list-issuers.`);
  return account;
}

/** Returns the issuerId. */
export function createIssuer(database: Database, newAccount: NewAccount): Promise<string> {
  return runWithWriteLock(database, async (transaction) => {
    const name = newAccount.issuerName;
    const [issuer] = await transaction.insert(issuers).values({ name }).onConflictDoNothing().returning();
    if (issuer === undefined) {
      throw new OperatorError(`An issuer named "${name}" already exists. Use add-account to add its staff.`);
    }
    await recordAuditEvent(transaction, { type: 'issuer.created', accountId: undefined, details: { name } });
    await insertAccount(transaction, issuer.id, newAccount);
    return issuer.id;
  });
}

export function addAccount(database: Database, newAccount: NewAccount): Promise<void> {
  return runWithWriteLock(database, async (transaction) => {
    const name = newAccount.issuerName;
    const [issuer] = await transaction
      .select()
      .from(issuers)
      .where(sql`lower(${issuers.name}) = lower(${name}) or ${issuers.id}::text = ${name}`);
    if (issuer === undefined) throw new OperatorError(`No issuer is named "${name}". See list-issuers.`);
    await insertAccount(transaction, issuer.id, newAccount);
  });
}

async function insertAccount(
  transaction: QueryRunner,
  issuerId: string,
  { email, passwordHash }: NewAccount,
): Promise<void> {
  const [account] = await transaction
    .insert(accounts)
    .values({ issuerId, email, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (account === undefined) throw new OperatorError(`An account with the email "${email}" already exists.`);
  await recordAuditEvent(transaction, { type: 'account.created', accountId: account.id });
}

export async function listKeysToRevoke(
  database: QueryRunner,
  { account, keptKeyId }: AccountRevocation,
): Promise<StoredKey[]> {
  const keys = await listUnrevokedKeys(database, account.id);
  const keysToRevoke = keys.filter(({ record }) => record.keyId !== keptKeyId);
  if (keptKeyId !== undefined && keysToRevoke.length === keys.length) {
    throw new OperatorError(
      `--keep-key "${keptKeyId}" is not an unrevoked key of ${account.email}. See list-keys.`,
    );
  }
  return keysToRevoke;
}

/** Lists the keys again under the lock, which includes any registered while the operator was confirming. */
async function revokeAccountKeys(transaction: QueryRunner, revocation: AccountRevocation): Promise<void> {
  for (const key of await listKeysToRevoke(transaction, revocation)) {
    await revokeKey(transaction, key, revocation.authorityPrivateKey);
  }
}

/** Only the phone that holds the kept key stays signed in. */
export function resetPassword(
  database: Database,
  revocation: AccountRevocation,
  passwordHash: string,
): Promise<void> {
  const { account, keptKeyId } = revocation;
  return runWithWriteLock(database, async (transaction) => {
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id));
    await recordAuditEvent(transaction, { type: 'account.password_reset', accountId: account.id });
    await revokeAccountKeys(transaction, revocation);
    const lacksKeptKey =
      keptKeyId === undefined ? undefined : sql`${sessions.keyId} is distinct from ${keptKeyId}`;
    await transaction.delete(sessions).where(and(eq(sessions.accountId, account.id), lacksKeptKey));
  });
}

export function disableAccount(database: Database, revocation: AccountRevocation): Promise<void> {
  const accountId = revocation.account.id;
  return runWithWriteLock(database, async (transaction) => {
    await transaction.update(accounts).set({ disabledAt: new Date() }).where(eq(accounts.id, accountId));
    await recordAuditEvent(transaction, { type: 'account.disabled', accountId });
    await revokeAccountKeys(transaction, revocation);
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
  });
}

export function enableAccount(database: Database, { id: accountId }: Account): Promise<void> {
  return runWithWriteLock(database, async (transaction) => {
    await transaction.update(accounts).set({ disabledAt: null }).where(eq(accounts.id, accountId));
    await recordAuditEvent(transaction, { type: 'account.enabled', accountId });
  });
}
