import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { resolveTestPath, writeTestFile } from './support/node-file-system';
import { closeConnections } from './support/node-sqlite';
import { createTestAsset } from './support/test-asset';
import { BIBLE_DATABASE_PATH } from '../../scripts/paths';
import { openNativeDatabase } from '../../src/native/database/open-native-database';
import { corruptRootPage } from '../support/database-corruption';
import { renderStartup } from '../support/render-app';
import { createTestServices } from '../support/test-services';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./support/node-sqlite'));

afterEach(closeConnections);

it('replaces a Bible file with a corrupt page without offering to archive the user database', async () => {
  const bibleBytes = readFileSync(BIBLE_DATABASE_PATH);
  const asset = createTestAsset(bibleBytes);
  const installedPath = `document/SQLite/bible-${asset.hash}.db`;
  writeTestFile(installedPath, bibleBytes);
  corruptRootPage(resolveTestPath(installedPath), 'psalm_titles');
  const services = await createTestServices();

  await renderStartup(
    { createServices: async () => ({ ...services, database: await openNativeDatabase(asset) }) },
    { initialUrl: '/read/19/23' },
  );

  expect(await screen.findByText(/A Psalm of David/)).toBeOnTheScreen();
});
