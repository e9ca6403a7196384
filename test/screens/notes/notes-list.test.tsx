import { fireEvent, screen } from '@testing-library/react-native';

import { writeDraft } from '../../../src/data/drafts/draft-store';
import { upsertHighlights } from '../../../src/data/highlights/highlight-store';
import { saveJournalEntry } from '../../../src/data/journal-entries/journal-entry-store';
import { saveNote } from '../../../src/data/notes/note-store';
import { advanceTime, enterText, pressButton, pressByRole, runAction } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { createTestServices } from '../../support/test-services';

async function renderNotesList() {
  const services = await createTestServices();
  const { database } = services;
  await saveJournalEntry(database, { date: '2027-01-04', verseId: 23_026_003, text: 'Calm at last', savedAt: 1 });
  await upsertHighlights(database, { verseIds: [19_023_001], color: 'blue', updatedAt: 2 });
  await saveNote(database, { verseId: 44_008_037, text: 'Only in the KJV', savedAt: 3 });
  await saveNote(database, { verseId: 43_011_035, text: 'For Renée', savedAt: 4 });
  return renderApp({ initialUrl: '/notes', services });
}

async function renderDrafts(verseIds: number[]) {
  const services = await createTestServices();
  for (const verseId of verseIds) writeDraft(services.keyValueStore, `note.${verseId}`, { text: 'Idea', baseText: '' });
  return renderApp({ initialUrl: '/notes', services });
}

function listReferences() {
  return screen.queryAllByText(/^\w+ \d+:\d+$/).map((element) => element.props.children);
}

async function searchNotes(query: string) {
  await enterText('Search notes', query);
  await advanceTime(200);
}

it('shows the empty state on a fresh install', async () => {
  await renderApp({ initialUrl: '/notes' });

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('lists notes, highlights and reflections, newest first', async () => {
  await renderNotesList();

  expect(listReferences()).toEqual(['John 11:35', 'Acts 8:37', 'Psalm 23:1', 'Isaiah 26:3']);
});

it.each([
  ['the verse and the text of a note', 'John 11:35', /Jesus wept\.For Renée/],
  ['the color name of a highlight', 'Psalm 23:1', /Blue highlight/],
  ['the date of a reflection', 'Isaiah 26:3', /Jan 4 · Reflection/],
  ['an explanation for a verse that the ASV omits', 'Acts 8:37', /The ASV leaves this verse out/],
])('shows %s', async (_description, reference, expectedContent) => {
  await renderNotesList();

  expect(screen.getByRole('button', { name: reference })).toHaveTextContent(expectedContent);
});

it.each([
  ['John 11:35', '/note/43011035'],
  ['Psalm 23:1', '/read/19/23?verse=1'],
  ['Isaiah 26:3', '/reflection/2027-01-04'],
])('opens %s at %s', async (reference, expectedPath) => {
  await renderNotesList();

  await pressButton(reference);

  expect(screen).toHavePathnameWithParams(expectedPath);
});

it('sorts in Bible order', async () => {
  await renderNotesList();

  await pressButton('Sort by: Newest');
  await pressByRole('radio', 'Bible order');

  expect(listReferences()).toEqual(['Psalm 23:1', 'Isaiah 26:3', 'John 11:35', 'Acts 8:37']);
});

it('filters by kind', async () => {
  await renderNotesList();

  await pressByRole('radio', 'Reflections');

  expect(listReferences()).toEqual(['Isaiah 26:3']);
});

it('names the filtered kind in the count', async () => {
  await renderNotesList();

  await pressByRole('radio', 'Reflections');

  expect(screen.getByText('1 reflection')).toBeOnTheScreen();
});

it('filters by color', async () => {
  await renderNotesList();

  await pressButton('Highlight color: Any color');
  await pressByRole('radio', 'Blue');

  expect(listReferences()).toEqual(['Psalm 23:1']);
});

it('searches what the user wrote', async () => {
  await renderNotesList();

  await searchNotes('RENEE');

  expect(listReferences()).toEqual(['John 11:35']);
});

it('clears a search that has no matches', async () => {
  await renderNotesList();
  await searchNotes('%');

  await pressButton('Show all');

  expect(listReferences()).toHaveLength(4);
});

it.each([
  ['Acts 8:37', 'Your note', 'Save'],
  ['Isaiah 26:3', 'Your reflection', 'Back'],
])('shows an edit of %s after returning to the list', async (reference, fieldLabel, buttonName) => {
  await renderNotesList();
  await pressButton(reference);
  await enterText(fieldLabel, 'Edited');

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: reference })).toHaveTextContent(/Edited$/);
});

it('loads the next page at the end of the list', async () => {
  const services = await createTestServices();
  const verseIds = Array.from({ length: 70 }, (_, index) => 19_119_001 + index);
  await upsertHighlights(services.database, { verseIds, color: 'blue', updatedAt: 1 });
  await renderApp({ initialUrl: '/notes', services });

  await runAction(() => fireEvent(screen.getByText('70 items'), 'endReached'));

  expect(screen.UNSAFE_getByProps({ testID: 'annotation-list' }).props.data).toHaveLength(70);
});

it('opens an unsaved draft in its editor', async () => {
  await renderDrafts([43_003_016]);

  await pressButton('John 3:16');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Idea');
});

it('expands a long list of drafts', async () => {
  await renderDrafts([43_003_016, 43_003_017, 43_003_018]);

  await pressButton('Show all 3');

  expect(listReferences()).toEqual(['John 3:16', 'John 3:17', 'John 3:18']);
});
