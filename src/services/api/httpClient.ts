import { onlineManager } from '@tanstack/react-query';
import axios, { isCancel } from 'axios';
import { syncServerClock } from '../serverClock';
import { ApiError, createApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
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

/** Sends one request, and records the server's clock and reachability. */
export function createHttpClient(baseURL: string): SendRequest {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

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
        onlineManager.setOnline(false);
        throw new ApiError({
          code: 'network_error',
          message: `${method} ${url} got no response: ${error.message}`,
        });
      });

    syncServerClock(String(response.headers['x-server-time']));
    if (UNAVAILABLE_STATUSES.includes(response.status)) {
      onlineManager.setOnline(false);
    } else if (wasOffline) {
      // Going online refetches everything. If a request sent before the failure
      // could do that, one failing route would cause a tight refetch loop.
      onlineManager.setOnline(true);
    }
    if (response.status >= 400) {
      throw createApiError(response.status, response.data);
    }
    return response.data;
  };
}
