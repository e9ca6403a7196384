export type Testament = 'OT' | 'NT';

export interface Book {
  id: number;
  name: string;
  /** The OSIS book identifier. */
  abbrev: string;
  testament: Testament;
  chapterCount: number;
}

export const TESTAMENT_NAMES: Record<Testament, string> = { OT: 'Old Testament', NT: 'New Testament' };

export const PSALMS_BOOK_ID = 19;

export const BOOKS: readonly Book[] = [
  { id: 1, name: 'Genesis', abbrev: 'Gen', testament: 'OT', chapterCount: 50 },
  { id: 2, name: 'Exodus', abbrev: 'Exod', testament: 'OT', chapterCount: 40 },
  { id: 3, name: 'Leviticus', abbrev: 'Lev', testament: 'OT', chapterCount: 27 },
  { id: 4, name: 'Numbers', abbrev: 'Num', testament: 'OT', chapterCount: 36 },
  { id: 5, name: 'Deuteronomy', abbrev: 'Deut', testament: 'OT', chapterCount: 34 },
  { id: 6, name: 'Joshua', abbrev: 'Josh', testament: 'OT', chapterCount: 24 },
  { id: 7, name: 'Judges', abbrev: 'Judg', testament: 'OT', chapterCount: 21 },
  { id: 8, name: 'Ruth', abbrev: 'Ruth', testament: 'OT', chapterCount: 4 },
  { id: 9, name: '1 Samuel', abbrev: '1Sam', testament: 'OT', chapterCount: 31 },
  { id: 10, name: '2 Samuel', abbrev: '2Sam', testament: 'OT', chapterCount: 24 },
  { id: 11, name: '1 Kings', abbrev: '1Kgs', testament: 'OT', chapterCount: 22 },
  { id: 12, name: '2 Kings', abbrev: '2Kgs', testament: 'OT', chapterCount: 25 },
  { id: 13, name: '1 Chronicles', abbrev: '1Chr', testament: 'OT', chapterCount: 29 },
  { id: 14, name: '2 Chronicles', abbrev: '2Chr', testament: 'OT', chapterCount: 36 },
  { id: 15, name: 'Ezra', abbrev: 'Ezra', testament: 'OT', chapterCount: 10 },
  { id: 16, name: 'Nehemiah', abbrev: 'Neh', testament: 'OT', chapterCount: 13 },
  { id: 17, name: 'Esther', abbrev: 'Esth', testament: 'OT', chapterCount: 10 },
  { id: 18, name: 'Job', abbrev: 'Job', testament: 'OT', chapterCount: 42 },
  { id: 19, name: 'Psalms', abbrev: 'Ps', testament: 'OT', chapterCount: 150 },
  { id: 20, name: 'Proverbs', abbrev: 'Prov', testament: 'OT', chapterCount: 31 },
  { id: 21, name: 'Ecclesiastes', abbrev: 'Eccl', testament: 'OT', chapterCount: 12 },
  { id: 22, name: 'Song of Solomon', abbrev: 'Song', testament: 'OT', chapterCount: 8 },
  { id: 23, name: 'Isaiah', abbrev: 'Isa', testament: 'OT', chapterCount: 66 },
  { id: 24, name: 'Jeremiah', abbrev: 'Jer', testament: 'OT', chapterCount: 52 },
  { id: 25, name: 'Lamentations', abbrev: 'Lam', testament: 'OT', chapterCount: 5 },
  { id: 26, name: 'Ezekiel', abbrev: 'Ezek', testament: 'OT', chapterCount: 48 },
  { id: 27, name: 'Daniel', abbrev: 'Dan', testament: 'OT', chapterCount: 12 },
  { id: 28, name: 'Hosea', abbrev: 'Hos', testament: 'OT', chapterCount: 14 },
  { id: 29, name: 'Joel', abbrev: 'Joel', testament: 'OT', chapterCount: 3 },
  { id: 30, name: 'Amos', abbrev: 'Amos', testament: 'OT', chapterCount: 9 },
  { id: 31, name: 'Obadiah', abbrev: 'Obad', testament: 'OT', chapterCount: 1 },
  { id: 32, name: 'Jonah', abbrev: 'Jonah', testament: 'OT', chapterCount: 4 },
  { id: 33, name: 'Micah', abbrev: 'Mic', testament: 'OT', chapterCount: 7 },
  { id: 34, name: 'Nahum', abbrev: 'Nah', testament: 'OT', chapterCount: 3 },
  { id: 35, name: 'Habakkuk', abbrev: 'Hab', testament: 'OT', chapterCount: 3 },
  { id: 36, name: 'Zephaniah', abbrev: 'Zeph', testament: 'OT', chapterCount: 3 },
  { id: 37, name: 'Haggai', abbrev: 'Hag', testament: 'OT', chapterCount: 2 },
  { id: 38, name: 'Zechariah', abbrev: 'Zech', testament: 'OT', chapterCount: 14 },
  { id: 39, name: 'Malachi', abbrev: 'Mal', testament: 'OT', chapterCount: 4 },
  { id: 40, name: 'Matthew', abbrev: 'Matt', testament: 'NT', chapterCount: 28 },
  { id: 41, name: 'Mark', abbrev: 'Mark', testament: 'NT', chapterCount: 16 },
  { id: 42, name: 'Luke', abbrev: 'Luke', testament: 'NT', chapterCount: 24 },
  { id: 43, name: 'John', abbrev: 'John', testament: 'NT', chapterCount: 21 },
  { id: 44, name: 'Acts', abbrev: 'Acts', testament: 'NT', chapterCount: 28 },
  { id: 45, name: 'Romans', abbrev: 'Rom', testament: 'NT', chapterCount: 16 },
  { id: 46, name: '1 Corinthians', abbrev: '1Cor', testament: 'NT', chapterCount: 16 },
  { id: 47, name: '2 Corinthians', abbrev: '2Cor', testament: 'NT', chapterCount: 13 },
  { id: 48, name: 'Galatians', abbrev: 'Gal', testament: 'NT', chapterCount: 6 },
  { id: 49, name: 'Ephesians', abbrev: 'Eph', testament: 'NT', chapterCount: 6 },
  { id: 50, name: 'Philippians', abbrev: 'Phil', testament: 'NT', chapterCount: 4 },
  { id: 51, name: 'Colossians', abbrev: 'Col', testament: 'NT', chapterCount: 4 },
  { id: 52, name: '1 Thessalonians', abbrev: '1Thess', testament: 'NT', chapterCount: 5 },
  { id: 53, name: '2 Thessalonians', abbrev: '2Thess', testament: 'NT', chapterCount: 3 },
  { id: 54, name: '1 Timothy', abbrev: '1Tim', testament: 'NT', chapterCount: 6 },
  { id: 55, name: '2 Timothy', abbrev: '2Tim', testament: 'NT', chapterCount: 4 },
  { id: 56, name: 'Titus', abbrev: 'Titus', testament: 'NT', chapterCount: 3 },
  { id: 57, name: 'Philemon', abbrev: 'Phlm', testament: 'NT', chapterCount: 1 },
  { id: 58, name: 'Hebrews', abbrev: 'Heb', testament: 'NT', chapterCount: 13 },
  { id: 59, name: 'James', abbrev: 'Jas', testament: 'NT', chapterCount: 5 },
  { id: 60, name: '1 Peter', abbrev: '1Pet', testament: 'NT', chapterCount: 5 },
  { id: 61, name: '2 Peter', abbrev: '2Pet', testament: 'NT', chapterCount: 3 },
  { id: 62, name: '1 John', abbrev: '1John', testament: 'NT', chapterCount: 5 },
  { id: 63, name: '2 John', abbrev: '2John', testament: 'NT', chapterCount: 1 },
  { id: 64, name: '3 John', abbrev: '3John', testament: 'NT', chapterCount: 1 },
  { id: 65, name: 'Jude', abbrev: 'Jude', testament: 'NT', chapterCount: 1 },
  { id: 66, name: 'Revelation', abbrev: 'Rev', testament: 'NT', chapterCount: 22 },
];

export function findBook(bookId: number): Book | undefined {
  return BOOKS[bookId - 1];
}

export function getBook(bookId: number): Book {
  const book = findBook(bookId);
  if (!book) throw new RangeError(`bookId must be between 1 and ${BOOKS.length}, received ${bookId}`);
  return book;
}
