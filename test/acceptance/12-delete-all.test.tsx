import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { restoreBackup } from '../../src/data/backup/backup-store';
import { listDraftKeys } from '../../src/data/drafts/draft-store';
import { getReadingPosition } from '../../src/data/reading-position/reading-position-store';
import { readSettings } from '../../src/data/settings/settings-store';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { BACKUP_V1 } from '../fixtures';
import { advanceTime, pressButton, pressTab, runAction, setAppState } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { copyVersion1Database, dumpUserStorage, dumpUserTables } from '../support/user-storage';

async function renderAppWithData(initialUrl = '/settings') {
  const services = await createTestServices(copyVersion1Database());
  await restoreBackup(services, BACKUP_V1);
  return renderApp({ initialUrl, services });
}

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete all');
}

it('empties every table in the schema', async () => {
  const { database } = await renderAppWithData();
  expect(Object.values(await dumpUserTables(database))).not.toContainEqual([]);

  await deleteAllData();

  expect(Object.values(await dumpUserTables(database)).flat()).toEqual([]);
});

it('confirms the deletion', async () => {
  await renderAppWithData();

  await deleteAllData();

  expect(screen.getByRole('alert')).toHaveTextContent('All your data was deleted.');
});

it('deletes nothing when the user cancels', async () => {
  const services = await renderAppWithData();
  const expectedDump = await dumpUserStorage(services);
  await pressButton('Delete all my data');

  await pressButton('Cancel');

  expect(await dumpUserStorage(services)).toEqual(expectedDump);
});

it('leaves no note text in the database file', async () => {
  const { userDatabasePath } = await renderAppWithData();
  expect(readFileSync(userDatabasePath).includes('this week')).toBe(true);

  await deleteAllData();

  expect(readFileSync(userDatabasePath).includes('this week')).toBe(false);
});

it('resets the settings, the drafts and the reading position', async () => {
  const { keyValueStore } = await renderAppWithData();

  await deleteAllData();

  expect(readSettings(keyValueStore)).toEqual(DEFAULT_SETTINGS);
  expect(listDraftKeys(keyValueStore)).toEqual([]);
  expect(getReadingPosition(keyValueStore)).toBeNull();
});

it('cancels the reminder', async () => {
  const { reminderScheduler } = await renderAppWithData();
  expect(reminderScheduler.reminders).toHaveLength(1);

  await deleteAllData();

  expect(reminderScheduler.reminders).toEqual([]);
});

it('resets the widget snapshots', async () => {
  const { widgetStore } = await renderAppWithData();
  expect(widgetStore.snapshots).toHaveLength(30);

  await deleteAllData();

  expect(widgetStore.snapshots).toEqual([]);
});

it('deletes the temporary files', async () => {
  const { fileService } = await renderAppWithData();

  await deleteAllData();

  expect(fileService.residualFileDeletionCount).toBe(1);
});

it('removes the data from a tab that was already open', async () => {
  await renderAppWithData('/library');
  expect(screen.getByText('Romans 8:28')).toBeOnTheScreen();
  await pressTab('Settings');

  await deleteAllData();
  await pressTab('Library');

  expect(screen.queryByText('Romans 8:28')).not.toBeOnTheScreen();
});

it('removes the data from a list that was loaded earlier', async () => {
  await renderAppWithData();
  await runAction(() => router.push('/saved'));
  await pressButton('Back');

  await deleteAllData();
  await runAction(() => router.push('/saved'));

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('unmounts the other tabs', async () => {
  await renderAppWithData('/library');
  await pressTab('Settings');
  expect(screen.getByText(/^Old Testament/, { includeHiddenElements: true })).toBeTruthy();

  await deleteAllData();

  expect(screen.queryByText(/^Old Testament/, { includeHiddenElements: true })).toBeNull();
});

it('unmounts a screen below Settings in the stack', async () => {
  await renderAppWithData('/saved');
  await runAction(() => router.push('/settings'));
  expect(screen.getByText('Saved Verses', { includeHiddenElements: true })).toBeTruthy();

  await deleteAllData();

  expect(screen.queryByText('Saved Verses', { includeHiddenElements: true })).toBeNull();
});

it('receives no later write from a Reader that was open', async () => {
  const services = await renderAppWithData('/read/43/3');
  await runAction(() => router.push('/settings'));
  await deleteAllData();

  await advanceTime(60_000);
  await setAppState('background');
  const { database, keyValueStore } = await restartApp(services, { initialUrl: '/settings' });

  expect(Object.values(await dumpUserTables(database)).flat()).toEqual([]);
  expect(getReadingPosition(keyValueStore)).toBeNull();
});

it('dismisses a pending Undo before the deletion finishes', async () => {
  const { fileService } = await renderAppWithData();
  jest.spyOn(fileService, 'deleteResidualFiles').mockReturnValue(new Promise(() => {}));
  await runAction(() => router.push('/saved'));
  await pressButton('Remove Romans 8:28');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await deleteAllData();

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

describe('when the transaction fails', () => {
  async function renderAppWithFailingCommit() {
    const services = await renderAppWithData();
    services.driver.shouldFail = (sql) => sql === 'COMMIT';
    return services;
  }

  it('changes nothing', async () => {
    const services = await renderAppWithFailingCommit();
    const expectedDump = await dumpUserStorage(services);

    await deleteAllData();

    expect(await dumpUserStorage(services)).toEqual(expectedDump);
  });

  it('says that nothing was deleted', async () => {
    await renderAppWithFailingCommit();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was deleted\. Your phone’s storage is full/);
  });
});

describe('when a step after the commit fails', () => {
  async function renderAppWithFailingWidgetStore() {
    const services = await renderAppWithData();
    jest.spyOn(services.widgetStore, 'writeSnapshots').mockRejectedValue(new Error('App group unavailable'));
    return services;
  }

  it('runs the remaining steps', async () => {
    const { fileService } = await renderAppWithFailingWidgetStore();

    await deleteAllData();

    expect(fileService.residualFileDeletionCount).toBe(1);
  });

  it('reports the failure', async () => {
    await renderAppWithFailingWidgetStore();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t finish the rest/);
  });
});
