import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  delayQueries,
  getResultCount,
  listReferences,
  scrollToRow,
  SEARCH_FIELD_LABEL,
  searchFor,
} from './search-support';
import { listRecentQueries } from '../../data/recent-searches/recent-search-support';
import { advanceTime, enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

/** The props object is replaced each time the parent renders the list. */
function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

it('announces the count to a screen reader', async () => {
  await renderApp();

  await searchFor('Melchizedek');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('10 verses');
});

it('sorts in Bible order', async () => {
  await renderApp();
  await searchFor('shepherd');
  await pressButton('Sort by: Best match');

  await pressByRole('radio', 'Bible order');

  expect(listReferences().slice(0, 3)).toEqual(['Genesis 46:32', 'Genesis 46:34', 'Genesis 47:3']);
});

it('starts a new search at the top', async () => {
  await renderApp();
  await searchFor('shepherd');
  await scrollToRow(20);

  await searchFor('in the beginning');

  expect(listReferences()).toContain('Genesis 1:1');
});

it('dismisses the keyboard when the list is dragged', async () => {
  await renderApp();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await searchFor('shepherd');

  fireEvent(screen.getByTestId('search-results'), 'scrollBeginDrag');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

it('offers to add a result to a lesson', async () => {
  await renderApp();
  await searchFor('Jesus wept');

  await pressButton('Add John 11:35 to a lesson');

  expect(screen.getByRole('heading', { name: /lesson/i })).toBeOnTheScreen();
});

describe('more than 500 matches', () => {
  beforeEach(async () => {
    await renderApp();
    await searchFor('Jesus');
  });

  it('shows the true count', () => {
    expect(getResultCount()).toBe(881);
  });

  it('shows "refine your search"', () => {
    expect(screen.getByText(/best 500.*refine your search/)).toBeOnTheScreen();
  });

  it('removes the limit on "Show all"', async () => {
    await pressButton('Show all');

    expect(screen.getByRole('button', { name: 'Sort by: Bible order' })).toBeOnTheScreen();
    expect(screen.queryByText(/refine your search/)).toBeNull();
  });
});

describe('rendering', () => {
  it('does not render the list on a keystroke', async () => {
    await renderApp();
    await searchFor('shepherd');
    const listProps = getListProps();

    await enterText(SEARCH_FIELD_LABEL, 'shepherds');

    expect(Object.is(getListProps(), listProps)).toBe(true);
  });

  it('does not render the list when the search is saved', async () => {
    const services = await renderApp();
    delayQueries(services, 'INSERT INTO recent_searches', 1_000);
    await searchFor('shepherd');
    const listProps = getListProps();

    await advanceTime(1_000);

    expect(await listRecentQueries(services.database)).toEqual(['shepherd']);
    expect(Object.is(getListProps(), listProps)).toBe(true);
  });
});
