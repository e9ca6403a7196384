import { BOOKS } from '../../src/domain/books';
import { collectFromAllRows, getResultCount, listReferences, searchFor } from '../screens/search/search-support';
import { pressByRole } from '../support/interactions';
import { renderApp } from '../support/render-app';

function isInOldTestament(reference: string) {
  return BOOKS.slice(0, 39).some((book) => reference.startsWith(book.name.replace('Psalms', 'Psalm')));
}

it('lists no verse from books 1–39 for "faith" with the NT filter', async () => {
  await renderApp();
  await pressByRole('radio', 'NT');
  await searchFor('faith');

  const references = [...new Set(await collectFromAllRows(listReferences))];

  expect(references).toHaveLength(getResultCount());
  expect(references.filter(isInOldTestament)).toEqual([]);
});
