import assert from 'node:assert/strict';

import type { Check } from './check';
import { listExportedModulePaths } from './exported-bundle';
import bundledLicenses from '../../src/features/settings/library-licenses.json';
import { listLibraryLicenses } from '../licenses/library-licenses';

export function createLicenseCheck(outputDirectory: string): Check {
  return {
    title: 'the Licenses screen lists exactly the packages in the bundles',
    assertCondition: () =>
      assert.deepEqual(
        bundledLicenses,
        listLibraryLicenses(listExportedModulePaths(outputDirectory)),
        'library-licenses.json is out of date. Run "npx tsx scripts/build-license-notices.ts".',
      ),
  };
}
