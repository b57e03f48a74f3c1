import type { Schemas } from './types';

/** The server's codes, plus the failures that have no server response. */
export type ApiErrorCode =
  Schemas['ErrorCode'] | 'network_error' | 'not_connected' | 'ack_timeout';

type ApiErrorBody = Omit<Schemas['Error'], 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(
    /** Includes `fields`, `retryAfterSec`, `handler` and `circles`. */
    readonly body: ApiErrorBody,
    /** Undefined for a transport failure or a WebSocket request. */
    readonly status?: number,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
  }
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A proxy can answer with a `body` that is not the server's JSON. */
export function createApiError(status: number, body: unknown): ApiError {
  return new ApiError(
    isErrorBody(body)
      ? body
      : { code: 'unavailable', message: `status ${status} with no error body` },
    status,
  );
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}
