import { defineConfig } from '@playwright/test';

import { EXPORTED_PREVIEW_PORT, FAKE_TRANSLATIONS_PORT } from './dev/ports';
import { findChromiumPath } from './scripts/chromium';
import { PROJECT_DIRECTORY } from './scripts/paths';
import { VIEWPORTS } from './test/e2e/scenarios/display';

/** The address of a running `npm run dev`. Without it, the tests serve dev/dist. */
const previewUrl = process.env.PREVIEW_URL;

const exportedPreviewServers = [
  {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
    cwd: PROJECT_DIRECTORY,
    port: EXPORTED_PREVIEW_PORT,
  },
  {
    command: 'tsx dev/translations-server/index.ts',
    cwd: PROJECT_DIRECTORY,
    port: FAKE_TRANSLATIONS_PORT,
    reuseExistingServer: true,
  },
];

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: previewUrl ? [] : exportedPreviewServers,
});
