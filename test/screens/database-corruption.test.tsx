import { readFileSync, renameSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readDraft } from '../../src/data/drafts/draft-store';
import { corruptRootPage } from '../support/database-corruption';
import { advanceTime, enterText, pressButton, pressTab, runAction } from '../support/interactions';
import { renderStartup } from '../support/render-app';
import { openInstrumentedDatabase } from '../support/test-database';
import { createTestServices } from '../support/test-services';
import { copyVersion1Database } from '../support/user-storage';

/** Starts on the Study tab with a user database in which the table or index `objectName` is corrupt. */
async function startWithCorruptPage(objectName: string) {
  const databasePath = copyVersion1Database();
  const archivePath = `${databasePath}.archived`;
  corruptRootPage(databasePath, objectName);
  const services = await createTestServices();
  const createServices = jest.fn(async () => ({ ...services, ...openInstrumentedDatabase(databasePath) }));
  await renderStartup({ createServices, archiveUserDatabase: async () => renameSync(databasePath, archivePath) });
  return { ...services, createServices, databasePath, archivePath };
}

function openPath(path: string) {
  return runAction(() => router.push(path));
}

function queryRecoveryHeading() {
  return screen.queryByRole('heading', { name: 'Some saved data is damaged' });
}

it('offers recovery when a query reads a corrupt page', async () => {
  await startWithCorruptPage('favorites');

  await openPath('/saved');

  expect(queryRecoveryHeading()).toBeOnTheScreen();
});

it('offers recovery when only a write reaches the corrupt page', async () => {
  await startWithCorruptPage('notes_by_updated_at');
  await openPath('/note/1001001');
  await enterText('Your note', 'In the beginning');

  await pressButton('Save');

  expect(queryRecoveryHeading()).toBeOnTheScreen();
});

it('restarts once when several statements fail together', async () => {
  const { createServices } = await startWithCorruptPage('favorites');
  const { database } = await createServices.mock.results[0].value;

  await runAction(() => Promise.allSettled([1, 2].map(() => database.selectRows('SELECT * FROM favorites'))));

  expect(createServices).toHaveBeenCalledTimes(2);
});

it('keeps the draft of an editor that the restart closes', async () => {
  const { createServices, keyValueStore } = await startWithCorruptPage('favorites');
  const { database } = await createServices.mock.results[0].value;
  await openPath('/reflection/2026-09-30');
  await enterText('Your reflection', 'Typed before the error');

  await runAction(() => Promise.allSettled([database.selectRows('SELECT * FROM favorites')]));
  await advanceTime(5_000);

  expect(readDraft(keyValueStore, 'journal-entry.2026-09-30')?.text).toBe('Typed before the error');
});

it.each([[['Open anyway']], [['Start over', 'Cancel']]])('leaves the file unchanged after %j', async (buttonNames) => {
  const { databasePath } = await startWithCorruptPage('favorites');
  const expectedBytes = readFileSync(databasePath);
  await openPath('/saved');

  for (const buttonName of buttonNames) await pressButton(buttonName);

  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

describe('after an integrity check that passes', () => {
  /** Fails one statement as a damaged Bible file would. */
  async function failStatement({ database, driver }: ReturnType<typeof openInstrumentedDatabase>) {
    jest.spyOn(driver, 'selectRows').mockRejectedValueOnce(new Error('database disk image is malformed'));
    await runAction(() => Promise.allSettled([database.selectRows('SELECT 1')]));
  }

  async function restartWithIntactDatabase() {
    const databasePath = copyVersion1Database();
    const services = await createTestServices();
    const createServices = jest.fn(async () => ({ ...services, ...openInstrumentedDatabase(databasePath) }));
    await renderStartup({ createServices });
    await failStatement(await createServices.mock.results[0].value);
    return createServices.mock.results[1].value;
  }

  it('explains the restart', async () => {
    await restartWithIntactDatabase();

    expect(screen.getByRole('alert')).toHaveTextContent(/^The app restarted to check its data/);
  });

  it('offers the options in Settings after another corruption error', async () => {
    await failStatement(await restartWithIntactDatabase());

    await pressTab('Settings');

    expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
  });
});

describe('after "Start with empty data"', () => {
  async function archiveCorruptDatabase() {
    await openPath('/saved');
    await pressButton('Start over');
    await pressButton('Start with empty data');
  }

  it('shows the screen that failed', async () => {
    await startWithCorruptPage('favorites');
    await archiveCorruptDatabase();

    await openPath('/saved');

    expect(screen.getByText('Tap the heart on any verse to save it.')).toBeOnTheScreen();
  });

  it('keeps every byte of the damaged file in the archive', async () => {
    const { databasePath, archivePath } = await startWithCorruptPage('favorites');
    const expectedBytes = readFileSync(databasePath);

    await archiveCorruptDatabase();

    expect(readFileSync(archivePath).equals(expectedBytes)).toBe(true);
  });
});

describe('after "Open anyway"', () => {
  async function startIgnoringCorruption() {
    const services = await startWithCorruptPage('favorites');
    await openPath('/saved');
    await pressButton('Open anyway');
    return services;
  }

  it('exports the notes that are intact', async () => {
    const { shareService } = await startIgnoringCorruption();
    await openPath('/backup');

    await pressButton('Export notes');

    expect(shareService.textFiles[0].content).toContain('Read at José’s wedding');
  });

  it('returns to the recovery screen from a screen that fails', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    await startIgnoringCorruption();
    await openPath('/saved');

    await pressButton('See options');

    expect(queryRecoveryHeading()).toBeOnTheScreen();
  });

  it('returns to the recovery screen from Settings', async () => {
    await startIgnoringCorruption();
    await pressTab('Settings');

    await pressButton('Options');

    expect(queryRecoveryHeading()).toBeOnTheScreen();
  });
});
