import { screen } from '@testing-library/react-native';

import {
  allowWrites,
  blockDatabase,
  failDatabaseWrites,
  getNoteText,
  JOHN_3_16,
  NOTE_PATH,
  openPath,
  renderNoteEditor,
} from './support/editor-steps';
import { getNote } from '../../../src/data/notes/note-store';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const FIELD_LABEL = 'Your note';

it('quotes the verse', async () => {
  await renderNoteEditor();

  expect(screen.getByText(/^For God so loved the world/)).toBeOnTheScreen();
});

it.each(['/note/abc', '/note/43003099', '/note/99001001'])('shows the not-found screen for %s', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
});

it('opens the verse in the Reader', async () => {
  await renderNoteEditor();

  await pressButton('Read in context');

  expect(screen).toHavePathnameWithParams('/read/43/3?verse=16');
});

describe('Save', () => {
  it('stores the note', async () => {
    const services = await renderNoteEditor();
    await enterText(FIELD_LABEL, 'Memorize');

    await pressButton('Save');

    expect(await getNoteText(services)).toBe('Memorize');
  });

  it('closes the editor', async () => {
    await renderNoteEditor();
    await enterText(FIELD_LABEL, 'Memorize');

    await pressButton('Save');

    expect(screen).toHavePathname('/');
  });

  it('stores a note on a verse that the ASV omits', async () => {
    const { database } = await renderApp({ initialUrl: '/note/44008037' });
    await enterText(FIELD_LABEL, 'Only in the KJV');

    await pressButton('Save');

    expect(await getNote(database, 44_008_037)).toMatchObject({ text: 'Only in the KJV' });
  });

  it('keeps updatedAt when nothing changed', async () => {
    const { database } = await renderNoteEditor('Saved');

    await pressButton('Save');

    expect(await getNote(database, JOHN_3_16)).toMatchObject({ updatedAt: 1 });
  });

  it('removes a pasted NUL character', async () => {
    const services = await renderNoteEditor();
    await enterText(FIELD_LABEL, 'Before\0 after');

    await pressButton('Save');

    expect(await getNoteText(services)).toBe('Before after');
  });

  it('closes one screen when Back is pressed during a slow write', async () => {
    const services = await renderApp({ initialUrl: '/notes' });
    await openPath(NOTE_PATH);
    await enterText(FIELD_LABEL, 'Memorize');
    const releaseDatabase = blockDatabase(services);
    await pressButton('Save');

    await pressButton('Back');
    await releaseDatabase();

    expect(screen).toHavePathname('/notes');
  });
});

describe('the length limit', () => {
  it('shows no counter for a short note', async () => {
    await renderNoteEditor('Saved');

    expect(screen.queryByText(/5,000/)).toBeNull();
  });

  it('shows the counter near the limit', async () => {
    await renderNoteEditor();

    await enterText(FIELD_LABEL, 'a'.repeat(4_600));

    expect(screen.getByText('4,600 / 5,000')).toBeOnTheScreen();
  });

  it('keeps a paste past the limit, with a message', async () => {
    await renderNoteEditor();

    await enterText(FIELD_LABEL, 'a'.repeat(5_001));

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a'.repeat(5_001));
    expect(screen.getByRole('alert')).toHaveTextContent('Too long. The limit is 5,000 characters.');
  });

  it('refuses to save past the limit', async () => {
    const services = await renderNoteEditor('Saved');
    await enterText(FIELD_LABEL, 'a'.repeat(5_001));

    await pressButton('Save');

    expect(await getNoteText(services)).toBe('Saved');
  });

  it('saves an addition to a note that a merge made longer than the limit', async () => {
    const services = await renderNoteEditor('a'.repeat(7_000));
    await enterText(FIELD_LABEL, 'a'.repeat(7_100));

    await pressButton('Save');

    expect(await getNoteText(services)).toHaveLength(7_100);
  });
});

describe('Delete', () => {
  it('deletes the note and its unsaved edits', async () => {
    await renderNoteEditor('Saved');
    await enterText(FIELD_LABEL, 'Edited');

    await pressButton('Delete');
    await openPath(NOTE_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  it('keeps the text and reports a failure', async () => {
    failDatabaseWrites(await renderNoteEditor('Saved'));

    await pressButton('Delete');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Saved');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t delete your note/);
  });
});

describe('Undo', () => {
  it('restores the note with its timestamps', async () => {
    const { database } = await renderNoteEditor('Saved');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await getNote(database, JOHN_3_16)).toMatchObject({ text: 'Saved', createdAt: 1, updatedAt: 1 });
  });

  it('restores a note that was saved blank', async () => {
    const services = await renderNoteEditor('Saved');
    await enterText(FIELD_LABEL, ' ');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await getNoteText(services)).toBe('Saved');
  });

  it('restores unsaved edits as a draft', async () => {
    await renderNoteEditor('Saved');
    await enterText(FIELD_LABEL, 'Edited');
    await pressButton('Delete');

    await pressButton('Undo');
    await openPath(NOTE_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
  });

  it('joins the restored note with the text of a reopened editor', async () => {
    await renderNoteEditor('Saved');
    await pressButton('Delete');
    await openPath(NOTE_PATH);
    await enterText(FIELD_LABEL, 'Newer');

    await pressButton('Undo');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('value', 'Saved\n\nNewer');
  });

  it('keeps the text as a draft when the database write fails', async () => {
    const services = await renderNoteEditor('Saved');
    await pressButton('Delete');
    failDatabaseWrites(services);

    await pressButton('Undo');
    await openPath(NOTE_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Saved');
  });

  it('can be retried after a failure', async () => {
    const services = await renderNoteEditor('Saved');
    await pressButton('Delete');
    failDatabaseWrites(services);
    await pressButton('Undo');
    allowWrites(services);

    await pressButton('Retry');

    expect(await getNoteText(services)).toBe('Saved');
  });
});
