import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';
import type { ServerConfig } from './config.js';
import { describeError, getRootCause } from './db/errors.js';

// The default serializer copies every property, which can hold query parameters or connection settings.
function serializeError(error: unknown): object {
  const cause = getRootCause(error);
  return { message: describeError(cause), stack: cause instanceof Error ? cause.stack : undefined };
}

export function createLogger(level: ServerConfig['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: serializeError } },
    destination,
  );
}
