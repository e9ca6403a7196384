import { getAnnotationRange, getVerseIndex } from '../../../src/domain/reader/chapter-verses';

const ROMANS_14 = { bookId: 45, chapter: 14 };

describe('getVerseIndex', () => {
  it('finds a verse that the translation reorders', () => {
    expect(getVerseIndex([{ id: 50_001_017 }, { id: 50_001_016 }], 50_001_017)).toBe(0);
  });

  it('returns the last index for a verse that the translation moves to another chapter', () => {
    expect(getVerseIndex([{ id: 45_016_023 }, { id: 45_016_024 }], 45_016_026)).toBe(1);
  });
});

describe('getAnnotationRange', () => {
  it('covers the chapter before its verses load', () => {
    expect(getAnnotationRange(ROMANS_14, [])).toEqual({ startVerseId: 45_014_001, endVerseId: 45_014_999 });
  });

  it('extends to a verse that the translation moves into the chapter', () => {
    const range = getAnnotationRange(ROMANS_14, [{ id: 45_014_023 }, { id: 45_016_027 }]);

    expect(range).toEqual({ startVerseId: 45_014_001, endVerseId: 45_016_027 });
  });
});
