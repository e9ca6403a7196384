import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

/** Selects scenarios by name with `npm run screenshots -- --grep reader`. */
export default defineConfig(testConfig, { testDir: '.', testMatch: 'capture-screenshots.ts' });
