import { loadConfig, serverConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { runProgram } from './runProgram.js';
import { startServer } from './startServer.js';

await runProgram(async () => {
  const config = loadConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const stopSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

  const server = await startServer(config, logger);
  logger.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Draining connections');
  await server.stop();
  logger.info('Stopped');
});
