import { truncateSync, writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { failKeyValueWrites, failStorageWrites } from './faults';
import { SAMPLE_BACKUPS } from './samples';
import type { Scenario } from './scenario';
import { chooseBackupFile, openBackupChooser, pressButton } from './steps';

function chooseTypicalBackup(page: Page) {
  return chooseBackupFile(page, 'backup.json', JSON.stringify(SAMPLE_BACKUPS.typical));
}

/** Playwright accepts a file over 50 MB only as a path. */
async function chooseLargeVideo(page: Page) {
  const filePath = test.info().outputPath('Baptism.mp4');
  writeFileSync(filePath, '');
  truncateSync(filePath, 60_000_000);
  await (await openBackupChooser(page)).setFiles(filePath);
}

export const BACKUP_SCENARIOS: readonly Scenario[] = [
  {
    name: 'backup',
    sampleName: 'typical',
    path: '/backup',
    performSteps: (page) => pressButton(page, /^Export backup/),
    expectedText: 'check that it was saved',
  },
  {
    name: 'backup-empty',
    path: '/backup',
    performSteps: (page) => pressButton(page, /^Export notes/),
    expectedText: 'You have no notes',
  },
  {
    name: 'backup-restore-dialog',
    path: '/backup',
    performSteps: chooseTypicalBackup,
    expectedText: 'Restore this backup?',
  },
  {
    name: 'backup-restore-report',
    path: '/backup',
    async performSteps(page) {
      await chooseTypicalBackup(page);
      await pressButton(page, 'Restore');
    },
    expectedText: 'Backup restored',
  },
  {
    name: 'backup-restore-partial',
    path: '/backup',
    async performSteps(page) {
      await chooseTypicalBackup(page);
      await failKeyValueWrites(page);
      await pressButton(page, 'Restore');
    },
    expectedText: 'Backup partly restored',
  },
  {
    name: 'backup-restore-error',
    path: '/backup',
    async performSteps(page) {
      await chooseTypicalBackup(page);
      await failStorageWrites(page);
      await pressButton(page, 'Restore');
    },
    expectedText: 'Nothing was restored.',
  },
  {
    name: 'backup-rejection-dialog',
    path: '/backup',
    performSteps: (page) =>
      chooseBackupFile(page, 'Wednesday_evening_study_group_reading_list_January_2027.txt', 'Esther 1–4'),
    expectedText: 'This file isn’t a backup',
  },
  {
    name: 'backup-large-file-dialog',
    path: '/backup',
    performSteps: chooseLargeVideo,
    expectedText: 'is over 50 MB',
  },
];
