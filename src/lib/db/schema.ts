import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Alert, Category, IssuerKey, Severity } from '../alerts/alert';
import type {
  AlertState,
  DeliveryRoute,
  NotificationState,
  UploadState,
  Verification,
} from '../alerts/ReceivedAlert';

/** Alerts and cancellations. `alert` holds the signed fields unchanged. */
export const alerts = sqliteTable(
  'alerts',
  {
    // Copies of signed fields, for queries.
    id: text('id').primaryKey(),
    issuerId: text('issuer_id').notNull(),
    keyId: text('key_id').notNull(),
    cancelsId: text('cancels_id'),
    severity: text('severity').$type<Severity>().notNull(),
    category: text('category').$type<Category>().notNull(),
    searchTitle: text('search_title').notNull(),

    hash: text('hash').notNull(),
    receivedAtMs: integer('received_at_ms').notNull(),
    expiresAtMs: integer('expires_at_ms').notNull(),
    cancelledAtMs: integer('cancelled_at_ms'),
    via: text('via').$type<DeliveryRoute>().notNull(),
    hops: integer('hops').notNull(),
    verification: text('verification').$type<Verification>().notNull(),
    inArea: integer('in_area', { mode: 'boolean' }).notNull(),
    state: text('state').$type<AlertState>().notNull(),
    read: integer('read', { mode: 'boolean' }).notNull(),
    relayCount: integer('relay_count').notNull(),
    isOwn: integer('is_own', { mode: 'boolean' }).notNull(),
    isHidden: integer('is_hidden', { mode: 'boolean' }).notNull(),
    notificationState: text('notification_state').$type<NotificationState>().notNull(),
    uploadState: text('upload_state').$type<UploadState>().notNull(),
    uploadFailureMessage: text('upload_failure_message'),
    // SQLite reads a row's columns in order, so the large one is last.
    alert: text('alert', { mode: 'json' }).$type<Alert>().notNull(),
  },
  (table) => [
    // Finds an alert's cancellations, and covers History's order, search and filters.
    index('alerts_for_history').on(
      table.cancelsId,
      table.isHidden,
      table.receivedAtMs,
      table.category,
      table.severity,
      table.searchTitle,
    ),
    index('alerts_by_state').on(table.state, table.expiresAtMs),
    index('alerts_by_verification').on(table.verification, table.keyId),
    index('alerts_by_hash').on(table.hash),
    index('alerts_by_notification_state').on(table.notificationState),
    index('alerts_by_upload_state').on(table.uploadState),
  ],
);

/** Verified alerts that the user deleted, kept until they expire. */
export const tombstones = sqliteTable('tombstones', {
  id: text('id').primaryKey(),
  hash: text('hash').notNull(),
  issuerId: text('issuer_id').notNull(),
  keyId: text('key_id').notNull(),
  expiresAtMs: integer('expires_at_ms').notNull(),
});

export const issuerKeys = sqliteTable('issuer_keys', {
  keyId: text('key_id').primaryKey(),
  hash: text('hash').notNull(),
  fetchedAtMs: integer('fetched_at_ms').notNull(),
  issuerKey: text('issuer_key', { mode: 'json' }).$type<IssuerKey>().notNull(),
});

export const peerSightings = sqliteTable('peer_sightings', {
  peerId: text('peer_id').primaryKey(),
  lastSeenAtMs: integer('last_seen_at_ms').notNull(),
  rssi: integer('rssi'),
});

export const counters = sqliteTable('counters', {
  name: text('name').$type<'invalidSignatures' | 'relayedAlerts'>().primaryKey(),
  count: integer('count').notNull(),
});

/** A cursor is here, not in the settings, so that it commits with the alerts that it covers. */
export const cursors = sqliteTable('cursors', {
  name: text('name').$type<'feed'>().primaryKey(),
  value: text('value').notNull(),
});
