import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Alert } from '../alerts/alert.js';
import { buildUnexpiredCondition } from '../alerts/feed.js';
import type { QueryRunner } from '../db/database.js';
import { alerts, issuerKeys } from '../db/schema.js';

/** What the CAP export says about one stored alert. */
export type CapMessage = { alert: Alert; identifier: string; sentAt: Date; updatedAt: Date } & (
  { type: 'alert' } | { type: 'cancellation' | 'revocation'; target: Alert }
);

async function selectMessages(database: QueryRunner, condition: SQL | undefined): Promise<CapMessage[]> {
  const targets = alias(alerts, 'targets');
  const rows = await database
    .select({
      json: alerts.json,
      receivedAt: alerts.receivedAt,
      revokedAt: issuerKeys.revokedAt,
      targetJson: targets.json,
    })
    .from(alerts)
    .innerJoin(issuerKeys, eq(issuerKeys.keyId, alerts.keyId))
    .leftJoin(targets, and(eq(targets.id, alerts.cancelsId), eq(targets.issuerId, alerts.issuerId)))
    // A cancellation has no effect, and nothing to reference, without a target of the same issuer.
    .where(and(condition, or(isNull(alerts.cancelsId), isNotNull(targets.id))))
    .orderBy(desc(alerts.receivedAt));

  return rows.map(({ json, receivedAt, revokedAt, targetJson }): CapMessage => {
    const alert = JSON.parse(json) as Alert;
    if (revokedAt !== null) {
      // Consumers de-duplicate by identifier, so the withdrawal needs its own.
      const identifier = `${alert.id}.revoked`;
      return {
        type: 'revocation',
        alert,
        target: alert,
        identifier,
        sentAt: revokedAt,
        updatedAt: revokedAt,
      };
    }
    const message = { alert, identifier: alert.id, sentAt: new Date(alert.issuedAt), updatedAt: receivedAt };
    return targetJson === null
      ? { ...message, type: 'alert' }
      : { ...message, type: 'cancellation', target: JSON.parse(targetJson) as Alert };
  });
}

export async function findCapMessage(
  database: QueryRunner,
  alertId: string,
): Promise<CapMessage | undefined> {
  const [message] = await selectMessages(database, eq(alerts.id, alertId));
  return message;
}

/** Omits cancelled alerts, so that a siren that reads the feed for the first time never sounds one. */
export async function listCurrentCapMessages(database: QueryRunner): Promise<CapMessage[]> {
  const messages = await selectMessages(database, buildUnexpiredCondition());
  const cancelledIds = new Set(
    messages.flatMap((message) => (message.type === 'cancellation' ? message.target.id : [])),
  );
  return messages
    .filter(({ type, alert }) => type !== 'alert' || !cancelledIds.has(alert.id))
    .sort((first, second) => second.updatedAt.getTime() - first.updatedAt.getTime());
}
