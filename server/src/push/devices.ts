import { eq, lt } from 'drizzle-orm';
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

/** Returns whether `token` is registered, and keeps its registration from being pruned. */
export async function authenticateDevice(database: QueryRunner, token: string): Promise<boolean> {
  const hasToken = eq(devices.tokenHash, hashToken(token));
  const [device] = await database.select({ lastSeenAt: devices.lastSeenAt }).from(devices).where(hasToken);
  if (device === undefined) return false;
  if (Date.now() - device.lastSeenAt.getTime() > LAST_SEEN_RESOLUTION_MS) {
    await database.update(devices).set({ lastSeenAt: new Date() }).where(hasToken);
  }
  return true;
}

export async function deleteStaleDevices(database: QueryRunner): Promise<number> {
  const { rowCount } = await database
    .delete(devices)
    .where(lt(devices.lastSeenAt, new Date(Date.now() - MAX_IDLE_MS)));
  return rowCount ?? 0;
}
