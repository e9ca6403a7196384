import { buildTranslationChapter } from '../../src/domain/translation-chapter';
import { extractPassage, formatTranslationReference, listChapterRequests } from '../../src/domain/translation-passage';
import type { Chapter } from '../../src/domain/verse';

function buildWebChapter(bookId: number, chapter: number, verseNumbers: number[]): Chapter {
  const verses = verseNumbers.map((verse) => ({ verse, text: `${chapter}:${verse}` }));
  return buildTranslationChapter({ translationId: 'web', bookId, chapter }, verses);
}

describe('buildTranslationChapter', () => {
  it('gives a renumbered verse its bundled id and its own number', () => {
    const { verses } = buildWebChapter(45, 14, [24]);

    expect(verses.at(-1)).toMatchObject({ id: 45_016_025, verseNumber: 24 });
  });

  it('marks a skipped verse number as omitted', () => {
    const { verses } = buildWebChapter(44, 8, [1, 3]);

    expect(verses.map(({ isOmitted }) => isOmitted)).toEqual([false, true, false]);
  });
});

describe('listChapterRequests', () => {
  it('lists each chapter of the translation that holds a selected verse, once', () => {
    expect(listChapterRequests('web', [45_016_023, 45_016_025, 45_016_026])).toEqual([
      { translationId: 'web', bookId: 45, chapter: 14 },
      { translationId: 'web', bookId: 45, chapter: 16 },
    ]);
  });
});

describe('extractPassage', () => {
  it('orders the verses as the translation does', () => {
    const chapters = [buildWebChapter(45, 16, [22, 23]), buildWebChapter(45, 14, [23, 24])];

    const { verses } = extractPassage('web', [45_016_023, 45_016_025], chapters);

    expect(verses.map(({ text }) => text)).toEqual(['14:24', '16:23']);
  });

  it('leaves out an omitted verse', () => {
    const { verses } = extractPassage('web', [44_008_036, 44_008_037], [buildWebChapter(44, 8, [36, 38])]);

    expect(verses.map(({ text }) => text)).toEqual(['8:36']);
  });
});

describe('formatTranslationReference', () => {
  it.each([
    ['kjv', [43_003_017, 43_003_016], 'John 3:16–17'],
    ['kjv', [50_001_017], 'Philippians 1:16'],
    ['web', [45_014_023, 45_016_025], 'Romans 14:23–24'],
    ['asv', [45_014_023, 45_016_025], 'Romans 14:23; Romans 16:25'],
  ])('formats %s %p as %s', (translationId, verseIds, expectedReference) => {
    expect(formatTranslationReference(translationId, verseIds)).toBe(expectedReference);
  });
});
