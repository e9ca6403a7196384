import { STATUS_CODES } from 'node:http';

import cors from '@fastify/cors';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

import { HttpError } from './http-error';
import { registerTranslationRoutes } from './translation-routes';
import type { TranslationStore } from './translation-store';
import { HEALTH_PATH, type ErrorResponse } from '../src/domain/translation-contract';

export async function buildApp(store: TranslationStore, options: FastifyServerOptions): Promise<FastifyInstance> {
  const app = fastify(options);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new HttpError(404, `No route for ${request.method} ${request.url}`);
  });

  // The texts are public and requests carry no credentials, so any origin may read them.
  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD'] });
  await app.register(registerTranslationRoutes, { store });

  app.get(HEALTH_PATH, async (_request, reply) => {
    await store.listTranslations();
    reply.header('Cache-Control', 'no-store');
    return { status: 'ok' };
  });

  return app;
}

function handleError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): ErrorResponse {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  reply.code(statusCode).header('Cache-Control', 'no-store');
  return {
    statusCode,
    error: STATUS_CODES[statusCode] ?? 'Error',
    // The message of an unexpected error can hold internal details.
    message: statusCode === 500 ? 'Unexpected server error' : error.message,
  };
}
