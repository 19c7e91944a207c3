import path from 'node:path';
import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';
import type { AlertContent } from '../../dev/sampleAlerts';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createSampleSigner, signAlert } from '../../dev/signing';
import type { Signer } from '../../dev/signing';
import type { Alert } from '../../src/lib/alerts/alert';
import { AlertRepository } from '../../src/lib/alerts/AlertRepository';
import { deriveAlertState } from '../../src/lib/alerts/alertState';
import type { ReceivedAlert } from '../../src/lib/alerts/ReceivedAlert';
import { hashMeshItem } from '../../src/lib/crypto/canonicalJson';
import { issuerKeys } from '../../src/lib/db/schema';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/system/durations';
import { createReceivedAlert } from '../../test/engine/engineFixtures';

type RecordField = 'via' | 'hops' | 'verification' | 'inArea' | 'read' | 'relayCount' | 'isOwn';

/** An alert that the phone already stores at launch. `isOwn` needs a phone that is signed in. */
export interface AlertSeed
  extends AlertContent, Partial<Pick<ReceivedAlert, RecordField | 'uploadState' | 'uploadFailureMessage'>> {
  /** Default: 2 minutes. An alert that is older than `lifetimeMs` has expired. */
  ageMs?: number;
  /** Default: 6 hours. */
  lifetimeMs?: number;
  isCancelled?: boolean;
}

function createRecord(alert: Alert, fields: Partial<ReceivedAlert>): ReceivedAlert {
  const record = createReceivedAlert(alert, { hash: hashMeshItem(alert), ...fields });
  return { ...record, state: deriveAlertState(record, Date.now()) };
}

/** The record of the alert, followed by that of its cancellation if it has one. */
function createRecords(seed: AlertSeed, signer: Signer): ReceivedAlert[] {
  const { ageMs = 2 * MINUTE_MS, lifetimeMs = 6 * HOUR_MS, isCancelled, ...otherFields } = seed;
  const { title, body, severity, category, centerLat, centerLon, radiusKm, ...recordFields } = otherFields;
  const issuedAtMs = Date.now() - ageMs;
  const expiresAt = new Date(issuedAtMs + lifetimeMs).toISOString();
  const content = { title, body, severity, category, centerLat, centerLon, radiusKm, expiresAt };
  const alert = signAlert({ ...content, issuedAt: new Date(issuedAtMs).toISOString() }, signer);
  if (!isCancelled) {
    return [createRecord(alert, recordFields)];
  }

  const cancelledAtMs = issuedAtMs + Math.round(Math.min(ageMs, lifetimeMs) / 2);
  const cancellation = signAlert(
    { ...content, issuedAt: new Date(cancelledAtMs).toISOString(), cancelsId: alert.id },
    signer,
  );
  return [createRecord(alert, { ...recordFields, cancelledAtMs }), createRecord(cancellation, recordFields)];
}

/** Returns the content of a phone's SQLite file. `ownSigner` is the key of the signed-in issuer. */
export async function seedDatabase(seeds: AlertSeed[], ownSigner: Signer | null): Promise<Uint8Array> {
  const connection = new (await initSqlJs()).Database();
  const database = drizzle(connection);
  migrate(database, { migrationsFolder: path.join(ROOT_DIRECTORY, 'src/lib/db/migrations') });

  const signers = {
    verified: createSampleSigner(),
    revokedKey: createSampleSigner({ revoked: true }),
    unknownKey: createSampleSigner(),
  };
  const repository = new AlertRepository(database);
  const knownSigners = new Set(ownSigner && [ownSigner]);
  for (const seed of seeds) {
    const signer = seed.isOwn ? ownSigner : signers[seed.verification ?? 'verified'];
    if (signer === null) {
      throw new Error(`The seed "${seed.title}" has isOwn, but the phone lacks isSignedIn`);
    }
    if (signer !== signers.unknownKey) {
      knownSigners.add(signer);
    }
    createRecords(seed, signer).forEach((record) => repository.saveAlert(record));
  }
  for (const { issuerKey } of knownSigners) {
    const row = { keyId: issuerKey.keyId, hash: hashMeshItem(issuerKey), fetchedAtMs: Date.now(), issuerKey };
    database.insert(issuerKeys).values(row).run();
  }

  const fileContent = connection.export();
  connection.close();
  return fileContent;
}
