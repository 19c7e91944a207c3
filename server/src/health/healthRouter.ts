import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { ServerContext } from '../ServerContext.js';

export function createHealthRouter({ database }: ServerContext): Router {
  const router = Router();

  router.get('/healthz', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/readyz', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  return router;
}
