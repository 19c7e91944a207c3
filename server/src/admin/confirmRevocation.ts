import { and, inArray } from 'drizzle-orm';
import type { Alert } from '../alerts/alert.js';
import { buildUnexpiredCondition } from '../alerts/feed.js';
import type { QueryRunner } from '../db/database.js';
import { alerts } from '../db/schema.js';
import type { StoredKey } from '../keys/issuerKeys.js';
import { requireConfirmation } from './input.js';
import { printTable } from './printTable.js';

export const YES_OPTION = ['--yes', 'do not ask for confirmation'] as const;

/** Lists what revoking `keys` voids, then asks `question` unless --yes was passed. */
export async function confirmRevocation(
  database: QueryRunner,
  keys: StoredKey[],
  question: string,
  { yes }: { yes?: boolean },
): Promise<void> {
  const keyIds = keys.map(({ record }) => record.keyId);
  const rows = await database
    .select({ json: alerts.json })
    .from(alerts)
    .where(and(inArray(alerts.keyId, keyIds), buildUnexpiredCondition()))
    .orderBy(alerts.receivedAt);

  console.log(`Keys to revoke: ${keyIds.join(', ') || 'none'}`);
  console.log('Unexpired alerts and cancellations that phones will stop trusting:');
  printTable(
    rows.map(({ json }) => {
      const { id, cancelsId, severity, expiresAt, title } = JSON.parse(json) as Alert;
      return {
        id,
        type: cancelsId === null ? 'alert' : `cancellation of ${cancelsId}`,
        severity,
        expiresAt,
        title,
      };
    }),
  );
  if (!yes) await requireConfirmation(question);
}
