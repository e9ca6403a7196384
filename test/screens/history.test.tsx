import { screen } from '@testing-library/react-native';

import { listHistoryEntries, upsertHistoryEntry } from '../../src/data/history/history-store';
import { advanceTime, pressButton, reportLayout } from '../support/interactions';
import { pressVerses, ROW_HEIGHT, scrollList } from '../support/reader-interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ENTRIES = [
  { bookId: 1, chapter: 1, translationId: 'asv', openedAt: Date.parse('2026-12-30T08:00') },
  { bookId: 19, chapter: 23, translationId: 'kjv', openedAt: Date.parse('2027-01-08T23:30') },
  { bookId: 43, chapter: 1, translationId: 'asv', openedAt: Date.parse('2027-01-09T00:10') },
  { bookId: 43, chapter: 2, translationId: 'asv', openedAt: Date.parse('2027-01-09T09:00') },
];

async function renderHistory(entries: typeof ENTRIES, { is24HourClock = false } = {}) {
  const services = await createTestServices();
  services.is24HourClock.mockReturnValue(is24HourClock);
  for (const entry of entries) await upsertHistoryEntry(services.database, entry);
  return renderApp({ initialUrl: '/history', services });
}

describe('recording', () => {
  it('records an opened chapter with its translation', async () => {
    const { database } = await renderApp({ initialUrl: '/read/43/3' });

    expect(await listHistoryEntries(database)).toMatchObject([{ bookId: 43, chapter: 3, translationId: 'asv' }]);
  });

  it('records nothing for a link to a missing verse', async () => {
    const { database } = await renderApp({ initialUrl: '/read/43/3?verse=99' });

    expect(await listHistoryEntries(database)).toEqual([]);
  });

  it('adds no entry on a return from the Note Editor', async () => {
    const { database } = await renderApp({ initialUrl: '/read/43/3' });
    await pressVerses(1);
    await pressButton('Note');
    await advanceTime(11 * 60_000);

    await pressButton(/^(Back|Close)$/);

    expect(await listHistoryEntries(database)).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const services = await createTestServices();
    services.driver.shouldFail = (sql) => sql.includes('INSERT INTO history_entries');

    await renderApp({ initialUrl: '/read/43/3', services });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t add this chapter to My Journey\./);
  });
});

describe('My Journey', () => {
  it('opens the Library from the empty state', async () => {
    await renderHistory([]);

    await pressButton('Open the Library');

    expect(screen).toHavePathname('/library');
  });

  it('lists the recent chapters, newest first', async () => {
    await renderHistory(ENTRIES);

    const labels = screen.getAllByLabelText(/last opened/).map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([
      'John 2, last opened Today',
      'John 1, last opened Today',
      'Psalm 23, last opened Yesterday',
      'Genesis 1, last opened Dec 30, 2026',
    ]);
  });

  it.each([
    [136, /^1 Thess 5/],
    [316, /^1 Thessalonians 5/],
  ])('fits a long book name to a recent chapter card of %i pt', async (width, expectedText) => {
    await renderHistory([{ ...ENTRIES[0], bookId: 52, chapter: 5 }]);

    await reportLayout(screen.getByLabelText(/last opened/), { width });

    expect(screen.getByLabelText(/last opened/)).toHaveTextContent(expectedText);
  });

  it('groups the entries by local date', async () => {
    await renderHistory(ENTRIES);

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

    expect(headings).toEqual(['My Journey', 'Recently opened', 'Today', 'Yesterday', 'Dec 30, 2026']);
  });

  it('shows the time and the translation of an entry', async () => {
    await renderHistory(ENTRIES);

    expect(screen.getByText('11:30 PM · KJV')).toBeOnTheScreen();
  });

  it("follows the phone's 24-hour clock", async () => {
    await renderHistory(ENTRIES, { is24HourClock: true });

    expect(screen.getByText('23:30 · KJV')).toBeOnTheScreen();
  });

  it.each([/^Psalm 23, last opened/, '11:30 PM · KJV'])('opens the chapter from %s', async (buttonName) => {
    await renderHistory(ENTRIES);

    await pressButton(buttonName);

    expect(screen).toHavePathname('/read/19/23');
  });

  it('loads older entries at the end of the list', async () => {
    const firstPageEntries = Array.from({ length: 50 }, (_, index) => ({ ...ENTRIES[1], chapter: index + 1 }));
    await renderHistory([ENTRIES[0], ...firstPageEntries]);

    await scrollList('history-list', 42 * ROW_HEIGHT);

    expect(screen.getByText('Genesis 1')).toBeOnTheScreen();
  });
});
