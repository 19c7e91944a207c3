import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6 } from 'node:net';
import type { AddressInfo } from 'node:net';
import { describeError } from '../db/errors.js';
import { SECOND_MS } from '../durations.js';
import { OperatorError } from '../OperatorError.js';

// Node's default of 511 drops handshakes when all phones reconnect. The kernel caps this at somaxconn.
const LISTEN_BACKLOG = 16_384;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns the server's URL. `settingNames` tells the operator what to correct if listening fails. */
export async function startListening(
  server: Server,
  host: string,
  port: number,
  settingNames: string,
): Promise<string> {
  try {
    await once(server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on the address that ${settingNames} name: ${describeError(error)}`,
    );
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Refuses new connections and lets requests in progress finish, for at most DRAIN_TIMEOUT_MS. */
export async function drainServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
