import type { Page } from '@playwright/test';

import { corruptUserDatabase, corruptUserTable, executeUserDatabaseStatement, failBibleRequest } from './faults';
import type { Scenario } from './scenario';
import { pressButton } from './steps';

async function restartWithCorruptDatabase(page: Page) {
  await corruptUserDatabase(page);
  await page.reload();
}

async function restartWithoutFavoritesTable(page: Page) {
  await executeUserDatabaseStatement(page, 'DROP TABLE favorites');
  await page.reload();
}

async function restartWithCorruptFavorites(page: Page) {
  await corruptUserTable(page, 'favorites');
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
      await executeUserDatabaseStatement(page, 'PRAGMA user_version = 999');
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
  {
    name: 'corruption-recovery',
    sampleName: 'typical',
    path: '/saved',
    performSteps: restartWithCorruptFavorites,
    expectedText: 'Open anyway',
  },
  {
    name: 'corruption-error-boundary',
    sampleName: 'typical',
    path: '/saved',
    async performSteps(page) {
      await restartWithCorruptFavorites(page);
      await pressButton(page, 'Open anyway');
    },
    expectedText: 'See options',
  },
  {
    name: 'corruption-settings-banner',
    sampleName: 'typical',
    path: '/journal',
    async performSteps(page) {
      await restartWithCorruptFavorites(page);
      await pressButton(page, 'Open anyway');
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
    expectedText: 'Some saved data is damaged.',
  },
];
