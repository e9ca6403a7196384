import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { writeSettings } from '../../src/data/settings/settings-store';
import { pressButton } from '../support/interactions';
import { renderApp, renderStartup } from '../support/render-app';
import { createUserDatabasePath } from '../support/test-database';
import { createTestServices } from '../support/test-services';

const DAMAGED_CONTENT = 'This is not an SQLite file. '.repeat(200);

async function startWithDamagedDatabase() {
  const databasePath = createUserDatabasePath();
  writeFileSync(databasePath, DAMAGED_CONTENT);
  await renderStartup({
    createServices: () => createTestServices(databasePath),
    archiveUserDatabase: async () => renameSync(databasePath, `${databasePath}.archived`),
  });
  return databasePath;
}

it('starts after Retry when the first attempt failed', async () => {
  const createServices = jest.fn(() => createTestServices()).mockRejectedValueOnce(new Error('copy failed'));
  await renderStartup({ createServices });

  await pressButton('Retry');

  expect(screen.getByLabelText('Library')).toBeOnTheScreen();
});

it('names a full disk as the cause of a startup failure', async () => {
  await renderStartup({ createServices: () => Promise.reject(new Error('ENOSPC: no space left on device')) });

  expect(screen.getByText(/Your phone’s storage is full/)).toBeOnTheScreen();
});

it('hides the splash screen after a startup failure', async () => {
  const { systemUi } = await renderStartup({ createServices: () => Promise.reject(new Error('copy failed')) });

  expect(systemUi.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('keeps the splash screen while the services are opening', async () => {
  const { systemUi } = await renderStartup({ createServices: () => new Promise(() => {}) });

  expect(systemUi.hideSplashScreen).not.toHaveBeenCalled();
});

it('never applies the light background when the stored appearance is dark', async () => {
  const services = await createTestServices();
  writeSettings(services.keyValueStore, { appearance: 'dark' });

  const { systemUi } = await renderStartup({ createServices: async () => services });

  expect(systemUi.setRootBackgroundColor.mock.calls).toEqual([['#131614']]);
});

it('asks for an update when the database is from a newer release', async () => {
  const services = await createTestServices();
  await services.database.executeScript('PRAGMA user_version = 99');

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

it.each([[['Retry']], [['Start over', 'Cancel']]])(
  'leaves an unreadable database unchanged after %j',
  async (buttonNames) => {
    const databasePath = await startWithDamagedDatabase();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(readFileSync(databasePath, 'utf8')).toBe(DAMAGED_CONTENT);
  },
);

it('starts with an empty database after the user consents', async () => {
  await startWithDamagedDatabase();
  await pressButton('Start over');

  await pressButton('Start with empty data');

  expect(screen.getByLabelText('Library')).toBeOnTheScreen();
});
