import type { FastifyInstance } from 'fastify';

/** Many clients send the JSON content type with every request, and Fastify then requires a body. */
export function acceptEmptyJsonBody(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') {
        done(null, undefined);
      } else {
        void parseJson(request, body, done);
      }
    },
  );
}
