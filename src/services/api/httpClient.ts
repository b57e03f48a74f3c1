import { onlineManager } from '@tanstack/react-query';
import axios, { isCancel, type AxiosResponse } from 'axios';
import { syncServerClock } from '../serverClock';
import { ApiError, createApiError } from './ApiError';
import { OutageDetector } from './OutageDetector';

const REQUEST_TIMEOUT_MS = 10_000;
const PROBE_TIMEOUT_MS = 5_000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

export interface HttpRequest {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: string;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  accessToken?: string;
}

export type SendRequest = (request: HttpRequest) => Promise<unknown>;

function isServerAvailable({ status }: AxiosResponse): boolean {
  return !UNAVAILABLE_STATUSES.includes(status);
}

/** Sends one request, and records the server's clock and reachability. */
export function createHttpClient(baseURL: string): SendRequest {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const outageDetector = new OutageDetector(() =>
    client
      .get('/readyz', { timeout: PROBE_TIMEOUT_MS })
      .then(isServerAvailable, () => false),
  );

  return async ({ method, url, query, body, signal, accessToken }) => {
    const wasOffline = !onlineManager.isOnline();
    const response = await client
      .request({
        method,
        url,
        signal,
        params: query,
        data: body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .catch((error: Error) => {
        if (isCancel(error)) {
          throw error;
        }
        void outageDetector.recordFailure();
        throw new ApiError({
          code: 'network_error',
          message: `${method} ${url} got no response: ${error.message}`,
        });
      });

    syncServerClock(String(response.headers['x-server-time']));
    if (isServerAvailable(response)) {
      outageDetector.recordSuccess(wasOffline);
    } else {
      void outageDetector.recordFailure();
    }
    if (response.status >= 400) {
      throw createApiError(response.status, response.data);
    }
    return response.data;
  };
}
