import { inArray, lt } from 'drizzle-orm';
import { hashToken } from '../crypto/tokens.js';
import type { QueryRunner } from '../db/database.js';
import { devices } from '../db/schema.js';
import { DAY_MS } from '../durations.js';

const MAX_IDLE_MS = 90 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = DAY_MS;

export interface DeviceRegistration {
  deviceId: string;
  token: string;
}

export async function registerDevice(
  database: QueryRunner,
  { deviceId, token }: DeviceRegistration,
): Promise<void> {
  await database
    .insert(devices)
    .values({ tokenHash: hashToken(token), deviceId })
    .onConflictDoUpdate({ target: devices.tokenHash, set: { lastSeenAt: new Date() } });
}

/** Returns for each token whether it is registered, and keeps those registrations from being pruned. */
export async function authenticateDevices(
  database: QueryRunner,
  tokens: readonly string[],
): Promise<boolean[]> {
  const tokenHashes = tokens.map(hashToken);
  const rows = await database.select().from(devices).where(inArray(devices.tokenHash, tokenHashes));

  const outdatedHashes = rows
    .filter(({ lastSeenAt }) => Date.now() - lastSeenAt.getTime() > LAST_SEEN_RESOLUTION_MS)
    .map(({ tokenHash }) => tokenHash);
  if (outdatedHashes.length > 0) {
    await database
      .update(devices)
      .set({ lastSeenAt: new Date() })
      .where(inArray(devices.tokenHash, outdatedHashes));
  }

  const registeredHashes = new Set(rows.map(({ tokenHash }) => tokenHash));
  return tokenHashes.map((tokenHash) => registeredHashes.has(tokenHash));
}

export async function deleteStaleDevices(database: QueryRunner): Promise<number> {
  const { rowCount } = await database
    .delete(devices)
    .where(lt(devices.lastSeenAt, new Date(Date.now() - MAX_IDLE_MS)));
  return rowCount ?? 0;
}
