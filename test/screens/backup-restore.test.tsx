import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getNote, saveNote } from '../../src/data/notes/note-store';
import { readSettings } from '../../src/data/settings/settings-store';
import { BACKUP_V1_TEXT } from '../fixtures';
import { enterText, pressButton, pressHardwareBack, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { dumpUserStorage } from '../support/user-storage';

async function renderBackupScreen(pickedText = BACKUP_V1_TEXT) {
  const services = await renderApp({ initialUrl: '/backup' });
  services.fileService.setPickedText('backup.json', pickedText);
  return services;
}

async function restorePickedFile() {
  await pressButton('Restore from backup');
  await pressButton('Restore');
}

it('shows what the backup holds', async () => {
  await renderBackupScreen();

  await pressButton('Restore from backup');

  expect(screen.getByText(/Made on January 8, 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Highlights' })).toHaveTextContent('Highlights3');
});

it('changes nothing when the user cancels the restore', async () => {
  const services = await renderBackupScreen();
  const expectedDump = await dumpUserStorage(services);
  await pressButton('Restore from backup');

  await pressButton('Cancel');

  expect(await dumpUserStorage(services)).toEqual(expectedDump);
});

it('shows no message when the user cancels the picker', async () => {
  await renderApp({ initialUrl: '/backup' });

  await pressButton('Restore from backup');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore from backup' })).toBeEnabled();
});

it('reports what was restored', async () => {
  await renderBackupScreen();

  await restorePickedFile();

  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Notes' })).toHaveTextContent('Notes2');
});

it('reports that a second restore added nothing', async () => {
  await renderBackupScreen();
  await restorePickedFile();
  await pressButton('Done');

  await restorePickedFile();

  expect(screen.getByText(/This phone already had everything/)).toBeOnTheScreen();
});

it('updates a screen that was already open', async () => {
  const { fileService } = await renderApp({ initialUrl: '/saved' });
  fileService.setPickedText('backup.json', BACKUP_V1_TEXT);
  await runAction(() => router.push('/backup'));
  await restorePickedFile();
  await pressButton('Done');

  await pressButton('Back');

  expect(screen.getByText('Romans 8:28')).toBeOnTheScreen();
});

describe('during a restore', () => {
  async function startUnfinishedRestore() {
    const { driver } = await renderBackupScreen();
    const executeStatement = driver.executeStatement.bind(driver);
    jest
      .spyOn(driver, 'executeStatement')
      .mockImplementation((sql, parameters) =>
        sql.includes('INTO favorites') ? new Promise(() => {}) : executeStatement(sql, parameters),
      );
    await restorePickedFile();
  }

  it('shows the progress', async () => {
    await startUnfinishedRestore();

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({ now: 3, max: 10 });
  });

  it('ignores Back', async () => {
    await startUnfinishedRestore();

    await pressHardwareBack();

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
  });
});

it('keeps a merged note editable past the length limit', async () => {
  const { database } = await renderBackupScreen();
  const longText = 'a'.repeat(5_000);
  await saveNote(database, { verseId: 43_003_016, text: longText, savedAt: 1 });
  await restorePickedFile();
  await pressButton('Done');
  await runAction(() => router.push('/note/43003016'));

  await enterText('Your note', `${longText}\n\nMemorize this.`);
  await pressButton('Save');

  expect((await getNote(database, 43_003_016))?.text).toBe(`${longText}\n\nMemorize this.`);
});

it('schedules a restored reminder', async () => {
  const { reminderScheduler } = await renderBackupScreen();

  await restorePickedFile();

  expect(reminderScheduler.reminders).toMatchObject([{ trigger: { hour: 6, minute: 45 } }]);
});

it('turns a restored reminder off when notifications are denied', async () => {
  const { keyValueStore, reminderScheduler } = await renderBackupScreen();
  reminderScheduler.isPermissionGranted = false;

  await restorePickedFile();

  expect(readSettings(keyValueStore).reminderEnabled).toBe(false);
  expect(reminderScheduler.reminders).toEqual([]);
});

it('asks for permission for a restored reminder on a phone that has not been asked', async () => {
  const { reminderScheduler } = await renderBackupScreen();
  reminderScheduler.isPermissionGranted = false;
  jest.spyOn(reminderScheduler, 'requestPermission').mockImplementation(async () => {
    reminderScheduler.isPermissionGranted = true;
    return true;
  });

  await restorePickedFile();

  expect(reminderScheduler.reminders).toHaveLength(1);
});

it.each([
  ['This file is empty', ''],
  ['This file isn’t a backup', '# My notes'],
  ['This backup can’t be read', BACKUP_V1_TEXT.slice(0, 900)],
  ['Update the app first', BACKUP_V1_TEXT.replace('"version": 1', '"version": 2')],
  ['This backup is damaged', BACKUP_V1_TEXT.replace('"purple"', '"orange"')],
])('rejects a file with "%s"', async (expectedTitle, pickedText) => {
  await renderBackupScreen(pickedText);

  await pressButton('Restore from backup');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
});

it('explains why a large file is not a backup', async () => {
  const { fileService } = await renderBackupScreen();
  fileService.pickedFile = { name: 'video.mp4', byteCount: 60_000_000, readText: async () => 'ftypmp42' };

  await pressButton('Restore from backup');

  expect(screen.getByText(/“video\.mp4” is over 50 MB and doesn’t begin like a backup/)).toBeOnTheScreen();
});

it('accepts another file after a rejection', async () => {
  const { fileService } = await renderBackupScreen('# My notes');
  await pressButton('Restore from backup');
  fileService.setPickedText('backup.json', BACKUP_V1_TEXT);

  await pressButton('Choose a file');

  expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
});

it('reports a file that cannot be read', async () => {
  const { fileService } = await renderBackupScreen();
  fileService.pickedFile = { name: 'backup.json', byteCount: 1, readText: () => Promise.reject(new Error('EIO')) };

  await pressButton('Restore from backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open that file/);
});

it('names a full disk as the cause of a failed restore', async () => {
  const { driver } = await renderBackupScreen();
  driver.shouldFail = (sql) => sql === 'COMMIT';

  await restorePickedFile();

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was restored\. Your phone’s storage is full/);
});

it('retries a failed restore without picking the file again', async () => {
  const { database, driver } = await renderBackupScreen();
  driver.shouldFail = (sql) => sql === 'COMMIT';
  await restorePickedFile();
  driver.shouldFail = () => false;

  await pressButton('Restore');

  expect(await database.selectRows('SELECT * FROM notes')).toHaveLength(2);
});

it('offers a retry when the settings cannot be written', async () => {
  const { keyValueStore } = await renderBackupScreen();
  keyValueStore.writeError = new Error('ENOSPC');
  await restorePickedFile();
  keyValueStore.writeError = null;

  await pressButton('Try again');

  expect(readSettings(keyValueStore).fontSize).toBe(22);
});
