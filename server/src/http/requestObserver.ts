import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../ServerContext.js';

function getRoutePattern(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? 'none';
}

/** Logs and times each request. It records no header, query, body or address, so no secret can reach a log. */
export function createRequestObserver({ logger, metrics }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.once('finish', () => {
      const labels = { method: request.method, route: getRoutePattern(request), status: response.statusCode };
      const durationMs = Math.round(stopTimer(labels) * 1000);
      // Successful requests are nearly all feed pulls, thousands a second after an outage.
      logger[response.statusCode < 400 ? 'debug' : 'info']({ ...labels, durationMs }, 'Request completed');
    });
    next();
  };
}
