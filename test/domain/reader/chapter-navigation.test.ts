import {
  formatShortChapterReference,
  getNextChapter,
  getPreviousChapter,
} from '../../../src/domain/reader/chapter-navigation';

describe('getPreviousChapter', () => {
  it('returns the preceding chapter of the book', () => {
    expect(getPreviousChapter({ bookId: 43, chapter: 2 })).toEqual({ bookId: 43, chapter: 1 });
  });

  it('crosses to the last chapter of the preceding book', () => {
    expect(getPreviousChapter({ bookId: 40, chapter: 1 })).toEqual({ bookId: 39, chapter: 4 });
  });

  it('returns null for Genesis 1', () => {
    expect(getPreviousChapter({ bookId: 1, chapter: 1 })).toBeNull();
  });
});

describe('getNextChapter', () => {
  it('returns the following chapter of the book', () => {
    expect(getNextChapter({ bookId: 43, chapter: 20 })).toEqual({ bookId: 43, chapter: 21 });
  });

  it('crosses to the first chapter of the following book', () => {
    expect(getNextChapter({ bookId: 39, chapter: 4 })).toEqual({ bookId: 40, chapter: 1 });
  });

  it('returns null for Revelation 22', () => {
    expect(getNextChapter({ bookId: 66, chapter: 22 })).toBeNull();
  });
});

describe('formatShortChapterReference', () => {
  it.each([
    [40, 7, 'Matthew 4'],
    [40, 6, 'Matt 4'],
    [19, 5, 'Psalm 4'],
    [22, 5, 'Song 4'],
    [52, 5, '1 Thess 4'],
  ])('formats book %i with maxNameLength %i as "%s"', (bookId, maxNameLength, expectedReference) => {
    expect(formatShortChapterReference({ bookId, chapter: 4 }, maxNameLength)).toBe(expectedReference);
  });
});
