import BetterSqlite3 from 'better-sqlite3';

import { BIBLE_DATABASE_PATH } from '../../../scripts/paths';
import { parseOffsets, parseTextRanges } from '../../../src/domain/verse-layout';

interface StoredVerse {
  id: number;
  text: string;
  italicRanges: string | null;
  lineOffsets: string | null;
}

const connection = new BetterSqlite3(BIBLE_DATABASE_PATH, { readonly: true });
const verses = connection
  .prepare<[], StoredVerse>(
    'SELECT id, text, italic_ranges AS italicRanges, poetry_line_offsets AS lineOffsets FROM verses',
  )
  .all();

afterAll(() => {
  connection.close();
});

function selectValue(sql: string): unknown {
  return connection.prepare(sql).pluck().get();
}

function findVerse(verseId: number): StoredVerse | undefined {
  return verses.find(({ id }) => id === verseId);
}

describe('the built text', () => {
  it.each([
    [66, 'books', 'SELECT count(*) FROM books'],
    [1189, 'chapters', 'SELECT count(DISTINCT id / 1000) FROM verses'],
    [31_086, 'verses', 'SELECT count(*) FROM verses'],
    [116, 'Psalm titles', 'SELECT count(*) FROM psalm_titles'],
    [22, 'letter headings', 'SELECT count(heading) FROM verses WHERE chapter = 119 AND verse % 8 = 1'],
  ])('has %i %s', (expectedCount, _description, sql) => {
    expect(selectValue(sql)).toBe(expectedCount);
  });

  it('has the declared chapter count in every book', () => {
    const mismatchCount = selectValue(
      'SELECT count(*) FROM books WHERE chapter_count != (SELECT max(chapter) FROM verses WHERE book_id = books.id)',
    );

    expect(mismatchCount).toBe(0);
  });

  it.each([
    [19_023_004, 'Yea, though I walk'],
    [45_003_005, 'But if our unrighteousness'],
    [43_020_025, 'put my finger into the print of the nails'],
    [1_029_028, 'And Jacob did so'],
    [21_005_019, 'in his labor—this is'],
  ])('corrects verse %i to "%s"', (verseId, expected) => {
    expect(findVerse(verseId)?.text).toContain(expected);
  });

  it.each([
    ['markup, a digit or a straight apostrophe', /[^A-Za-z ,.;:?!()[\]’—-]/],
    ['a leading, trailing or double space', /^ | $| {2}/],
    ['a space before punctuation', / [,.;:?!)]/],
    ['doubled punctuation', /[,.;:?!]{2}/],
    ['a hyphen that does not join two words', /(?<![a-z])-|-(?![a-z])/i],
    ['a spaced em dash', / —|— /],
    ['a lowercase word after a period', /\. [a-z]/],
  ])('has no verse or Psalm title with %s', (_description, pattern) => {
    const titles = connection.prepare<[], { text: string }>('SELECT text FROM psalm_titles').all();

    expect([...verses, ...titles].filter(({ text }) => pattern.test(text))).toEqual([]);
  });

  it('closes each parenthesis before the next one opens', () => {
    const parentheses = verses.flatMap(({ text }) => text.match(/[()]/g) ?? []).join('');

    expect(parentheses.replaceAll('()', '')).toBe('');
  });

  it('puts whole words in every italic range', () => {
    const invalidVerses = verses.filter(({ text, italicRanges }) =>
      parseTextRanges(italicRanges).some(
        ({ start, end }) => end > text.length || /[a-z]/i.test(text.charAt(start - 1) + text.charAt(end)),
      ),
    );

    expect(invalidVerses).toEqual([]);
  });

  it('starts every poetry line after the first with a capital', () => {
    const invalidVerses = verses.filter(({ text, lineOffsets }) =>
      parseOffsets(lineOffsets).some((offset) => offset > 0 && !/^\(?[A-Z]/.test(text.slice(offset))),
    );

    expect(invalidVerses).toEqual([]);
  });

  it('applies the line correction of Psalm 24:8', () => {
    expect(findVerse(19_024_008)?.lineOffsets).toBe('0 26 53');
  });

  it.each([
    ['Exodus 15:2', 2_015_002],
    ['Job 19:25', 18_019_025],
    ['Luke 1:48', 42_001_048],
  ])('sets %s as poetry', (_reference, verseId) => {
    expect(findVerse(verseId)?.lineOffsets).toMatch(/^0 \d+/);
  });

  it.each([
    ['Job 1:1', 18_001_001],
    ['Isaiah 60:18', 23_060_018],
    ['John 3:16', 43_003_016],
  ])('sets %s as prose', (_reference, verseId) => {
    expect(findVerse(verseId)?.lineOffsets).toBeNull();
  });
});
