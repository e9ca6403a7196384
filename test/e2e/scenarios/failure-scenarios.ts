import type { Page } from '@playwright/test';

import { corruptUserDatabase, executeUserDatabaseScript, failBibleRequest } from './faults';
import type { Scenario } from './scenario';
import { pressButton } from './steps';

async function restartWithCorruptDatabase(page: Page) {
  await corruptUserDatabase(page);
  await page.reload();
}

async function restartWithoutFavoritesTable(page: Page) {
  await executeUserDatabaseScript(page, 'DROP TABLE favorites');
  await page.reload();
}

export const FAILURE_SCENARIOS: readonly Scenario[] = [
  { name: 'not-found', path: '/unknown-route', expectedText: 'We couldn’t find that' },
  {
    name: 'error-boundary-screen',
    path: '/saved',
    performSteps: restartWithoutFavoritesTable,
    expectedText: 'Something went wrong',
  },
  {
    name: 'error-boundary-tab',
    path: '/journal',
    performSteps: restartWithoutFavoritesTable,
    expectedText: 'Something went wrong',
  },
  {
    name: 'startup-error',
    path: '/',
    async performSteps(page) {
      await failBibleRequest(page);
      await page.reload();
    },
    expectedText: 'The app couldn’t start',
  },
  {
    name: 'startup-newer-database',
    path: '/',
    async performSteps(page) {
      await executeUserDatabaseScript(page, 'PRAGMA user_version = 999');
      await page.reload();
    },
    expectedText: 'Update the app',
  },
  {
    name: 'startup-corrupt-database',
    path: '/',
    performSteps: restartWithCorruptDatabase,
    expectedText: 'Your saved data can’t be read',
  },
  {
    name: 'startup-archive-confirmation',
    path: '/',
    async performSteps(page) {
      await restartWithCorruptDatabase(page);
      await pressButton(page, 'Start over');
    },
    expectedText: 'Start with empty data',
  },
];
