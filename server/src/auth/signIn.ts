import { recordAuditEvent } from '../audit/auditEvents.js';
import { verifyPassword } from '../crypto/passwords.js';
import { deriveKeyId } from '../crypto/signatures.js';
import type { Database, QueryRunner } from '../db/database.js';
import { runWithWriteLock } from '../db/writeLock.js';
import { httpErrors } from '../http/httpErrors.js';
import { findKey, listUnrevokedKeys, registerKey } from '../keys/issuerKeys.js';
import type { IssuerKey } from '../keys/issuerKeys.js';
import type { ServerContext } from '../ServerContext.js';
import { findAccount } from './accounts.js';
import type { Account } from './accounts.js';
import { createSession } from './sessions.js';

export interface SignInRequest {
  email: string;
  password: string;
  publicKey?: string;
}

interface SignInResponse {
  token: string;
  issuerId: string;
  displayName: string;
  keyId: string | null;
  issuerKey: IssuerKey | null;
}

/** Throws the same 401 error for an unknown email, a wrong password and a disabled account. */
export async function verifyCredentials(
  database: Database,
  { email, password }: SignInRequest,
  address: string,
): Promise<Account> {
  const account = await findAccount(database, email);
  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (account?.disabledAt === null && isPasswordCorrect) return account;

  await recordAuditEvent(database, { type: 'sign_in.failed', accountId: account?.id, address });
  throw httpErrors.createWrongCredentialsError();
}

export function signIn(
  { database, config }: ServerContext,
  account: Account,
  publicKey: string | undefined,
  address: string,
): Promise<SignInResponse> {
  return runWithWriteLock(database, async (transaction) => {
    // An operator may have reset the password or disabled the account while the password was being hashed.
    const currentAccount = await findAccount(transaction, account.email);
    if (currentAccount?.passwordHash !== account.passwordHash || currentAccount.disabledAt !== null) {
      throw httpErrors.createWrongCredentialsError();
    }

    const issuerKey =
      publicKey === undefined
        ? await findNewestKey(transaction, account)
        : await findOrRegisterKey(transaction, account, publicKey, config.AUTHORITY_PRIVATE_KEY);
    const keyId = issuerKey?.keyId ?? null;
    const token = await createSession(transaction, account.id, keyId);
    await recordAuditEvent(transaction, {
      type: 'sign_in.succeeded',
      accountId: account.id,
      address,
      details: keyId === null ? {} : { keyId },
    });
    return { token, issuerId: account.issuerId, displayName: account.issuerName, keyId, issuerKey };
  });
}

async function findNewestKey(transaction: QueryRunner, account: Account): Promise<IssuerKey | null> {
  return (await listUnrevokedKeys(transaction, account.id)).at(-1)?.record ?? null;
}

async function findOrRegisterKey(
  transaction: QueryRunner,
  account: Account,
  publicKey: string,
  authorityPrivateKey: string,
): Promise<IssuerKey> {
  const key = await findKey(transaction, deriveKeyId(publicKey));
  if (key === undefined) return registerKey(transaction, account, publicKey, authorityPrivateKey);
  if (key.accountId !== account.id) throw httpErrors.createPublicKeyInUseError();
  if (key.record.revoked) throw httpErrors.createPublicKeyRevokedError();
  return key.record;
}
