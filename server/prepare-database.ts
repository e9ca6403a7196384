import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner as runMigrations } from 'node-pg-migrate';
import { Client } from 'pg';

import { importMissingTranslations } from './import-translations';
import { SOURCE_TRANSLATIONS } from './sources';

/** An arbitrary advisory lock key that every instance shares. */
const STARTUP_LOCK_KEY = 43_003_016;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations and imports missing translations. Concurrent instances run one at a time. */
export async function prepareDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  }

  try {
    // The lock of node-pg-migrate fails instead of waiting, and does not cover the import.
    await client.query('SELECT pg_advisory_lock($1)', [STARTUP_LOCK_KEY]);
    await runMigrations({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      logger,
    });
    const importedTranslationIds = await importMissingTranslations(client, SOURCE_TRANSLATIONS);
    logger.info({ importedTranslationIds }, 'Database ready');
  } finally {
    // Ending the session releases the advisory lock.
    await client.end();
  }
}
