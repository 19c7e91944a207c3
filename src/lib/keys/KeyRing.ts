import { createNanoEvents } from 'nanoevents';
import type { Alert, IssuerKey } from '../alerts/alert';
import type { Verification } from '../alerts/ReceivedAlert';
import { isIdenticalRecord, parseIssuerKey } from '../alerts/validation';
import { hashMeshItem } from '../crypto/canonicalJson';
import { deriveKeyId, verifyFields } from '../crypto/signatures';
import { issuerKeys } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { ServerClock } from '../system/ServerClock';

export type StoredKey = typeof issuerKeys.$inferSelect;

interface KeyRingOptions {
  authorityPublicKey: string;
  database: SqliteDatabase;
  serverClock: ServerClock;
  errors: ErrorReporter;
}

/** The issuer key records that the authority has signed. Records never lapse, and a revocation is final. */
export class KeyRing {
  readonly events = createNanoEvents<{ change: (issuerKey: IssuerKey) => void }>();
  private readonly keys: Map<string, StoredKey>;

  constructor(private readonly options: KeyRingOptions) {
    const storedKeys = options.database.select().from(issuerKeys).all();
    this.keys = new Map(storedKeys.map((storedKey) => [storedKey.keyId, storedKey]));
  }

  getKey(keyId: string): StoredKey | undefined {
    return this.keys.get(keyId);
  }

  isRevoked(keyId: string): boolean {
    return this.keys.get(keyId)?.issuerKey.revoked ?? false;
  }

  listRevokedKeys(): StoredKey[] {
    return [...this.keys.values()].filter(({ issuerKey }) => issuerKey.revoked);
  }

  addKey(input: unknown): 'accepted' | 'duplicate' | 'invalid' {
    const issuerKey = parseIssuerKey(input);
    if (!issuerKey) {
      return 'invalid';
    }
    const knownKey = this.keys.get(issuerKey.keyId)?.issuerKey;
    if (knownKey && isIdenticalRecord(knownKey, issuerKey)) {
      return 'duplicate';
    }
    if (!this.isSignedByAuthority(issuerKey)) {
      return 'invalid';
    }
    if (knownKey && (knownKey.revoked || !issuerKey.revoked)) {
      return 'duplicate';
    }
    this.saveKey(issuerKey);
    return 'accepted';
  }

  verifyAlert({ signature, ...fields }: Alert): Verification | 'invalid' {
    const issuerKey = this.keys.get(fields.keyId)?.issuerKey;
    if (!issuerKey) {
      return 'unknownKey';
    }
    const isAuthentic =
      fields.issuerId === issuerKey.issuerId &&
      fields.issuerName === issuerKey.issuerName &&
      verifyFields(fields, signature, issuerKey.publicKey);
    if (!isAuthentic) {
      return 'invalid';
    }
    return issuerKey.revoked ? 'revokedKey' : 'verified';
  }

  private isSignedByAuthority({ authoritySignature, ...fields }: IssuerKey): boolean {
    return (
      fields.keyId === deriveKeyId(fields.publicKey) &&
      verifyFields(fields, authoritySignature, this.options.authorityPublicKey)
    );
  }

  private saveKey(issuerKey: IssuerKey): void {
    const { database, errors, serverClock } = this.options;
    const { keyId } = issuerKey;
    const row = { keyId, hash: hashMeshItem(issuerKey), fetchedAtMs: serverClock.getTimeMs(), issuerKey };
    this.keys.set(keyId, row);
    errors.attemptWrite(`save issuer key ${keyId}`, () => {
      database
        .insert(issuerKeys)
        .values(row)
        .onConflictDoUpdate({ target: issuerKeys.keyId, set: row })
        .run();
    });
    this.events.emit('change', issuerKey);
  }
}
