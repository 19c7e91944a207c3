import { Router } from 'express';
import type { ServerContext } from '../ServerContext.js';
import { listKeys } from './issuerKeys.js';

export function createKeysRouter({ database }: ServerContext): Router {
  const router = Router();

  router.get('/issuer-keys', async (_request, response) => {
    response.json((await listKeys(database)).map(({ record }) => record));
  });

  return router;
}
