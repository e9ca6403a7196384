import { loadAsync } from 'expo-font';

import { prepareUserDatabase, UnsupportedSchemaVersionError } from '../../data/migrations/prepare-user-database';
import { assertUserDatabaseIntegrity, IntegrityCheckError } from '../../data/user-data/user-database-integrity';
import { isCorruptionError } from '../../domain/corruption-error';
import type { Services } from '../../services/services';
import { FONT_ASSETS } from '../../ui/font-assets';

/**
 * - `normal`: a later corruption error restarts the app in `checkIntegrity` mode.
 * - `checkIntegrity`: startup fails unless the whole user database is intact.
 * - `ignoreCorruption`: the user chose to keep using a database that failed the check.
 */
export type StartupMode = 'normal' | 'checkIntegrity' | 'ignoreCorruption';

export type StartupFailureKind = 'newerDatabase' | 'unreadableDatabase' | 'partlyReadableDatabase' | 'other';

export function classifyStartupFailure(error: unknown): StartupFailureKind {
  if (error instanceof UnsupportedSchemaVersionError) return 'newerDatabase';
  if (error instanceof IntegrityCheckError) return 'partlyReadableDatabase';
  return isCorruptionError(error) ? 'unreadableDatabase' : 'other';
}

/** Loads the fonts while it opens and migrates the database. After a failure, no connection stays open. */
export async function startApp(createServices: () => Promise<Services>, mode: StartupMode): Promise<Services> {
  // A font that fails to load falls back to the system font, which must not lock the user out of their notes.
  const [services] = await Promise.all([
    openServices(createServices, mode),
    Promise.allSettled([loadAsync(FONT_ASSETS)]),
  ]);
  return services;
}

async function openServices(createServices: () => Promise<Services>, mode: StartupMode): Promise<Services> {
  const services = await createServices();
  try {
    await prepareUserDatabase(services.database);
    if (mode === 'checkIntegrity') await assertUserDatabaseIntegrity(services.database);
    return services;
  } catch (error) {
    await services.database.closeConnection();
    throw error;
  }
}
