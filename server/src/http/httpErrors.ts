import { MINUTE_MS, SECOND_MS } from '../durations.js';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export class InvalidSignatureError extends HttpError {}

const BEARER_CHALLENGE = { 'WWW-Authenticate': 'Bearer' };

function createRetryHeader(delayMs: number): Record<string, string> {
  return { 'Retry-After': String(Math.max(1, Math.ceil(delayMs / SECOND_MS))) };
}

/** Every error response of the API. The app shows these messages to the issuer. */
export const httpErrors = {
  createInvalidFieldError: (field: string, problem: string): HttpError =>
    new HttpError(400, `${field} ${problem}.`),
  createMalformedRequestError: (problem: string): HttpError =>
    new HttpError(400, `The request is malformed: ${problem}.`),
  createWrongCredentialsError: (): HttpError => new HttpError(401, 'Wrong email or password.'),
  createInvalidTokenError: (): HttpError =>
    new HttpError(401, 'Your sign-in has ended. Sign in again.', BEARER_CHALLENGE),
  createUnknownKeyError: (): HttpError =>
    new HttpError(403, 'The signing key (keyId) is not registered. Sign in again.'),
  createRevokedKeyError: (): HttpError =>
    new HttpError(403, 'The signing key (keyId) has been revoked. Sign in again.'),
  createForeignKeyError: (): HttpError =>
    new HttpError(403, 'The signing key (keyId) belongs to another issuer.'),
  createIssuerMismatchError: (field: string): HttpError =>
    new HttpError(403, `${field} does not match the signing key's issuer.`),
  createRouteNotFoundError: (): HttpError => new HttpError(404, 'There is no such route.'),
  createAlertNotFoundError: (): HttpError => new HttpError(404, 'No CAP message has this id.'),
  createMethodNotAllowedError: (headers?: Record<string, string>): HttpError =>
    new HttpError(405, 'The route does not support this method.', headers),
  createPublicKeyRevokedError: (): HttpError =>
    new HttpError(409, 'This signing key (publicKey) has been revoked.'),
  createPublicKeyInUseError: (): HttpError =>
    new HttpError(409, 'This signing key (publicKey) belongs to another account.'),
  createAlertIdInUseError: (): HttpError => new HttpError(409, 'A different alert already has this id.'),
  createBodyTooLargeError: (maxByteCount: number): HttpError =>
    new HttpError(413, `The request body exceeds ${maxByteCount} bytes.`),
  createUnsupportedMediaTypeError: (): HttpError =>
    new HttpError(415, 'Content-Type must be application/json, in uncompressed UTF-8.'),
  createInvalidSignatureError: (): HttpError =>
    new InvalidSignatureError(422, 'The signature does not match the alert.'),
  createInvalidLifetimeError: (): HttpError =>
    new HttpError(422, 'The expiry (expiresAt) must be after issuedAt, by at most 72 hours.'),
  createIssuedInFutureError: (): HttpError =>
    new HttpError(422, "The alert's time (issuedAt) is over 10 minutes ahead. Check the phone's clock."),
  createUpgradeRequiredError: (): HttpError =>
    new HttpError(426, 'This route needs a WebSocket handshake.', { Upgrade: 'websocket' }),
  createTooManyRequestsError: (delayMs: number): HttpError =>
    new HttpError(429, 'Too many requests from this network. Try again shortly.', createRetryHeader(delayMs)),
  createTooManySignInsError: (delayMs: number): HttpError =>
    new HttpError(
      429,
      `Too many failed sign-ins. Try again in ${Math.ceil(delayMs / MINUTE_MS)} min, or from another network.`,
      createRetryHeader(delayMs),
    ),
  createInternalError: (): HttpError => new HttpError(500, 'The server failed to handle the request.'),
  createUnavailableError: (): HttpError =>
    new HttpError(503, 'The server is unavailable. Try again shortly.', createRetryHeader(5 * SECOND_MS)),
};
