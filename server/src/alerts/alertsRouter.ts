import { Router } from 'express';
import type { Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { authenticateSession } from '../auth/sessions.js';
import { createSharedQuery } from '../db/batching.js';
import { httpErrors, InvalidSignatureError } from '../http/httpErrors.js';
import type { ServerContext } from '../ServerContext.js';
import type { Alert } from './alert.js';
import { readFeedPage } from './feed.js';
import { publishAlert } from './publishAlert.js';
import type { PublishResult } from './publishAlert.js';

function parseSinceMs(text: string): number {
  const sinceMs = Date.parse(text);
  // The date-time format also admits leap seconds, which Date does not.
  if (Number.isNaN(sinceMs)) throw httpErrors.createInvalidFieldError('since', 'is not a calendar date');
  return sinceMs;
}

export function createAlertsRouter({ database, config, metrics, addressPolicy }: ServerContext): Router {
  // A verification takes milliseconds of CPU time, and /relayed-alerts is open to anyone.
  const invalidSignatureLimiter = new RateLimiterMemory({
    points: config.INVALID_SIGNATURES_PER_MINUTE,
    duration: 60,
  });
  // Phones that were connected together hold the same cursor, so they share the query and the body.
  const readPage = createSharedQuery(async (sinceMs: number | 'unexpired') => {
    const page = await readFeedPage(database, sinceMs === 'unexpired' ? undefined : new Date(sinceMs));
    return {
      body: Buffer.from(`[${page.alertJsons.join(',')}]`),
      nextSince: page.nextSince.toISOString(),
      hasMore: page.hasMore,
    };
  });
  const router = Router();

  function sendPublishResult(response: Response, result: PublishResult): void {
    if (result === 'stored') metrics.storedAlerts.inc();
    response.status(result === 'stored' ? 201 : 200).end();
  }

  router.get('/alerts', async (request, response) => {
    const { since } = request.query;
    const { body, nextSince, hasMore } = await readPage(
      typeof since === 'string' ? parseSinceMs(since) : 'unexpired',
    );
    response.set('Next-Since', nextSince);
    if (hasMore) response.links({ next: `/alerts?since=${nextSince}` });
    response.type('json').send(body);
  });

  router.post('/alerts', async (request, response) => {
    const session = await authenticateSession(database, request.headers.authorization);
    const sender = { ...session, address: addressPolicy.getClientAddress(request) };
    sendPublishResult(response, await publishAlert(database, request.body as Alert, sender));
  });

  router.post('/relayed-alerts', async (request, response) => {
    const address = addressPolicy.getClientAddress(request);
    const failures = await invalidSignatureLimiter.get(address);
    if (failures?.remainingPoints === 0) throw httpErrors.createTooManyRequestsError(failures.msBeforeNext);
    try {
      sendPublishResult(response, await publishAlert(database, request.body as Alert));
    } catch (error) {
      // Other refusals do not count: every phone behind an address uploads the same genuine, future-dated alert.
      if (error instanceof InvalidSignatureError) await invalidSignatureLimiter.penalty(address);
      throw error;
    }
  });

  return router;
}
