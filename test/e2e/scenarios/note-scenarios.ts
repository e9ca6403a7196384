import type { Page } from '@playwright/test';

import { executeUserDatabaseStatement, failStorageWrites } from './faults';
import { createLongText } from './samples/long-content-backup';
import type { Scenario } from './scenario';
import { enterText, pressButton, selectOption } from './steps';
import { MAX_NOTE_LENGTH } from '../../../src/domain/notes/note';

async function enterTextOnFullDisk(page: Page, label: string) {
  await failStorageWrites(page);
  await enterText(page, label, 'Read this again tonight.');
}

export const NOTE_SCENARIOS: readonly Scenario[] = [
  { name: 'notes', sampleName: 'typical', path: '/notes', expectedText: 'John opens with' },
  { name: 'notes-empty', path: '/notes', expectedText: 'Nothing saved yet' },
  { name: 'notes-long', sampleName: 'longContent', path: '/notes', expectedText: 'Esther 8:9' },
  {
    name: 'notes-highlights',
    sampleName: 'typical',
    path: '/notes',
    performSteps: (page) => selectOption(page, 'Highlights'),
    expectedText: '5 highlights',
  },
  {
    name: 'notes-search',
    sampleName: 'typical',
    path: '/notes',
    performSteps: (page) => enterText(page, 'Search notes', 'Sunday'),
    expectedText: '1 item',
  },
  {
    name: 'notes-no-match',
    sampleName: 'typical',
    path: '/notes',
    performSteps: (page) => enterText(page, 'Search notes', 'xylophone'),
    expectedText: 'Nothing matches',
  },
  {
    name: 'notes-color-sheet',
    sampleName: 'typical',
    path: '/notes',
    performSteps: (page) => pressButton(page, /^Highlight color/),
    expectedText: 'Highlight color',
  },
  {
    name: 'notes-sort-sheet',
    sampleName: 'typical',
    path: '/notes',
    performSteps: (page) => pressButton(page, /^Sort by/),
    expectedText: 'Bible order',
  },
  { name: 'note-editor', sampleName: 'typical', path: '/note/43001001', expectedText: 'Delete' },
  { name: 'note-editor-empty', path: '/note/43003016', expectedText: 'For God so loved' },
  { name: 'note-editor-long', sampleName: 'longContent', path: '/note/17008009', expectedText: '5,000 / 5,000' },
  {
    name: 'note-editor-over-limit',
    path: '/note/43003016',
    performSteps: (page) => enterText(page, 'Your note', createLongText(MAX_NOTE_LENGTH + 200)),
    expectedText: 'Too long.',
  },
  { name: 'note-editor-draft', sampleName: 'longContent', path: '/note/19023001', expectedText: 'Unsaved draft' },
  {
    name: 'note-editor-draft-conflict',
    sampleName: 'typical',
    path: '/note/43001001',
    async performSteps(page) {
      await enterText(page, 'Your note', 'Compare this with Genesis 1:1.');
      // A restore changes a note in this way while its draft is stored.
      await executeUserDatabaseStatement(
        page,
        "UPDATE notes SET text = 'The Word is a person.' WHERE verse_id = 43001001",
      );
      await page.reload();
    },
    expectedText: 'This note changed.',
  },
  {
    name: 'note-editor-discard-dialog',
    sampleName: 'longContent',
    path: '/note/19023001',
    performSteps: (page) => pressButton(page, 'Discard'),
    expectedText: 'Discard this draft?',
  },
  {
    name: 'note-editor-save-error',
    path: '/note/43003016',
    async performSteps(page) {
      await enterTextOnFullDisk(page, 'Your note');
      await pressButton(page, 'Save');
    },
    expectedText: 'Couldn’t save your note.',
  },
  {
    name: 'note-editor-leave-dialog',
    path: '/note/43003016',
    async performSteps(page) {
      await enterTextOnFullDisk(page, 'Your note');
      await pressButton(page, 'Back');
    },
    expectedText: 'Leave without saving?',
  },
  { name: 'journal-entry', sampleName: 'typical', path: '/reflection/2027-01-09', expectedText: /^Saved$/ },
  { name: 'journal-entry-empty', path: '/reflection/2027-01-09', expectedText: 'Isaiah 26:3' },
  { name: 'journal-entry-long', sampleName: 'longContent', path: '/reflection/2027-01-09', expectedText: '/ 20,000' },
  {
    name: 'journal-entry-save-error',
    path: '/reflection/2026-09-30',
    performSteps: (page) => enterTextOnFullDisk(page, 'Your reflection'),
    expectedText: 'Not saved',
  },
];
