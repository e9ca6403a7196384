export { BookList } from './book-list';
export { BookScreen } from './book-screen';
export { ChapterGrid } from './chapter-grid';
export { LibraryScreen } from './library-screen';
