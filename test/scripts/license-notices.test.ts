import { listLicenseNotices } from '../../scripts/licenses/license-notices';
import bundledNotices from '../../src/features/settings/license-notices.json';

// When this fails after a package update, run `npx tsx scripts/build-license-notices.ts`.
it('bundles the license texts of the installed packages', () => {
  expect(bundledNotices).toEqual(listLicenseNotices());
});
