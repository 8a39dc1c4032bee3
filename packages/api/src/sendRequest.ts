import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint.ts';
import { errorResponseSchema, NetworkError, ResponseError } from './errors.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'json'>>;

export type Connection = { baseUrl: string; fetch: Fetch };

type RequestParts = {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
};

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryText = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryText === '' ? path : `${path}?${queryText}`;
}

/** Sends one request. Throws a `ResponseError` or a `NetworkError` when it fails. */
export async function sendRequest<T extends Endpoint>(
  { baseUrl, fetch }: Connection,
  endpoint: T,
  input: EndpointInput<T>,
  accessToken: string | null = null,
): Promise<EndpointResponse<T>> {
  // The schemas of every endpoint describe values of these types.
  const parts = input as RequestParts;
  const url = baseUrl + buildPath(endpoint, parts);
  const requestName = `${endpoint.method} ${endpoint.path}`;
  const headers: Record<string, string> = {};
  if (accessToken !== null) {
    headers.authorization = `Bearer ${accessToken}`;
  }
  if (parts.body !== undefined) {
    headers['content-type'] = 'application/json';
  }

  let response: Awaited<ReturnType<Fetch>>;
  let responseBody: unknown;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(url, {
      method: endpoint.method,
      headers,
      body: JSON.stringify(parts.body),
      signal,
    });
    responseBody = await response.json();
  } catch (error) {
    throw new NetworkError(`${requestName} received no JSON response`, { cause: error });
  }

  if (response.ok) {
    // The server has already validated the body against `endpoint.response`.
    return responseBody as EndpointResponse<T>;
  }
  const errorResponse = errorResponseSchema.safeParse(responseBody);
  throw errorResponse.success
    ? new ResponseError(response.status, errorResponse.data)
    : new NetworkError(`${requestName} received status ${response.status} from an intermediary`);
}
