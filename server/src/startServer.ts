import { createServer } from 'node:http';
import type { Logger } from 'pino';
import type { ServerConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { assertMigrationsApplied } from './db/migrations.js';
import { SECOND_MS } from './durations.js';
import { AddressPolicy } from './http/AddressPolicy.js';
import { createApp } from './http/createApp.js';
import { drainServer, startListening } from './http/lifecycle.js';
import { assertAuthorityKeyMatches } from './keys/issuerKeys.js';
import { createMetrics, createMetricsServer } from './metrics.js';
import { schedulePruning } from './pruning.js';
import { ChangeListener } from './push/ChangeListener.js';
import { PushServer } from './push/PushServer.js';

interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  stop(): Promise<void>;
}

const HTTP_TIMEOUTS = {
  headersTimeout: 15 * SECOND_MS,
  requestTimeout: 30 * SECOND_MS,
  // Longer than the 60 s for which common proxies reuse an idle upstream connection.
  keepAliveTimeout: 65 * SECOND_MS,
};

export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  const database = openDatabase(config.DATABASE_URL);
  await assertMigrationsApplied(database);
  await assertAuthorityKeyMatches(database, config.AUTHORITY_PRIVATE_KEY);

  const metrics = createMetrics();
  const addressPolicy = new AddressPolicy(config);
  const context = { config, database, logger, metrics, addressPolicy };

  const pushServer = new PushServer(context);
  const changeListener = new ChangeListener(context, (message) => pushServer.broadcast(message));
  await changeListener.start();

  const httpServer = createServer(HTTP_TIMEOUTS, createApp(context));
  httpServer.on('upgrade', (request, socket, head) => void pushServer.handleUpgrade(request, socket, head));
  const url = await startListening(httpServer, config.HOST, config.PORT, 'HOST and PORT');

  const metricsServer = createMetricsServer(metrics);
  const metricsUrl =
    config.METRICS_PORT === undefined
      ? undefined
      : await startListening(
          metricsServer,
          config.METRICS_HOST,
          config.METRICS_PORT,
          'METRICS_HOST and METRICS_PORT',
        );

  const stopPruning = schedulePruning(database, logger);

  async function stopServer(): Promise<void> {
    stopPruning();
    pushServer.close();
    await Promise.all([drainServer(httpServer), drainServer(metricsServer), changeListener.stop()]);
    await database.$client.end();
  }

  return { url, metricsUrl, stop: stopServer };
}
