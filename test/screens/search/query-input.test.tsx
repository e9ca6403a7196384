import { fireEvent, screen } from '@testing-library/react-native';

import { delayQueries, listReferences, SEARCH_FIELD_LABEL, searchFor, submitSearch } from './search-support';
import { listRecentQueries } from '../../data/recent-searches/recent-search-support';
import { advanceTime, enterText, pressButton, runAction } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

it('runs no statement until the text has been unchanged for 250 ms', async () => {
  const { driver } = await renderApp();
  const statementCount = driver.statements.length;

  await enterText(SEARCH_FIELD_LABEL, 'Jesus');
  await advanceTime(230);
  await enterText(SEARCH_FIELD_LABEL, 'Jesus wept');
  await advanceTime(230);

  expect(driver.statements).toHaveLength(statementCount);
});

describe('focusing the field', () => {
  function focusField() {
    return runAction(() => fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'focus'));
  }

  it('loads the verse table before the first search', async () => {
    const services = await renderApp();
    await focusField();
    delayQueries(services, 'FROM verse_table', 1_000);

    await searchFor('Jesus wept');

    expect(listReferences()[0]).toBe('John 11:35');
  });

  it('runs no statement the second time', async () => {
    const { driver } = await renderApp();
    await focusField();
    const statementCount = driver.statements.length;

    await focusField();

    expect(driver.statements).toHaveLength(statementCount);
  });

  it('saves no recent search', async () => {
    const { database } = await renderApp();

    await focusField();

    expect(await listRecentQueries(database)).toEqual([]);
  });
});

it('shows the results after 250 ms', async () => {
  await renderApp();

  fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD_LABEL), 'Jesus wept');
  await advanceTime(250);

  expect(listReferences()[0]).toBe('John 11:35');
});

it('skips the debounce on submit', async () => {
  await renderApp();
  await enterText(SEARCH_FIELD_LABEL, 'Jesus wept');

  await submitSearch();

  expect(listReferences()[0]).toBe('John 11:35');
});

it('skips the debounce when the field is cleared', async () => {
  await renderApp();
  await searchFor('Jesus wept');

  await pressButton('Clear search');

  expect(screen.getByRole('heading', { name: 'Explore a theme' })).toBeOnTheScreen();
});

describe.each([
  ['1 character', 'a', 'A search needs at least 2 letters.'],
  ['10,000 characters', 'love '.repeat(2_000), /A search can have up to 300 characters/],
])('a query of %s', (_description, text, expectedMessage) => {
  it('runs no statement', async () => {
    const { driver } = await renderApp();
    const statementCount = driver.statements.length;

    await searchFor(text);

    expect(driver.statements).toHaveLength(statementCount);
  });

  it('states the limit', async () => {
    await renderApp();

    await searchFor(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

it.each(['qzxqzx', '🙏🙏', '"* (-'])('shows "No verses match" for %s', async (text) => {
  await renderApp();

  await searchFor(text);

  expect(screen.getByRole('heading', { name: 'No verses match' })).toBeOnTheScreen();
});

it('keeps the results while the next ones load', async () => {
  const services = await renderApp();
  await searchFor('Jesus wept');
  delayQueries(services, 'SELECT', 1_000);

  await searchFor('Melchizedek');

  expect(listReferences()[0]).toBe('John 11:35');
});

it('shows the later query when an earlier one is slow', async () => {
  const services = await renderApp();
  const delaySpy = delayQueries(services, 'SELECT', 1_000);
  await searchFor('Melchizedek');
  delaySpy.mockRestore();

  await searchFor('Jesus wept');
  await advanceTime(1_000);

  expect(listReferences()[0]).toBe('John 11:35');
});

it('runs an example from the first launch', async () => {
  await renderApp();

  await pressButton('love is patient');

  expect(listReferences()).toContain('1 Corinthians 13:4');
});

it.each(['faith hope love', '“living water”', 'mercy OR grace', 'shepherd -sheep', 'right* judge'])(
  'finds matches for the tip %s',
  async (example) => {
    await renderApp();
    await pressButton('Search tips');

    await pressButton(example);

    expect(screen.getByRole('heading', { name: /^\d+ verses$/ })).toBeOnTheScreen();
  },
);
