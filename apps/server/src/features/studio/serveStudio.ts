import path from 'node:path';
import fastifyCookie from '@fastify/cookie';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../services.ts';

const API_URL_PATTERN = /^\/v1(?:[/?]|$)/;

/** Omits Helmet's default `upgrade-insecure-requests`, which breaks a studio on plain HTTP. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // Mantine writes the theme's variables to a style element, and its CSS has inline icons.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    // Coaches host their own clips.
    mediaSrc: ["'self'", 'https:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the studio's build, and its index page at every path that the API does not own. */
export async function serveStudio(
  http: FastifyInstance,
  { studioDirectory }: Services,
): Promise<void> {
  // The session routes need cookies also when Vite serves the pages.
  await http.register(fastifyCookie);
  if (studioDirectory === null) {
    return;
  }

  await http.register(fastifyStatic, {
    root: path.join(studioDirectory, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    // Every file name contains a hash of the content.
    immutable: true,
    maxAge: '1y',
  });
  http.get(
    '/*',
    { schema: { hide: true }, helmet: { contentSecurityPolicy: CONTENT_SECURITY_POLICY } },
    (request, reply) => {
      if (API_URL_PATTERN.test(request.url)) {
        reply.callNotFound();
      } else {
        void reply.sendFile('index.html', studioDirectory, { immutable: false, maxAge: 0 });
      }
    },
  );
}
