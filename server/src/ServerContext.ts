import type { Logger } from 'pino';
import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import type { AddressPolicy } from './http/AddressPolicy.js';
import type { Metrics } from './metrics.js';

/** What the HTTP routes and the push socket of one instance share. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  logger: Logger;
  metrics: Metrics;
  addressPolicy: AddressPolicy;
}
