import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/beaconline';
const EXAMPLE_DATABASE_URL = 'postgres://ROLE:PASSWORD@localhost:5432/beaconline';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || getDatabaseName(url) === '') {
    throw new SetupError(
      `DATABASE_URL must have the form ${EXAMPLE_DATABASE_URL}, with ROLE and PASSWORD percent-encoded.`,
    );
  }
  return url;
}

function getDatabaseName(databaseUrl: URL): string {
  return decodeURIComponent(databaseUrl.pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: URL, databaseName: string): URL {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url;
}

function createConnectionError(client: Client, error: unknown): SetupError {
  const address = `${client.host}:${client.port}`;
  // node-postgres throws a plain SASL error when the server asks for a password and the URL has none.
  const isLoginRefused =
    error instanceof DatabaseError
      ? error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)
      : String(error).includes('SASL');
  if (isLoginRefused) {
    return new SetupError(
      `PostgreSQL at ${address} refused the login of role "${client.user}". Set DATABASE_URL=${EXAMPLE_DATABASE_URL} in .env.`,
    );
  }
  const reason =
    error instanceof DatabaseError ? `refused the connection (${error.message})` : 'is unreachable';
  return new SetupError(`PostgreSQL at ${address} ${reason}. Start it, or set DATABASE_URL in .env.`);
}

export async function runWithClient<T>(
  databaseUrl: URL,
  operation: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw createConnectionError(client, error);
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 1) {
      return;
    }
    try {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    } catch (error) {
      if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
        throw new SetupError(
          `Role "${client.user}" may not create database "${name}". As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`,
        );
      }
      throw error;
    }
  });
}

export async function dropDatabase(databaseUrl: URL): Promise<void> {
  await runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
