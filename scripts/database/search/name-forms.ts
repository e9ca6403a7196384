import { BOOKS } from '../../../src/domain/books';
import { splitWords } from '../../../src/domain/search/normalizer';
import { PASSAGES_BY_NAME } from '../../../src/domain/search/passage-names';
import { THEMES } from '../topics/themes';

/** Returns the words that name a book, a passage or a theme. Search must not correct them, and can correct to them. */
export function listNameForms(): string[] {
  const names = [
    ...BOOKS.map(({ name }) => name),
    ...PASSAGES_BY_NAME.keys(),
    ...THEMES.flatMap(({ title, aliases }) => [title, aliases]),
  ];
  return names.flatMap(splitWords).flatMap(({ parts }) => parts);
}
