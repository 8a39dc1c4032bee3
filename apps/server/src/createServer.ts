import type { Endpoint } from '@coached/api/endpoint';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { addRoutes } from './addRoutes.ts';
import { serveDemos } from './features/content/serveDemos.ts';
import { serveLiveUpdates } from './features/live/serveLiveUpdates.ts';
import { serveStudio } from './features/studio/serveStudio.ts';
import { acceptEmptyJsonBody } from './http/acceptEmptyJsonBody.ts';
import { ApiError } from './http/ApiError.ts';
import { handleError } from './http/handleError.ts';
import { RequestLogController } from './http/RequestLogController.ts';
import { createRouter } from './http/router.ts';
import { createServices, type ServerDependencies, type Services } from './services.ts';

const BODY_LIMIT_BYTES = 256 * 1024;

export type Server = { http: FastifyInstance; services: Services; endpoints: Endpoint[] };

/** Builds the server without listening. The database must already be prepared. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const services = createServices(dependencies);
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const http = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < dependencies.trustedProxyCount,
    frameworkErrors: handleError,
  });
  acceptEmptyJsonBody(http);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(handleError);
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });

  await http.register(helmet);
  await http.register(rateLimit, { global: false });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Coached Workout Community', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  await http.register(serveDemos);
  await serveLiveUpdates(http, services);
  await serveStudio(http, services);

  const router = createRouter(http, services);
  addRoutes(router, services);
  return { http, services, endpoints: router.endpoints };
}
