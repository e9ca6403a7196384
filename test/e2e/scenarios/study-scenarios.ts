import type { Page } from '@playwright/test';

import { createLongText } from './samples/long-content-backup';
import type { Scenario } from './scenario';
import { enterText, pressButton, selectOption } from './steps';
import { MAX_QUERY_LENGTH } from '../../../src/domain/search/search-request';

function enterQuery(page: Page, query: string) {
  return enterText(page, 'Search the Bible', query);
}

export const STUDY_SCENARIOS: readonly Scenario[] = [
  { name: 'study', sampleName: 'typical', path: '/', expectedText: '“living water”' },
  { name: 'study-empty', path: '/', expectedText: 'Try a search' },
  { name: 'study-long', sampleName: 'longContent', path: '/', expectedText: 'many waters' },
  {
    name: 'study-tips-sheet',
    path: '/',
    performSteps: (page) => pressButton(page, 'Search tips'),
    expectedText: 'Tap an example',
  },
  {
    name: 'study-book-sheet',
    path: '/',
    performSteps: (page) => pressButton(page, 'Book: All books'),
    expectedText: 'Leviticus',
  },
  {
    name: 'search-results',
    path: '/',
    performSteps: (page) => enterQuery(page, 'forgive'),
    expectedText: 'Best match',
  },
  {
    name: 'search-results-capped',
    path: '/',
    performSteps: (page) => enterQuery(page, 'Jesus'),
    expectedText: 'refine your search',
  },
  {
    name: 'search-results-long',
    sampleName: 'longContent',
    path: '/',
    performSteps: (page) => pressButton(page, /^“many waters/),
    expectedText: 'Song of Solomon 8:7',
  },
  {
    name: 'search-book-sheet',
    path: '/',
    async performSteps(page) {
      await enterQuery(page, 'forgive');
      await pressButton(page, /^Matches by book/);
    },
    expectedText: 'Leviticus',
  },
  {
    name: 'search-sort-sheet',
    path: '/',
    async performSteps(page) {
      await enterQuery(page, 'forgive');
      await pressButton(page, /^Sort by/);
    },
    expectedText: 'Bible order',
  },
  {
    name: 'search-no-match',
    path: '/',
    async performSteps(page) {
      await selectOption(page, 'NT');
      await enterQuery(page, 'don’t worry about anything');
    },
    expectedText: 'You may be looking for',
  },
  {
    name: 'search-quoted-verse',
    path: '/',
    performSteps: (page) => enterQuery(page, 'I am who I am'),
    expectedText: 'Exodus 3:14',
  },
  {
    name: 'search-passage-name',
    path: '/',
    performSteps: (page) => enterQuery(page, 'good samaritan'),
    expectedText: 'Luke 10:25–37',
  },
  {
    name: 'search-psalm-title',
    path: '/',
    performSteps: (page) => enterQuery(page, 'when he fled from Absalom'),
    expectedText: 'Psalm 3:1',
  },
  {
    name: 'search-misspelling',
    path: '/',
    performSteps: (page) => enterQuery(page, 'good sheperd'),
    expectedText: 'Did you mean',
  },
  { name: 'search-too-short', path: '/', performSteps: (page) => enterQuery(page, 'f'), expectedText: 'Keep typing' },
  {
    name: 'search-over-limit',
    path: '/',
    performSteps: (page) => enterQuery(page, createLongText(MAX_QUERY_LENGTH + 10)),
    expectedText: 'too long to search',
  },
  {
    name: 'search-reference',
    path: '/',
    performSteps: (page) => enterQuery(page, 'John 3:16-18'),
    expectedText: 'For God so loved',
  },
  {
    name: 'search-reference-error',
    path: '/',
    performSteps: (page) => enterQuery(page, 'John 3:99'),
    expectedText: 'Read the chapter',
  },
];
