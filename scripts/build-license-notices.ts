import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { listLicenseNotices } from './licenses/license-notices';
import { PROJECT_DIRECTORY } from './paths';

// Run `npx tsx scripts/build-license-notices.ts` when a package update changes a license, and commit the output.

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src', 'features', 'settings', 'license-notices.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(listLicenseNotices(), null, 2)}\n`);
