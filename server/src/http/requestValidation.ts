import { fileURLToPath } from 'node:url';
import express from 'express';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { error as validatorErrors, middleware as createOpenApiValidator } from 'express-openapi-validator';
import { httpErrors } from './httpErrors.js';
import type { HttpError } from './httpErrors.js';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

// The largest valid alert, with every character written as a \u escape, is under 10 KiB.
const MAX_BODY_BYTE_COUNT = 16 * 1024;

/** Replaces the validator's wording where it quotes a regular expression or omits the field. */
const PROBLEM_BY_KEYWORD: Partial<Record<string, string>> = {
  required: 'is required',
  additionalProperties: 'is not a known field',
  pattern: 'is not in the expected format',
  minLength: 'is too short',
};

/** An error of the body parser or the validator. */
interface RejectedRequest extends Error {
  status?: number;
  type?: string;
  headers?: Record<string, string>;
}

function describeSchemaViolation({
  errors: [violation],
}: InstanceType<typeof validatorErrors.BadRequest>): HttpError {
  if (violation === undefined)
    return httpErrors.createMalformedRequestError('it does not follow the API contract');
  // The path has the form /body/title or /query/since, and the errorCode the form pattern.openapi.validation.
  const field = violation.path.split('/').at(-1) || 'body';
  const keyword = violation.errorCode?.split('.')[0];
  if (keyword !== undefined) {
    return httpErrors.createInvalidFieldError(
      field,
      PROBLEM_BY_KEYWORD[keyword] ?? violation.message.replace('NOT', 'not'),
    );
  }
  return violation.path.startsWith('/query/')
    ? httpErrors.createInvalidFieldError(field, 'is empty or not a known query parameter')
    : httpErrors.createMalformedRequestError(violation.message);
}

function translateError(error: RejectedRequest): Error {
  if (error instanceof validatorErrors.BadRequest) return describeSchemaViolation(error);
  switch (error.status) {
    case 400:
      // The parser's own message quotes the body, which can hold a password.
      return httpErrors.createMalformedRequestError(
        error.type === 'entity.parse.failed' ? 'the body is not a JSON object' : error.message,
      );
    case 401:
      return httpErrors.createInvalidTokenError();
    case 404:
      return httpErrors.createRouteNotFoundError();
    case 405:
      return httpErrors.createMethodNotAllowedError(error.headers);
    case 413:
      return httpErrors.createBodyTooLargeError(MAX_BODY_BYTE_COUNT);
    case 415:
      return httpErrors.createUnsupportedMediaTypeError();
    default:
      return error;
  }
}

/** Parses the body and checks the request against openapi.yaml, so that routes can rely on its schemas. */
export function createRequestValidation(): (RequestHandler | ErrorRequestHandler)[] {
  const handleRejection: ErrorRequestHandler = (error: RejectedRequest, _request, _response, next) =>
    next(translateError(error));

  return [
    express.json({ limit: MAX_BODY_BYTE_COUNT, inflate: false }),
    ...createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      // The default mode accepts 31 February.
      ajvFormats: { mode: 'full' },
      fileUploader: false,
    }),
    handleRejection,
  ];
}
