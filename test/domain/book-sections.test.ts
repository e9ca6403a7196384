import { BOOK_SECTIONS } from '../../src/domain/book-sections';
import { BOOKS } from '../../src/domain/books';

it.each(['OT', 'NT'] as const)('lists each %s book once, in canonical order', (testament) => {
  const sectionBooks = BOOK_SECTIONS[testament].flatMap(({ books }) => books);

  expect(sectionBooks).toEqual(BOOKS.filter((book) => book.testament === testament));
});
