import type { Page } from '@playwright/test';

import { failStorageWrites } from './faults';
import type { Scenario } from './scenario';
import { pressButton } from './steps';

async function revealRemoveButton(page: Page, reference: string) {
  const card = page.getByRole('button', { name: new RegExp(`^${reference}`) });
  await card.hover();
  const { x, y, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: `Remove ${reference}` }).click({ trial: true });
}

export const JOURNAL_SCENARIOS: readonly Scenario[] = [
  { name: 'journal', sampleName: 'typical', path: '/journal', expectedText: '8/30' },
  { name: 'journal-empty', path: '/journal', expectedText: '0/30' },
  { name: 'journal-long', sampleName: 'longContent', path: '/journal', expectedText: '30/30' },
  {
    name: 'journal-save-error',
    path: '/journal',
    async performSteps(page) {
      await failStorageWrites(page);
      await pressButton(page, 'Save verse');
    },
    expectedText: 'Couldn’t save',
  },
  { name: 'daily-verse', sampleName: 'typical', path: '/today', expectedText: 'Isaiah 26:3' },
  { name: 'daily-verse-past-date', path: '/today?date=2026-09-30', expectedText: 'Read in context' },
  { name: 'plan-day', sampleName: 'typical', path: '/plan/9', expectedText: 'Read 1 Samuel 17' },
  { name: 'plan-day-empty', path: '/plan/1', expectedText: '0/30' },
  { name: 'plan-completed', sampleName: 'longContent', path: '/plan/30', expectedText: 'Completed' },
  {
    name: 'plan-restart-dialog',
    sampleName: 'longContent',
    path: '/plan/30',
    performSteps: (page) => pressButton(page, 'Restart'),
    expectedText: 'Restart the plan?',
  },
  { name: 'history', sampleName: 'typical', path: '/history', expectedText: 'Recently opened' },
  { name: 'history-empty', path: '/history', expectedText: 'Your journey starts here' },
  { name: 'history-long', sampleName: 'longContent', path: '/history', expectedText: 'Song of Solomon 1' },
  { name: 'saved-verses', sampleName: 'typical', path: '/saved', expectedText: 'Psalm 119:105' },
  { name: 'saved-verses-empty', path: '/saved', expectedText: 'Nothing saved yet' },
  { name: 'saved-verses-long', sampleName: 'longContent', path: '/saved', expectedText: 'Esther 8:9' },
  {
    name: 'saved-verses-swiped',
    sampleName: 'typical',
    path: '/saved',
    performSteps: (page) => revealRemoveButton(page, 'Psalm 119:105'),
    expectedText: 'Remove',
    allowsHorizontalOverflow: true,
  },
  {
    name: 'saved-verses-undo',
    sampleName: 'typical',
    path: '/saved',
    async performSteps(page) {
      await revealRemoveButton(page, 'Psalm 119:105');
      await pressButton(page, 'Remove Psalm 119:105');
    },
    expectedText: 'Removed Psalm 119:105',
  },
  { name: 'study-card', sampleName: 'typical', path: '/card?verseIds=23026003', expectedText: 'Isaiah 26:3 · ASV' },
  { name: 'study-card-long', path: '/card?verseIds=17008009', expectedText: 'Esther 8:9 · ASV' },
  { name: 'study-card-empty', path: '/card?verseIds=44008037', expectedText: 'Nothing to put on a card' },
  {
    name: 'study-card-over-limit',
    path: '/card?verseIds=17008008,17008009,17008010,17008011,17008012,17008013',
    expectedText: 'Too long for one card',
  },
];
