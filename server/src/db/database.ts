import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { SECOND_MS } from '../durations.js';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool, a single connection or a transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

export const QUERY_TIMEOUT_MS = 5 * SECOND_MS;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

function createConnectionConfig(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  // pg takes its default role from USER, which services and containers often lack. psql asks the system.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return {
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    fallback_application_name: 'beaconline',
  };
}

// An unhandled 'error' event would end the process. The query in progress, or the next, reports the failure.
function ignoreErrorEvent(): void {}

/** Opens one connection outside the pool. The caller ends it. */
export async function openConnection(databaseUrl: string, options?: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client({ ...createConnectionConfig(databaseUrl), ...options });
  client.on('error', ignoreErrorEvent);
  try {
    await client.connect();
  } catch (error) {
    // pg leaves the socket open when authentication fails on the client's side.
    await client.end();
    throw error;
  }
  return client;
}

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    ...createConnectionConfig(databaseUrl),
    query_timeout: QUERY_TIMEOUT_MS,
    // An instance that is cut off inside a transaction must not keep the write lock from the others.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    // Alerts are rare. The first after a quiet hour should not wait for a connection.
    min: 1,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
  });
  pool.on('error', ignoreErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreErrorEvent));
  return drizzle(pool);
}
