import { fireEvent, screen } from '@testing-library/react-native';

import { listFavorites } from '../../src/data/favorites/favorite-store';
import { listHighlights } from '../../src/data/highlights/highlight-store';
import * as textSegments from '../../src/domain/text-segments';
import { pressButton, pressByRole, runAction } from '../support/interactions';
import { getVerse, pressVerses } from '../support/reader-interactions';
import { renderApp } from '../support/render-app';

const JOHN_1 = { startVerseId: 43_001_001, endVerseId: 43_001_999 };

async function selectInJohn1(...verseNumbers: number[]) {
  const services = await renderApp({ initialUrl: '/read/43/1' });
  await pressVerses(...verseNumbers);
  return services;
}

function querySheetTitle() {
  return screen.queryByRole('heading', { name: /^John 1:/ });
}

describe('selection', () => {
  it.each(['press', 'longPress'])('opens the sheet on a %s', async (eventName) => {
    await renderApp({ initialUrl: '/read/43/1' });

    await runAction(() => fireEvent(getVerse(2), eventName));

    expect(querySheetTitle()).toHaveTextContent('John 1:2');
  });

  it('extends with a tap on another verse', async () => {
    await selectInJohn1(4, 1, 2);

    expect(querySheetTitle()).toHaveTextContent('John 1:1–2, 4');
  });

  it('shrinks with a tap on a selected verse', async () => {
    await selectInJohn1(1, 2);

    await pressVerses(1);

    expect(querySheetTitle()).toHaveTextContent('John 1:2');
  });

  it('closes the sheet when it becomes empty', async () => {
    await selectInJohn1(1);

    await pressVerses(1);

    expect(querySheetTitle()).toBeNull();
  });

  it('is cleared by Close', async () => {
    await selectInJohn1(1);

    await pressButton('Close');

    expect(getVerse(1)).toHaveAccessibleName(/^Verse 1:/);
  });
});

describe('highlights', () => {
  it('applies the color to each selected verse', async () => {
    const { database } = await selectInJohn1(1, 3);

    await pressByRole('radio', 'Purple');

    expect(await listHighlights(database, JOHN_1)).toEqual([
      { verseId: 43_001_001, color: 'purple' },
      { verseId: 43_001_003, color: 'purple' },
    ]);
  });

  it('draws the color behind the text', async () => {
    await selectInJohn1(2);

    await pressByRole('radio', 'Yellow');

    expect(screen.getByText('The same was in the beginning with God.')).toHaveStyle({ backgroundColor: '#FBE8A6' });
  });

  it('deletes the record for "No highlight"', async () => {
    const { database } = await selectInJohn1(1);
    await pressByRole('radio', 'Green');

    await pressByRole('radio', 'No highlight');

    expect(await listHighlights(database, JOHN_1)).toEqual([]);
  });

  it('checks no option when the selected verses differ', async () => {
    await selectInJohn1(1);
    await pressByRole('radio', 'Green');

    await pressVerses(2);

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(6);
  });

  it('reports a failed write', async () => {
    const { driver } = await selectInJohn1(1);
    driver.shouldFail = (sql) => sql.startsWith('INSERT INTO highlights');

    await pressByRole('radio', 'Green');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t change the highlight\./);
  });
});

it('re-renders only the verse that is selected, highlighted and saved', async () => {
  await renderApp({ initialUrl: '/read/43/1' });
  // Each render of a verse splits its text.
  const splitSpy = jest.spyOn(textSegments, 'splitTextSegments');

  await pressVerses(2);
  await pressByRole('radio', 'Green');
  await pressButton('Save');

  const renderedTexts = new Set(splitSpy.mock.calls.map(([verse]) => verse.text));
  expect([...renderedTexts]).toEqual(['The same was in the beginning with God.']);
});

describe('favorites', () => {
  it('saves each selected verse with the source "reader"', async () => {
    const { database } = await selectInJohn1(1, 2);

    await pressButton('Save');

    expect(await listFavorites(database)).toMatchObject([
      { verseId: 43_001_001, source: 'reader' },
      { verseId: 43_001_002, source: 'reader' },
    ]);
  });

  it('removes a saved verse', async () => {
    const { database } = await selectInJohn1(1);
    await pressButton('Save');

    await pressButton('Saved');

    expect(await listFavorites(database)).toEqual([]);
  });

  it('saves the rest of a partly saved selection', async () => {
    await selectInJohn1(1);
    await pressButton('Save');
    await pressVerses(2);

    await pressButton('Save');

    expect(screen.getAllByLabelText(/^Verse \d, selected, saved:/)).toHaveLength(2);
  });
});

describe('Copy', () => {
  it('copies one block in canonical order, with its reference and translation', async () => {
    const { clipboard } = await renderApp({ initialUrl: '/read/52/5?verse=16' });
    await pressVerses(17, 16);

    await pressButton('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      'Rejoice always; pray without ceasing;\n1 Thessalonians 5:16–17 (ASV)',
    );
  });

  it('replaces the sheet with a confirmation', async () => {
    await selectInJohn1(1);

    await pressButton('Copy');

    expect(screen.getByRole('alert')).toHaveTextContent('Copied John 1:1');
    expect(querySheetTitle()).toBeNull();
  });

  it('reports a clipboard failure', async () => {
    const { clipboard } = await selectInJohn1(1);
    clipboard.copyText.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressButton('Copy');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t copy the text\./);
  });
});

it.each([
  ['Note', '/note/43001001'],
  ['Card', '/card?verseIds=43001001%2C43001003&translationId=asv'],
  ['Related to verse 1', '/related/43001001'],
  ['Compare translations', '/compare?verseIds=43001001%2C43001003'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  await selectInJohn1(3, 1);

  await pressButton(buttonName);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

it('adds each run of selected verses to a lesson as one passage', async () => {
  const { database } = await selectInJohn1(1, 2, 4);
  await database.executeStatement("INSERT INTO lessons (title, created_at, updated_at) VALUES ('The Word', 1, 1)");

  await pressButton('Lesson');
  await pressButton('The Word');

  expect(
    await database.selectRows('SELECT start_verse_id, end_verse_id FROM lesson_passages ORDER BY position'),
  ).toEqual([
    { start_verse_id: 43_001_001, end_verse_id: 43_001_002 },
    { start_verse_id: 43_001_004, end_verse_id: 43_001_004 },
  ]);
});

it.each(['Card', 'Copy', 'Lesson'])('disables "%s" for an omitted verse', async (name) => {
  await renderApp({ initialUrl: '/read/44/8?verse=37' });

  await pressVerses(37);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
