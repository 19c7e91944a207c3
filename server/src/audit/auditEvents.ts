import { desc, eq } from 'drizzle-orm';
import type { QueryRunner } from '../db/database.js';
import { accounts, auditEvents } from '../db/schema.js';

interface NewAuditEvent {
  type:
    | 'issuer.created'
    | 'account.created'
    | 'account.password_reset'
    | 'account.disabled'
    | 'account.enabled'
    | 'sign_in.succeeded'
    | 'sign_in.failed'
    | 'sign_out'
    | 'key.registered'
    | 'key.revoked'
    | 'alert.sent'
    | 'alert.relayed';
  accountId: string | undefined;
  /** Absent for admin commands, and for relayed alerts, whose uploader is a member of the public. */
  address?: string;
  details?: Record<string, string>;
}

interface AuditEvent {
  occurredAt: Date;
  type: string;
  email: string | null;
  address: string | null;
  details: Record<string, string>;
}

export async function recordAuditEvent(database: QueryRunner, event: NewAuditEvent): Promise<void> {
  await database.insert(auditEvents).values(event);
}

/** The newest `limit` events, oldest first. */
export async function listAuditEvents(
  database: QueryRunner,
  limit: number,
  accountId?: string,
): Promise<AuditEvent[]> {
  const { occurredAt, type, address, details } = auditEvents;
  const events = await database
    .select({ occurredAt, type, email: accounts.email, address, details })
    .from(auditEvents)
    .leftJoin(accounts, eq(accounts.id, auditEvents.accountId))
    .where(accountId === undefined ? undefined : eq(auditEvents.accountId, accountId))
    .orderBy(desc(auditEvents.id))
    .limit(limit);
  return events.reverse();
}
