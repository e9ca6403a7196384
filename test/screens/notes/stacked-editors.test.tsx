import { screen } from '@testing-library/react-native';

import {
  blockDatabase,
  ENTRY_PATH,
  getEntryText,
  NOTE_PATH,
  openPath,
  renderEntryEditor,
  renderNoteEditor,
} from './support/editor-steps';
import { advanceTime, enterText, pressButton } from '../../support/interactions';

// "Read in context" opens the Reader above an editor, and the Reader can open the same note again.

it.each([
  ['draft', 'Back'],
  ['saved text', 'Save'],
])('shows the %s of a second editor for the same note', async (_description, closeButtonName) => {
  await renderNoteEditor();
  await enterText('Your note', 'First wording');
  await openPath(NOTE_PATH);
  await enterText('Your note', 'Second wording');

  await pressButton(closeButtonName);

  expect(screen.getByLabelText('Your note')).toHaveProp('value', 'Second wording');
});

it('keeps the edits after a visit to the Reader', async () => {
  await renderNoteEditor('Saved');
  await enterText('Your note', 'Edited');
  await pressButton('Read in context');

  await pressButton('Back');

  expect(screen.getByLabelText('Your note')).toHaveProp('value', 'Edited');
});

it('keeps the Reader open when a slow Save finishes below it', async () => {
  const services = await renderNoteEditor();
  await enterText('Your note', 'Memorize');
  const releaseDatabase = blockDatabase(services);
  await pressButton('Save');
  await pressButton('Read in context');

  await releaseDatabase();

  expect(screen).toHavePathname('/read/43/3');
});

it('does not add the text of a covered editor to a reflection', async () => {
  const services = await renderEntryEditor();
  await openPath(ENTRY_PATH);
  const releaseDatabase = blockDatabase(services);
  await enterText('Your reflection', 'First wording');
  await advanceTime(600);
  await enterText('Your reflection', 'Second wording');
  await advanceTime(600);

  await releaseDatabase();
  await advanceTime(600);

  expect(await getEntryText(services)).toBe('Second wording');
});
