import { Router } from 'express';
import { recordAuditEvent } from '../audit/auditEvents.js';
import { isValidPublicKey } from '../crypto/signatures.js';
import { assertPlainText } from '../http/assertPlainText.js';
import { httpErrors } from '../http/httpErrors.js';
import type { ServerContext } from '../ServerContext.js';
import { normalizeEmail } from './accounts.js';
import { LoginThrottle } from './LoginThrottle.js';
import { authenticateSession, deleteSession } from './sessions.js';
import { signIn, verifyCredentials } from './signIn.js';
import type { SignInRequest } from './signIn.js';

export function createAuthRouter(context: ServerContext): Router {
  const { database, config, addressPolicy } = context;
  const throttle = new LoginThrottle(database, config);
  const router = Router();

  router.post('/auth/login', async (request, response) => {
    const body = request.body as SignInRequest;
    const email = normalizeEmail(body.email);
    assertPlainText({ email });
    if (body.publicKey !== undefined && !isValidPublicKey(body.publicKey)) {
      throw httpErrors.createInvalidFieldError('publicKey', 'is not a valid Ed25519 public key');
    }

    const address = addressPolicy.getClientAddress(request);
    await throttle.countAttempt(email, address);
    const account = await verifyCredentials(database, body, address);
    await throttle.refundAttempt(email, address);
    response.json(await signIn(context, account, body.publicKey, address));
  });

  router.post('/auth/logout', async (request, response) => {
    const session = await authenticateSession(database, request.headers.authorization);
    await deleteSession(database, session);
    const address = addressPolicy.getClientAddress(request);
    await recordAuditEvent(database, { type: 'sign_out', accountId: session.accountId, address });
    response.status(204).end();
  });

  return router;
}
