import { eq, getTableColumns } from 'drizzle-orm';
import type { QueryRunner } from '../db/database.js';
import { accounts, issuers } from '../db/schema.js';

export type Account = typeof accounts.$inferSelect & { issuerName: string };

export function normalizeEmail(email: string): string {
  return email.trim().normalize('NFC').toLowerCase();
}

export async function findAccount(database: QueryRunner, email: string): Promise<Account | undefined> {
  const [account] = await database
    .select({ ...getTableColumns(accounts), issuerName: issuers.name })
    .from(accounts)
    .innerJoin(issuers, eq(issuers.id, accounts.issuerId))
    .where(eq(accounts.email, normalizeEmail(email)));
  return account;
}
