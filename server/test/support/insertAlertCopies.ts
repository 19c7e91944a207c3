import type { Alert } from '../../src/alerts/alert.js';
import { toCanonicalJson } from '../../src/crypto/signatures.js';
import type { Database } from '../../src/db/database.js';

interface CopyOptions {
  count: number;
  firstReceivedAt: Date;
  intervalMs: number;
}

/** Fills the feed quickly. The copies have new ids, so their signatures are invalid; reads do not check them. */
export async function insertAlertCopies(
  database: Database,
  alert: Alert,
  { count, firstReceivedAt, intervalMs }: CopyOptions,
): Promise<void> {
  await database.$client.query(
    `insert into alerts (id, issuer_id, key_id, expires_at, received_at, json)
     select id, $1, $2, $3, $4::timestamptz + index * $5::float8 * interval '1 ms', replace($6, $7, id::text)
     from (select index, gen_random_uuid() as id from generate_series(0, $8::int - 1) as index) as copies`,
    [
      alert.issuerId,
      alert.keyId,
      alert.expiresAt,
      firstReceivedAt,
      intervalMs,
      toCanonicalJson(alert),
      alert.id,
      count,
    ],
  );
}
