import { isAxiosError } from 'axios';
import { z } from 'zod';
import { SECOND_MS } from '../system/durations';

const errorResponseSchema = z.object({ message: z.string() });

/** A request that failed. `status` is null unless the API itself answered; a proxy or a portal does not count. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the same request can succeed later. */
  isTransient(): boolean {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

/** `Retry-After` holds seconds or an HTTP date. */
function parseRetryAfterMs(retryAfter: string, responseDate: string): number | null {
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - Date.parse(responseDate);
  return delayMs > 0 ? delayMs : null;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError(error) || !error.response) {
    return new ApiError(`request failed without a response: ${String(error)}`);
  }
  const { data, headers, status } = error.response;
  const retryAfterMs = parseRetryAfterMs(String(headers['retry-after']), String(headers.date));
  const message = errorResponseSchema.safeParse(data).data?.message;
  return message === undefined
    ? new ApiError(`response with status ${status} is not from the API`, null, retryAfterMs)
    : new ApiError(message, status, retryAfterMs);
}
