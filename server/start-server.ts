import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { Pool } from 'pg';

import { buildApp } from './app';
import type { ServerConfig } from './config';
import { createPostgresTranslationStore } from './postgres-translation-store';
import { prepareDatabase } from './prepare-database';

// Their sum is below the app's 8 s timeout, so an unresponsive database reaches the app as a 503.
const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 3_000;

/** Fastify's default request serializer logs the client's address and port. */
const LOGGER_OPTIONS: FastifyServerOptions['logger'] = {
  serializers: { req: ({ method, url }) => ({ method, url }) },
};

/** Prepares the database and listens. Closing the returned instance finishes open requests, then ends the pool. */
export async function startServer({ databaseUrl, host, port }: ServerConfig): Promise<FastifyInstance> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const app = await buildApp(createPostgresTranslationStore(pool), { logger: LOGGER_OPTIONS });

  // The pool discards the failed client and connects again on the next query. The error object is not logged,
  // because it references that client and its connection parameters.
  pool.on('error', ({ message }) => app.log.warn({ reason: message }, 'Idle database connection failed'));
  app.addHook('onClose', () => pool.end());
  disableKeepAliveOnClose(app);

  await prepareDatabase(databaseUrl, app.log);
  await app.listen({ host, port });
  return app;
}

/** `app.close()` ends only idle connections. One that is busy would stay open for its keep-alive timeout. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}
