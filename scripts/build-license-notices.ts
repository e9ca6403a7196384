// Run `npx tsx scripts/build-license-notices.ts` when a dependency or its license changes, and commit the output.
// It exports both phone bundles to find their packages, which takes a few minutes.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listLibraryLicenses } from './licenses/library-licenses';
import { listLicenseNotices } from './licenses/license-notices';
import { PROJECT_DIRECTORY } from './paths';
import { exportBundles } from './phone/expo-commands';
import { listExportedModulePaths } from './phone/exported-bundle';

function writeJsonFile(fileName: string, content: unknown): void {
  const outputPath = path.join(PROJECT_DIRECTORY, 'src/features/settings', fileName);
  writeFileSync(outputPath, `${JSON.stringify(content, null, 2)}\n`);
}

writeJsonFile('license-notices.json', listLicenseNotices());

const exportDirectory = mkdtempSync(path.join(os.tmpdir(), 'scripture-study-export-'));
try {
  exportBundles(exportDirectory);
  writeJsonFile('library-licenses.json', listLibraryLicenses(listExportedModulePaths(exportDirectory)));
} finally {
  rmSync(exportDirectory, { recursive: true, force: true });
}
