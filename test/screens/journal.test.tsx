import { screen } from '@testing-library/react-native';

import { listFavorites } from '../../src/data/favorites/favorite-store';
import { advanceTime, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

const ISAIAH_26_3_TEXT =
  'Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he trusteth in thee.';

describe('Journal tab', () => {
  it('shows the verse of the current date', async () => {
    await renderApp({ initialUrl: '/journal' });

    expect(screen.getByText(ISAIAH_26_3_TEXT)).toBeOnTheScreen();
  });

  it('advances to the next verse at midnight', async () => {
    await renderApp({ initialUrl: '/journal', now: '2027-01-09T23:59:30' });

    await advanceTime(30_000);

    expect(screen.getByText('Psalm 118:24')).toBeOnTheScreen();
  });

  it('counts a saved verse on its tile', async () => {
    await renderApp({ initialUrl: '/journal' });

    await pressButton('Save verse');

    expect(screen.getByRole('button', { name: 'Saved Verses' })).toHaveTextContent(/1 verse$/);
  });

  it('removes the favorite on a second press', async () => {
    const { database } = await renderApp({ initialUrl: '/journal' });
    await pressButton('Save verse');

    await pressButton('Unsave verse');

    expect(await listFavorites(database)).toEqual([]);
  });

  it.each([
    ['Isaiah 26:3', '/today'],
    ['Share verse', '/card?verseIds=23026003&translationId=asv'],
    ['Read in context', '/read/23/26?verse=3'],
    ['My Journey', '/history'],
    ['Saved Verses', '/saved'],
    ['Notes', '/notes'],
    ['Lessons', '/lessons'],
  ])('navigates from "%s" to %s', async (buttonName, expectedPath) => {
    await renderApp({ initialUrl: '/journal' });

    await pressButton(buttonName);

    expect(screen).toHavePathnameWithParams(expectedPath);
  });
});

describe('daily verse screen', () => {
  it('shows the verse of the current date by default', async () => {
    await renderApp({ initialUrl: '/today' });

    expect(screen.getByText(ISAIAH_26_3_TEXT)).toBeOnTheScreen();
  });

  it('shows the verse of the date parameter', async () => {
    await renderApp({ initialUrl: '/today?date=2027-01-02' });

    expect(screen.getByText('In the beginning God created the heavens and the earth.')).toBeOnTheScreen();
  });

  it('shows the year of a date in another year', async () => {
    await renderApp({ initialUrl: '/today?date=2026-09-30' });

    expect(screen.getByText('September 30, 2026')).toBeOnTheScreen();
  });

  it('offers the journal entry on the current date', async () => {
    await renderApp({ initialUrl: '/today?date=2027-01-09' });

    expect(screen.getByRole('button', { name: 'Write today’s reflection' })).toBeOnTheScreen();
  });

  it('does not offer the journal entry on another date', async () => {
    await renderApp({ initialUrl: '/today?date=2027-01-02' });

    expect(screen.queryByRole('button', { name: 'Write today’s reflection' })).toBeNull();
  });

  it('links from another date to the current date', async () => {
    await renderApp({ initialUrl: '/today?date=2027-01-02' });

    await pressButton('Today');

    expect(screen.getByText(ISAIAH_26_3_TEXT)).toBeOnTheScreen();
  });

  it.each(['2027-02-29', '2027-13-01', 'tomorrow'])('shows the not-found screen for the date "%s"', async (date) => {
    await renderApp({ initialUrl: `/today?date=${date}` });

    expect(screen.getByRole('heading', { name: 'We couldn’t find that' })).toBeOnTheScreen();
  });
});
