import { once } from 'node:events';
import { createServer } from 'node:http';

/** Accepts requests and never answers. `abortedPaths` lists those that the client gave up on. */
export async function startUnresponsiveServer() {
  const abortedPaths: string[] = [];
  const server = createServer((request, response) =>
    response.on('close', () => abortedPaths.push(request.url)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    abortedPaths,
    stop: () => server.close().closeAllConnections(),
  };
}
