// Usage: tsx scripts/check-phone-builds.ts [--only prebuild|export]
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createAndroidProjectChecks } from './phone/android-project-checks';
import { createBundleChecks } from './phone/bundle-checks';
import { runCheck, type Check } from './phone/check';
import { exportBundles, generateNativeProjects } from './phone/expo-commands';
import { PHONE_PLATFORMS } from './phone/exported-bundle';
import { createIosProjectChecks } from './phone/ios-project-checks';
import { createLicenseCheck } from './phone/license-check';

interface Stage {
  name: string;
  buildOutput(outputDirectory: string): void;
  createChecks(outputDirectory: string): Check[];
}

const STAGES: Stage[] = [
  {
    name: 'prebuild',
    buildOutput: generateNativeProjects,
    createChecks: (directory) => [...createIosProjectChecks(directory), ...createAndroidProjectChecks(directory)],
  },
  {
    name: 'export',
    buildOutput: exportBundles,
    createChecks: (directory) => [
      ...PHONE_PLATFORMS.flatMap((platform) => createBundleChecks(directory, platform)),
      createLicenseCheck(directory),
    ],
  },
];

/** Builds into a temporary directory, so an existing ios/ or android/ is never touched. Returns one result a check. */
function runStage({ name, buildOutput, createChecks }: Stage): boolean[] {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), `scripture-study-${name}-`));
  try {
    const isBuilt = runCheck({
      title: `expo ${name} succeeds for iOS and Android`,
      assertCondition: () => buildOutput(outputDirectory),
    });
    return isBuilt ? [true, ...createChecks(outputDirectory).map(runCheck)] : [false];
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const { values } = parseArgs({ options: { only: { type: 'string' } } });
const selectedStages = STAGES.filter((stage) => values.only === undefined || stage.name === values.only);
if (selectedStages.length === 0) throw new Error(`--only must be "prebuild" or "export", received "${values.only}"`);

const results = selectedStages.flatMap(runStage);
const failedCount = results.filter((hasPassed) => !hasPassed).length;
console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
