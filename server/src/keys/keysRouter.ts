import { Router } from 'express';
import { createSharedQuery } from '../db/batching.js';
import type { ServerContext } from '../ServerContext.js';
import { listKeys } from './issuerKeys.js';

export function createKeysRouter({ database }: ServerContext): Router {
  const listKeysAsJson = createSharedQuery<'all', string>(async () =>
    JSON.stringify((await listKeys(database)).map(({ record }) => record)),
  );
  const router = Router();

  router.get('/issuer-keys', async (_request, response) => {
    response.type('json').send(await listKeysAsJson('all'));
  });

  return router;
}
