import type { Endpoint } from '@coached/api/endpoint';

/** The three bytes that a lone surrogate would have in UTF-8. `encodeURIComponent` throws on one. */
const ENCODED_LONE_SURROGATE = '%ED%A0%80';

function encodeValue(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_LONE_SURROGATE;
}

export function getEndpointName({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

/** Unlike the typed client, it sends any value and returns the raw response whatever its status. */
export function injectRequest(server, { accessToken }, endpointName, { params, query = {}, body }) {
  const [method, pathPattern] = endpointName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) => encodeValue(params[name]));
  const queryText = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');

  return server.http.inject({
    method,
    url: `${path}?${queryText}`,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
}
