import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  ApiPath,
  ApiResult,
  HttpMethod,
} from '../../src/services/api/apiClient';
import { ApiError } from '../../src/services/api/ApiError';
import type { Schemas } from '../../src/services/api/types';

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, string | undefined>;
  body: unknown;
  accessToken?: string;
}

type Handler<Result> = (request: RecordedRequest) => Result | Promise<Result>;

function matchesRoute(
  request: RecordedRequest,
  method: string,
  path: string,
): boolean {
  return (
    request.method === method &&
    new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(request.url)
  );
}

/** Answers the app's HTTP requests in place of the network, under the real client. */
export class FakeServer {
  /** False makes every request fail with no response. */
  isReachable = true;
  readonly responseHeaders: Record<string, string> = {};

  private readonly requests: RecordedRequest[] = [];
  private readonly routes: {
    method: string;
    path: string;
    handler: Handler<unknown>;
  }[] = [];

  /** Applies to the HTTP clients that are created after this call. */
  install(): this {
    axios.defaults.adapter = config => this.handleRequest(config);
    return this;
  }

  /** Sets a route's result, or a handler that returns it. The last call wins. */
  respond<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    result?: ApiResult<Method, Path> | Handler<ApiResult<Method, Path>>,
  ): this {
    const handler =
      typeof result === 'function'
        ? (result as Handler<unknown>)
        : () => result;
    this.routes.unshift({ method, path, handler });
    return this;
  }

  /** Makes a route answer with an error. */
  refuse<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    status: number,
    code: Schemas['ErrorCode'],
    details: Partial<Schemas['Error']> = {},
  ): this {
    const error = new ApiError({ code, message: code, ...details }, status);
    this.routes.unshift({ method, path, handler: () => Promise.reject(error) });
    return this;
  }

  hasRoute<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
  ): boolean {
    return this.routes.some(
      route => route.method === method && route.path === path,
    );
  }

  getRequests<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
  ): RecordedRequest[] {
    return this.requests.filter(request => matchesRoute(request, method, path));
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const request: RecordedRequest = {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      accessToken: config.headers.Authorization?.toString().replace(
        'Bearer ',
        '',
      ),
    };
    this.requests.push(request);

    const response = { config, statusText: '', headers: this.responseHeaders };
    const route = this.routes.find(({ method, path }) =>
      matchesRoute(request, method, path),
    );
    if (!route) {
      const message = `no handler for ${request.method} ${request.url}`;
      return {
        ...response,
        status: 400,
        data: { code: 'invalid_request', message },
      };
    }
    try {
      return { ...response, status: 200, data: await route.handler(request) };
    } catch (error) {
      // Any other error stands for a request whose reply was lost.
      if (error instanceof ApiError && error.status) {
        return { ...response, status: error.status, data: error.body };
      }
      throw error;
    }
  }
}
