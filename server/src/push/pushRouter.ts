import { Router } from 'express';
import { assertPlainText } from '../http/assertPlainText.js';
import { httpErrors } from '../http/httpErrors.js';
import type { ServerContext } from '../ServerContext.js';
import { registerDevice } from './devices.js';
import type { DeviceRegistration } from './devices.js';

export function createPushRouter({ database }: ServerContext): Router {
  const router = Router();

  router.post('/devices', async (request, response) => {
    const { deviceId, token } = request.body as DeviceRegistration;
    assertPlainText({ deviceId, token });
    await registerDevice(database, { deviceId, token });
    response.status(204).end();
  });

  // WebSocket handshakes go to PushServer and never reach Express.
  router.get('/push', () => {
    throw httpErrors.createUpgradeRequiredError();
  });

  return router;
}
