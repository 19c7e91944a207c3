import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../audit/auditEvents.js';
import type { Session } from '../auth/sessions.js';
import { toCanonicalJson, verifyFields } from '../crypto/signatures.js';
import { getNextCursor } from '../db/cursors.js';
import type { Database, QueryRunner } from '../db/database.js';
import { alerts } from '../db/schema.js';
import { runWithWriteLock } from '../db/writeLock.js';
import { httpErrors } from '../http/httpErrors.js';
import { findKey } from '../keys/issuerKeys.js';
import type { StoredKey } from '../keys/issuerKeys.js';
import { validateAlert } from './alert.js';
import type { Alert } from './alert.js';

export type PublishResult = 'stored' | 'duplicate';

/** The signed-in issuer who uploads an alert. A relayed alert has none. */
interface Sender extends Session {
  address: string;
}

/** Resolves only after the commit, so an acknowledged alert survives a crash. */
export async function publishAlert(
  database: Database,
  alert: Alert,
  sender?: Sender,
): Promise<PublishResult> {
  validateAlert(alert);
  const json = toCanonicalJson(alert);
  const key = await getSigningKey(database, alert);
  if (sender !== undefined && sender.issuerId !== alert.issuerId) throw httpErrors.createForeignKeyError();

  // After an outage, thousands of phones upload the same alert. Its copies need no verification or lock.
  if ((await findAlertJson(database, alert.id)) === json) return 'duplicate';

  const { signature, ...signedFields } = alert;
  if (!verifyFields(signedFields, signature, key.record.publicKey))
    throw httpErrors.createInvalidSignatureError();

  return runWithWriteLock(database, async (transaction) => {
    // The key may have been revoked, or the alert stored, since the checks above.
    await getSigningKey(transaction, alert);
    if (!(await insertAlert(transaction, alert, json))) {
      if ((await findAlertJson(transaction, alert.id)) !== json) throw httpErrors.createAlertIdInUseError();
      return 'duplicate';
    }
    await recordAuditEvent(transaction, {
      type: sender === undefined ? 'alert.relayed' : 'alert.sent',
      accountId: sender?.accountId ?? key.accountId,
      address: sender?.address,
      details: {
        alertId: alert.id,
        keyId: alert.keyId,
        ...(alert.cancelsId && { cancelsId: alert.cancelsId }),
      },
    });
    return 'stored';
  });
}

async function getSigningKey(database: QueryRunner, alert: Alert): Promise<StoredKey> {
  const key = await findKey(database, alert.keyId);
  if (key === undefined) throw httpErrors.createUnknownKeyError();
  if (key.record.revoked) throw httpErrors.createRevokedKeyError();
  if (key.record.issuerId !== alert.issuerId) throw httpErrors.createIssuerMismatchError('issuerId');
  if (key.record.issuerName !== alert.issuerName) throw httpErrors.createIssuerMismatchError('issuerName');
  return key;
}

async function findAlertJson(database: QueryRunner, id: string): Promise<string | undefined> {
  const [row] = await database.select({ json: alerts.json }).from(alerts).where(eq(alerts.id, id));
  return row?.json;
}

/** Returns false if the id is taken. */
async function insertAlert(transaction: QueryRunner, alert: Alert, json: string): Promise<boolean> {
  const { id, issuerId, keyId, cancelsId } = alert;
  const receivedAt = await getNextCursor(transaction, alerts.receivedAt);
  const { rowCount } = await transaction
    .insert(alerts)
    .values({ id, issuerId, keyId, cancelsId, expiresAt: new Date(alert.expiresAt), receivedAt, json })
    .onConflictDoNothing({ target: alerts.id });
  return rowCount === 1;
}
