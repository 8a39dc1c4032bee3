import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createApiClient } from './client.ts';
import { defineEndpoint } from './endpoint.ts';
import { NetworkError } from './errors.ts';
import { getErrorText } from './getErrorText.ts';

const itemEndpoint = defineEndpoint({
  method: 'GET',
  path: '/items/:itemId',
  summary: 'Get an item',
  access: 'signedIn',
  params: z.object({ itemId: z.string() }),
  query: z.object({ search: z.string().optional(), cursor: z.string().optional() }),
  response: z.object({ name: z.string() }),
});
const input = { params: { itemId: '1' }, query: {} };

function createClient(fetch, refreshAccessToken = async () => 'new') {
  return createApiClient({
    connection: { baseUrl: '', fetch },
    initialAccessToken: 'old',
    refreshAccessToken,
  });
}

async function acceptNewTokenOnly(_url, { headers }) {
  return headers.authorization === 'Bearer new'
    ? Response.json({ name: 'item' })
    : Response.json({ code: 'unauthorized', message: 'token expired' }, { status: 401 });
}

test('encodes path and query values and omits undefined ones', async () => {
  const client = createClient(async (url) => Response.json({ name: url }));

  const response = await client.call(itemEndpoint, {
    params: { itemId: 'a/b' },
    query: { search: 'x&y=1', cursor: undefined },
  });

  expect(response.name).toBe('/items/a%2Fb?search=x%26y%3D1');
});

test('refreshes the token and repeats the request after a 401', async () => {
  const client = createClient(acceptNewTokenOnly);

  await expect(client.call(itemEndpoint, input)).resolves.toEqual({ name: 'item' });
});

test('shares one refresh between concurrent requests', async () => {
  const refreshAccessToken = vi.fn(async () => 'new');
  const client = createClient(acceptNewTokenOnly, refreshAccessToken);

  await Promise.all([client.call(itemEndpoint, input), client.call(itemEndpoint, input)]);

  expect(refreshAccessToken).toHaveBeenCalledOnce();
});

test('throws when the refreshed token is rejected too', async () => {
  const client = createClient(acceptNewTokenOnly, async () => 'also rejected');

  await expect(client.call(itemEndpoint, input)).rejects.toMatchObject({ status: 401 });
});

test('treats an HTML page with status 200 as a network error', async () => {
  const client = createClient(async () => new Response('<h1>Gym Wi-Fi</h1>'));

  await expect(client.call(itemEndpoint, input)).rejects.toBeInstanceOf(NetworkError);
});

test('describes a 403 as "Not allowed"', async () => {
  const client = createClient(async () =>
    Response.json({ code: 'forbidden', message: 'access denied' }, { status: 403 }),
  );

  expect(await client.call(itemEndpoint, input).catch(getErrorText)).toBe('Not allowed');
});
