import { screen } from '@testing-library/react-native';

import { getResultCount, listReferences, searchFor } from './search-support';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

beforeEach(() => renderApp());

async function selectBook(label: string | RegExp) {
  await pressButton(/^Book:/);
  await pressByRole('radio', label);
}

it('lets a book override the testament', async () => {
  await pressByRole('radio', 'NT');
  await selectBook('Genesis');

  await searchFor('Melchizedek');

  expect(listReferences()).toEqual(['Genesis 14:18']);
});

it('removes the book when a testament is selected', async () => {
  await searchFor('Melchizedek');
  await selectBook(/^Genesis/);

  await pressByRole('radio', 'NT');

  expect(getResultCount()).toBe(8);
});

it('removes the book on "All books"', async () => {
  await searchFor('Melchizedek');
  await selectBook(/^Genesis/);

  await selectBook(/^All books/);

  expect(getResultCount()).toBe(10);
});

it('opens the books that have matches, with counts, from the chart', async () => {
  await searchFor('Melchizedek');

  await pressButton('Matches by book: Old Testament 2, New Testament 8');

  expect(screen.getAllByLabelText(/, \d+ verses?$/).map((option) => option.props.accessibilityLabel)).toEqual([
    'All books, 10 verses',
    'Genesis, 1 verse',
    'Psalms, 1 verse',
    'Hebrews, 8 verses',
  ]);
});

it('says how many matches the filter hides', async () => {
  await pressByRole('radio', 'OT');

  await searchFor('Jesus wept');

  expect(screen.getByText('Your filter hides 7 verses from the rest of the Bible.')).toBeOnTheScreen();
});

it('finds the hidden matches on "Clear filters"', async () => {
  await pressByRole('radio', 'OT');
  await searchFor('Jesus wept');

  await pressButton('Clear filters');

  expect(listReferences()[0]).toBe('John 11:35');
});

it('disables "Clear filters" when there is no filter', async () => {
  await searchFor('qzxqzx');

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeDisabled();
});

it('offers to clear the filter that hides the matches of a book name', async () => {
  await pressByRole('radio', 'OT');

  await searchFor('revelation');

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeEnabled();
});
