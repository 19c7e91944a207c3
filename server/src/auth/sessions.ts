import { and, eq, gt, lte } from 'drizzle-orm';
import { generateToken, hashToken } from '../crypto/tokens.js';
import type { QueryRunner } from '../db/database.js';
import { accounts, sessions } from '../db/schema.js';
import { DAY_MS } from '../durations.js';
import { httpErrors } from '../http/httpErrors.js';

const MAX_IDLE_MS = 90 * DAY_MS;

export interface Session {
  tokenHash: string;
  accountId: string;
  issuerId: string;
}

function getIdleCutoff(): Date {
  return new Date(Date.now() - MAX_IDLE_MS);
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  database: QueryRunner,
  accountId: string,
  keyId: string | null,
): Promise<string> {
  const token = generateToken();
  await database.insert(sessions).values({ tokenHash: hashToken(token), accountId, keyId });
  return token;
}

/** Finds the session of an Authorization header and renews it, or throws a 401 error. */
export async function authenticateSession(database: QueryRunner, authorization = ''): Promise<Session> {
  const tokenHash = hashToken(authorization.replace(/^Bearer +/i, ''));
  const [session] = await database
    .update(sessions)
    .set({ lastUsedAt: new Date() })
    .from(accounts)
    .where(
      and(
        eq(sessions.tokenHash, tokenHash),
        gt(sessions.lastUsedAt, getIdleCutoff()),
        eq(accounts.id, sessions.accountId),
      ),
    )
    .returning({ accountId: sessions.accountId, issuerId: accounts.issuerId });
  if (session === undefined) throw httpErrors.createInvalidTokenError();
  return { ...session, tokenHash };
}

export async function deleteSession(database: QueryRunner, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: QueryRunner): Promise<number> {
  const { rowCount } = await database.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff()));
  return rowCount ?? 0;
}
