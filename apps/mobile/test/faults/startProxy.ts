import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Null stands for a connection that closes without a response. */
type ProxyResponse = { status: number; body: string } | null;

type ProxyOptions = {
  getTargetUrl: () => string;
  /** Returns what the client receives. `forwardRequest` sends the request to the target. */
  handleRequest: (forwardRequest: () => Promise<ProxyResponse>) => Promise<ProxyResponse>;
};

/** Starts a loopback proxy for authenticated requests with a JSON body. */
export async function startProxy({ getTargetUrl, handleRequest }: ProxyOptions) {
  async function forwardRequest({ method, url, headers }, body: string) {
    try {
      const response = await fetch(getTargetUrl() + url, {
        method,
        headers: { authorization: headers.authorization, 'content-type': 'application/json' },
        body,
      });
      return { status: response.status, body: await response.text() };
    } catch {
      return null;
    }
  }

  const server = createServer(async (request, response) => {
    const requestBody = await text(request);
    const result = await handleRequest(() => forwardRequest(request, requestBody));
    if (result) {
      response.writeHead(result.status).end(result.body);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
