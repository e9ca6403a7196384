import { statSync } from 'node:fs';
import path from 'node:path';

import { readInputHash } from './database/build-info';
import { computeInputHash } from './database/input-hash';
import { BIBLE_DATABASE_PATH, PROJECT_DIRECTORY } from './paths';

const BYTES_PER_MEGABYTE = 1_000_000;

async function buildDatabase(): Promise<void> {
  const inputHash = computeInputHash(PROJECT_DIRECTORY);
  if (readInputHash(BIBLE_DATABASE_PATH) === inputHash) return;

  // The import is dynamic so that an up-to-date run does not load the data packages.
  const { writeDatabase } = await import('./database/write-database');
  writeDatabase(BIBLE_DATABASE_PATH, inputHash);

  // The message goes to stderr because `npm run search` runs this script and reserves stdout for its results.
  const megabytes = statSync(BIBLE_DATABASE_PATH).size / BYTES_PER_MEGABYTE;
  console.error(`Wrote ${path.relative(PROJECT_DIRECTORY, BIBLE_DATABASE_PATH)} (${megabytes.toFixed(1)} MB)`);
}

buildDatabase().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
