import { Router } from 'express';
import { httpErrors } from '../http/httpErrors.js';
import type { ServerContext } from '../ServerContext.js';
import { ATOM_MEDIA_TYPE, CAP_MEDIA_TYPE, renderAtomFeed } from './atomFeed.js';
import { renderCapDocument } from './capDocument.js';
import { findCapMessage, listCurrentCapMessages } from './capMessages.js';

export function createCapRouter({ database }: ServerContext): Router {
  const router = Router();

  router.get('/cap/feed.atom', async (request, response) => {
    const origin = `${request.protocol}://${request.host}`;
    response.type(ATOM_MEDIA_TYPE).send(renderAtomFeed(await listCurrentCapMessages(database), origin));
  });

  router.get('/cap/alerts/:id.xml', async (request, response) => {
    const message = await findCapMessage(database, request.params.id);
    if (message === undefined) throw httpErrors.createAlertNotFoundError();
    response.type(CAP_MEDIA_TYPE).send(renderCapDocument(message));
  });

  return router;
}
