import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { restoreBackup } from '../../src/data/backup/backup-store';
import { BACKUP_V1 } from '../fixtures';
import { pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function renderBackupScreen() {
  const services = await createTestServices();
  await restoreBackup(services, BACKUP_V1);
  return renderApp({ initialUrl: '/backup', services });
}

it('says that the data is not in the cloud backup', async () => {
  await renderBackupScreen();

  expect(screen.getByText(/Your data isn’t in your phone’s cloud backup/)).toBeOnTheScreen();
});

it('shares one JSON file with all data', async () => {
  const { shareService } = await renderBackupScreen();

  await pressButton('Export backup');

  expect(shareService.textFiles).toMatchObject([
    { fileName: 'scripture-study-backup-2027-01-09.json', mimeType: 'application/json' },
  ]);
  expect(JSON.parse(shareService.textFiles[0].content)).toEqual({ ...BACKUP_V1, exportedAt: expect.any(Number) });
});

it('shows the last export date after a restart', async () => {
  const services = await renderBackupScreen();
  await pressButton('Export backup');

  await restartApp(services, { initialUrl: '/backup', now: '2027-02-01T08:00:00' });

  expect(screen.getByText('Jan 9')).toBeOnTheScreen();
});

it('records a cancelled share only on Android, where it can have succeeded', async () => {
  const { shareService } = await renderBackupScreen();
  shareService.outcome = 'cancelled';

  await pressButton('Export backup');

  expect(screen.getByText(Platform.select({ android: 'Today', default: 'None yet' }))).toBeOnTheScreen();
});

it('reports a failed export, and records no date', async () => {
  const { shareService } = await renderBackupScreen();
  shareService.outcome = new Error('ENOSPC');

  await pressButton('Export backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export your backup\. Your phone’s storage is full/);
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

it('shows the progress of an export', async () => {
  const { driver } = await renderBackupScreen();
  const selectRows = driver.selectRows.bind(driver);
  jest
    .spyOn(driver, 'selectRows')
    .mockImplementation((sql) => (sql.includes('FROM favorites') ? new Promise(() => {}) : selectRows(sql)));

  await pressButton('Export backup');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 3, max: 9 });
});

it('shares the notes as Markdown, with their verses', async () => {
  const { shareService } = await renderBackupScreen();

  await pressButton('Export notes');

  expect(shareService.textFiles).toEqual([
    {
      fileName: 'scripture-study-notes-2027-01-09.md',
      mimeType: 'text/markdown',
      content: expect.stringContaining('> Jehovah is my shepherd; I shall not want.\n\nRead at José’s wedding 🕊️'),
    },
  ]);
});

it('does not count a notes export as a backup', async () => {
  await renderBackupScreen();

  await pressButton('Export notes');

  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

it('explains that there are no notes to export', async () => {
  const { shareService } = await renderApp({ initialUrl: '/backup' });

  await pressButton('Export notes');

  expect(screen.getByRole('alert')).toHaveTextContent(/You have no notes/);
  expect(shareService.textFiles).toEqual([]);
});
