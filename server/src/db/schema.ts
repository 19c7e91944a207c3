import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

// Millisecond precision, so that a value survives the round trip through a JavaScript Date.
const INSTANT = { withTimezone: true, precision: 3 } as const;

export const issuers = pgTable(
  'issuers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  },
  (table) => [uniqueIndex('issuers_name_index').on(sql`lower(${table.name})`)],
);

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  issuerId: uuid('issuer_id')
    .notNull()
    .references(() => issuers.id),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  disabledAt: timestamp('disabled_at', INSTANT),
});

export const issuerKeys = pgTable('issuer_keys', {
  keyId: text('key_id').primaryKey(),
  accountId: uuid('account_id')
    .notNull()
    .references(() => accounts.id),
  publicKey: text('public_key').notNull(),
  authoritySignature: text('authority_signature').notNull(),
  /** The time of registration or revocation. Increases strictly in commit order. */
  changedAt: timestamp('changed_at', INSTANT).notNull().unique(),
  createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  revokedAt: timestamp('revoked_at', INSTANT),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').primaryKey(),
  accountId: uuid('account_id')
    .notNull()
    .references(() => accounts.id),
  keyId: text('key_id').references(() => issuerKeys.keyId),
  lastUsedAt: timestamp('last_used_at', INSTANT).notNull().defaultNow(),
});

export const alerts = pgTable(
  'alerts',
  {
    id: uuid('id').primaryKey(),
    issuerId: uuid('issuer_id')
      .notNull()
      .references(() => issuers.id),
    keyId: text('key_id')
      .notNull()
      .references(() => issuerKeys.keyId),
    /** Not a foreign key: a cancellation can arrive before its target. */
    cancelsId: uuid('cancels_id'),
    expiresAt: timestamp('expires_at', INSTANT).notNull(),
    /** The feed cursor. Increases strictly in commit order. */
    receivedAt: timestamp('received_at', INSTANT).notNull().unique(),
    /** The whole alert as canonical JSON. Stored as text, so no signed value is ever reformatted. */
    json: text('json').notNull(),
  },
  (table) => [index('alerts_expires_at_index').on(table.expiresAt)],
);

export const devices = pgTable('devices', {
  /** The primary key, so that a caller who knows only a deviceId cannot replace its registration. */
  tokenHash: text('token_hash').primaryKey(),
  deviceId: text('device_id').notNull(),
  lastSeenAt: timestamp('last_seen_at', INSTANT).notNull().defaultNow(),
});

export const auditEvents = pgTable('audit_events', {
  id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  occurredAt: timestamp('occurred_at', INSTANT).notNull().defaultNow(),
  type: text('type').notNull(),
  accountId: uuid('account_id').references(() => accounts.id),
  address: text('address'),
  details: jsonb('details').$type<Record<string, string>>().notNull().default({}),
});

/** The columns, in this order, are those that RateLimiterPostgres expects. It also prunes the table. */
export const loginAttempts = pgTable('login_attempts', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
