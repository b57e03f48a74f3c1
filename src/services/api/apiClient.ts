import type {
  OperationRequestBodyContent,
  PathsWithMethod,
  RequiredKeysOf,
  ResponseObjectMap,
  SuccessResponse,
} from 'openapi-typescript-helpers';
import type { HttpRequest, SendRequest } from './httpClient';
import type { paths } from './schema.gen';

export type HttpMethod = HttpRequest['method'];
export type ApiPath<Method extends HttpMethod> = PathsWithMethod<paths, Method>;

type Operation<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = paths[Path][Method];

type BodyOption<Body> = [Body] extends [undefined]
  ? { body?: never }
  : undefined extends Body
    ? { body?: Body }
    : { body: Body };

type RequestOptions<Op> = (Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  BodyOption<OperationRequestBodyContent<Op>> & { signal?: AbortSignal };

type JsonResponse<Op> = SuccessResponse<
  Extract<ResponseObjectMap<Op>, Record<string | number, unknown>>,
  'application/json'
>;

export type ApiResult<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = [JsonResponse<Operation<Method, Path>>] extends [never]
  ? void
  : JsonResponse<Operation<Method, Path>>;

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: RequiredKeysOf<
    RequestOptions<Operation<Method, Path>>
  > extends never
    ? [RequestOptions<Operation<Method, Path>>?]
    : [RequestOptions<Operation<Method, Path>>]
) => Promise<ApiResult<Method, Path>>;

/** Calls the routes of the OpenAPI contract. Every failure is an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

interface UntypedOptions extends Pick<
  HttpRequest,
  'query' | 'body' | 'signal'
> {
  path?: Record<string, string>;
}

function expandPath(template: string, values: Record<string, string> = {}) {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  const createMethod =
    (method: HttpMethod) =>
    (template: string, { path, ...options }: UntypedOptions = {}) =>
      sendRequest({ method, url: expandPath(template, path), ...options });

  // The generated schema, not this function, determines each route's types.
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as ApiClient;
}
