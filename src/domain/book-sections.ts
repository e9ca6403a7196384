import { BOOKS, type Book, type Testament } from './books';

export interface BookSection {
  title: string;
  books: readonly Book[];
}

function createSection(title: string, firstBookId: number, lastBookId: number): BookSection {
  return { title, books: BOOKS.filter(({ id }) => id >= firstBookId && id <= lastBookId) };
}

export const BOOK_SECTIONS: Record<Testament, readonly BookSection[]> = {
  OT: [
    createSection('The Law', 1, 5),
    createSection('History', 6, 17),
    createSection('Poetry and Wisdom', 18, 22),
    createSection('Major Prophets', 23, 27),
    createSection('Minor Prophets', 28, 39),
  ],
  NT: [
    createSection('Gospels and Acts', 40, 44),
    createSection('Letters of Paul', 45, 57),
    createSection('General Letters', 58, 65),
    createSection('Prophecy', 66, 66),
  ],
};
