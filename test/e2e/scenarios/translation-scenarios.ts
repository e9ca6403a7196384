import type { Page } from '@playwright/test';

import { waitForStableLayout } from './display';
import { failTranslationRequests, stallTranslationRequests } from './faults';
import type { Scenario } from './scenario';
import { pressButton, selectOption } from './steps';
import { expect } from '../fixtures';

const CHAPTER_PATH = '/read/43/1';
const COMPARE_PATH = '/compare?verseIds=43003016';

function disconnectNetwork(page: Page) {
  return page.context().setOffline(true);
}

async function openOnlineTranslations(page: Page) {
  await pressButton(page, 'Translation: ASV');
  await pressButton(page, 'Turn on');
}

/** `injectFault` runs after the list of translations has loaded, so it affects only the chapter request. */
async function selectKingJamesVersion(page: Page, injectFault?: (page: Page) => Promise<void>) {
  await openOnlineTranslations(page);
  await page.getByText('King James Version').waitFor();
  await injectFault?.(page);
  await selectOption(page, 'King James Version');
}

async function loadComparedTranslations(page: Page) {
  await pressButton(page, 'Turn on');
  await page.getByText('King James Version').waitFor();
  await waitForStableLayout(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export const TRANSLATION_SCENARIOS: readonly Scenario[] = [
  { name: 'translation-sheet', path: CHAPTER_PATH, performSteps: openOnlineTranslations, expectedText: 'King James' },
  {
    name: 'translation-sheet-disabled',
    path: CHAPTER_PATH,
    performSteps: (page) => pressButton(page, 'Translation: ASV'),
    expectedText: 'More translations are available online.',
  },
  {
    name: 'translation-sheet-offline',
    path: CHAPTER_PATH,
    async performSteps(page) {
      await disconnectNetwork(page);
      await openOnlineTranslations(page);
    },
    expectedText: 'You’re offline.',
  },
  {
    name: 'translation-sheet-error',
    path: CHAPTER_PATH,
    async performSteps(page) {
      await failTranslationRequests(page);
      await openOnlineTranslations(page);
    },
    expectedText: 'Couldn’t load more translations.',
  },
  { name: 'reader-translation', path: CHAPTER_PATH, performSteps: selectKingJamesVersion, expectedText: 'made by him' },
  {
    name: 'reader-translation-loading',
    path: CHAPTER_PATH,
    async performSteps(page) {
      await selectKingJamesVersion(page, stallTranslationRequests);
      await page.getByRole('progressbar', { name: 'Loading the KJV' }).waitFor();
    },
    expectedText: 'made through him',
  },
  {
    name: 'reader-translation-error',
    path: CHAPTER_PATH,
    performSteps: (page) => selectKingJamesVersion(page, failTranslationRequests),
    expectedText: 'Couldn’t load the KJV.',
  },
  {
    name: 'reader-translation-offline',
    path: CHAPTER_PATH,
    async performSteps(page) {
      await selectKingJamesVersion(page, failTranslationRequests);
      await disconnectNetwork(page);
      await pressButton(page, /^Next chapter/);
    },
    expectedText: 'Couldn’t load the KJV while offline.',
  },
  { name: 'compare', path: COMPARE_PATH, performSteps: loadComparedTranslations, expectedText: 'everlasting life' },
  {
    name: 'compare-long',
    path: '/compare?verseIds=22008005,22008006,22008007,22008012,22008014',
    performSteps: loadComparedTranslations,
    expectedText: 'Song of Solomon 8',
  },
  { name: 'compare-disabled', path: COMPARE_PATH, expectedText: 'More translations are available online.' },
  {
    name: 'compare-loading',
    path: COMPARE_PATH,
    async performSteps(page) {
      await stallTranslationRequests(page);
      await pressButton(page, 'Turn on');
    },
    expectedText: 'Loading more translations…',
  },
  {
    name: 'compare-offline',
    path: COMPARE_PATH,
    async performSteps(page) {
      await disconnectNetwork(page);
      await pressButton(page, 'Turn on');
    },
    expectedText: 'You’re offline.',
  },
  {
    name: 'compare-error',
    path: COMPARE_PATH,
    async performSteps(page) {
      await failTranslationRequests(page);
      await pressButton(page, 'Turn on');
    },
    expectedText: 'Couldn’t load more translations.',
  },
];
