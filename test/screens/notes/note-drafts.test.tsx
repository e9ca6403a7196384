import { screen } from '@testing-library/react-native';

import {
  allowWrites,
  blockDatabase,
  failDatabaseWrites,
  failDraftWrites,
  getNoteText,
  JOHN_3_16,
  killAndRestartApp,
  NOTE_PATH,
  openPath,
  renderNoteEditor,
} from './support/editor-steps';
import { listDraftKeys } from '../../../src/data/drafts/draft-store';
import { saveNote } from '../../../src/data/notes/note-store';
import { enterText, pressButton, setAppState } from '../../support/interactions';

const FIELD_LABEL = 'Your note';

async function renderEditedNote() {
  const services = await renderNoteEditor('Saved');
  await enterText(FIELD_LABEL, 'Edited');
  return services;
}

describe('a draft', () => {
  it('survives Back', async () => {
    await renderEditedNote();

    await pressButton('Back');
    await openPath(NOTE_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
  });

  it('is announced on Back', async () => {
    await renderEditedNote();

    await pressButton('Back');

    expect(screen.getByRole('alert')).toHaveTextContent('Kept your note as a draft');
  });

  it('does not change the saved note', async () => {
    const services = await renderEditedNote();

    await pressButton('Back');

    expect(await getNoteText(services)).toBe('Saved');
  });

  it.each(['active', 'background'] as const)('survives a kill in the %s state', async (appState) => {
    const services = await renderEditedNote();
    await setAppState(appState);

    await killAndRestartApp(services, { initialUrl: NOTE_PATH });

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
  });

  it('is deleted by Save', async () => {
    const { keyValueStore } = await renderEditedNote();

    await pressButton('Save');

    expect(listDraftKeys(keyValueStore)).toEqual([]);
  });

  it('keeps the text typed during a slow Save', async () => {
    const releaseDatabase = blockDatabase(await renderEditedNote());
    await pressButton('Save');

    await enterText(FIELD_LABEL, 'Rewritten');
    await releaseDatabase();
    await openPath(NOTE_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Rewritten');
  });

  it('can be discarded', async () => {
    await killAndRestartApp(await renderEditedNote(), { initialUrl: NOTE_PATH });

    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Saved');
  });

  it('is added below a newer note', async () => {
    const services = await renderEditedNote();
    await saveNote(services.database, { verseId: JOHN_3_16, text: 'From a backup', savedAt: 2 });

    await killAndRestartApp(services, { initialUrl: NOTE_PATH });

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('value', 'From a backup\n\nEdited');
    expect(screen.getByRole('alert')).toHaveTextContent('This note changed. Your draft is added below it.');
  });

  it('is deleted when the saved note already has its text', async () => {
    const services = await renderEditedNote();
    await saveNote(services.database, { verseId: JOHN_3_16, text: 'Edited', savedAt: 2 });

    await killAndRestartApp(services, { initialUrl: NOTE_PATH });

    expect(listDraftKeys(services.keyValueStore)).toEqual([]);
  });
});

describe('when the database write fails', () => {
  async function renderFailedSave() {
    const services = await renderEditedNote();
    failDatabaseWrites(services);
    await pressButton('Save');
    return services;
  }

  it('keeps the text and names the cause', async () => {
    await renderFailedSave();

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save your note\. Your phone’s storage is full/);
  });

  it('keeps the draft across a kill', async () => {
    await killAndRestartApp(await renderFailedSave(), { initialUrl: NOTE_PATH });

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
  });

  it('saves on a later attempt', async () => {
    const services = await renderFailedSave();
    allowWrites(services);

    await pressButton('Save');

    expect(await getNoteText(services)).toBe('Edited');
  });

  it('offers to copy the text', async () => {
    const { clipboard } = await renderFailedSave();

    await pressButton('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith('Edited');
  });
});

describe('when the draft write fails', () => {
  async function renderUnstoredEdit() {
    const services = await renderNoteEditor('Saved');
    failDraftWrites(services);
    await enterText(FIELD_LABEL, 'Edited');
    return services;
  }

  it('keeps the text and shows a warning', async () => {
    await renderUnstoredEdit();

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t keep a draft. Save before you leave.');
  });

  it('still saves and closes', async () => {
    const services = await renderUnstoredEdit();

    await pressButton('Save');

    expect(await getNoteText(services)).toBe('Edited');
    expect(screen).toHavePathname('/');
  });

  it.each([
    ['Keep writing', NOTE_PATH],
    ['Leave', '/'],
  ])('asks on Back, and follows the answer %j', async (answer, expectedPathname) => {
    await renderUnstoredEdit();

    await pressButton('Back');
    await pressButton(answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('still asks on Back after Save fails too', async () => {
    failDatabaseWrites(await renderUnstoredEdit());
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('stores the draft when the app state changes after storage is freed', async () => {
    const services = await renderUnstoredEdit();
    allowWrites(services);

    await setAppState('background');
    await killAndRestartApp(services, { initialUrl: NOTE_PATH });

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Edited');
  });
});
