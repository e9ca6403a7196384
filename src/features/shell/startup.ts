import { loadAsync } from 'expo-font';

import { prepareUserDatabase, UnsupportedSchemaVersionError } from '../../data/migrations/prepare-user-database';
import type { Services } from '../../services/services';
import { FONT_ASSETS } from '../../ui/font-assets';

export type StartupFailureKind = 'newerDatabase' | 'unreadableDatabase' | 'other';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. */
const UNREADABLE_DATABASE_PATTERN = /file is not a database|database disk image is malformed|malformed database schema/;

export function classifyStartupFailure(error: unknown): StartupFailureKind {
  if (error instanceof UnsupportedSchemaVersionError) return 'newerDatabase';
  return UNREADABLE_DATABASE_PATTERN.test(String(error)) ? 'unreadableDatabase' : 'other';
}

/** Loads the fonts while it opens and migrates the database. After a failure, no connection stays open. */
export async function startApp(createServices: () => Promise<Services>): Promise<Services> {
  // A font that fails to load falls back to the system font, which must not lock the user out of their notes.
  const [services] = await Promise.all([openServices(createServices), Promise.allSettled([loadAsync(FONT_ASSETS)])]);
  return services;
}

async function openServices(createServices: () => Promise<Services>): Promise<Services> {
  const services = await createServices();
  try {
    await prepareUserDatabase(services.database);
    return services;
  } catch (error) {
    await services.database.closeConnection();
    throw error;
  }
}
