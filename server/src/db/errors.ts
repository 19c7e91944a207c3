import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE: connection exception, insufficient resources, operator intervention, read-only transaction.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;
const NETWORK_ERROR_CODE_PATTERN = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|ADDRNOTAVAIL)/;
// pg raises these without a code.
const CONNECTION_FAILURE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout (exceeded|expired)|SASL)|is not queryable$/;

/** Unwraps a Drizzle error, whose own message lists the query's parameters. */
export function getRootCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function describeError(error: unknown): string {
  const cause = getRootCause(error);
  // Connecting to a host name with several addresses fails with an AggregateError that has no message.
  if (cause instanceof AggregateError) return cause.errors.map(describeError).join('; ');
  return cause instanceof Error ? cause.message : String(cause);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) return false;
  return (
    CONNECTION_FAILURE_PATTERN.test(cause.message) ||
    ('code' in cause && NETWORK_ERROR_CODE_PATTERN.test(String(cause.code)))
  );
}
