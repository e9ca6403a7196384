import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createUserDatabasePath } from '../support/test-database';
import { createTestServices } from '../support/test-services';

const READER_URL = '/read/43/3?verse=16';
const VERSE_LABEL = /^Verse 16\b/;
const NOTE_ICON_LABEL = 'Open note on verse 16';

async function addNoteInReader() {
  const services = await createTestServices(createUserDatabasePath());
  await renderApp({ initialUrl: READER_URL, services });
  await pressButton(VERSE_LABEL);
  await pressButton('Note');
  await enterText('Your note', 'Memorize this');
  await pressButton('Save');
  return services;
}

async function clearAndSaveNote() {
  await pressButton(NOTE_ICON_LABEL);
  await enterText('Your note', '');
  await pressButton('Save');
}

it('opens an added note from its icon after a restart', async () => {
  await restartApp(await addNoteInReader(), { initialUrl: READER_URL });

  await pressButton(NOTE_ICON_LABEL);

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Memorize this');
});

it('deletes the note when its text is cleared and saved', async () => {
  const { database } = await addNoteInReader();

  await clearAndSaveNote();

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([]);
});

it('removes the icon when the text is cleared and saved', async () => {
  await addNoteInReader();

  await clearAndSaveNote();

  expect(screen.getByRole('button', { name: VERSE_LABEL })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: NOTE_ICON_LABEL })).toBeNull();
});

it('keeps the note deleted after a restart', async () => {
  const services = await addNoteInReader();
  await clearAndSaveNote();

  await restartApp(services, { initialUrl: READER_URL });
  await pressButton(VERSE_LABEL);
  await pressButton('Note');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
});
