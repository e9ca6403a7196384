import { extractLetterHeadings, extractPsalmTitles } from '../../../scripts/database/text/psalm-headings';

describe('extractPsalmTitles', () => {
  const sourceMarkups = new Map([
    [19_022_031, 'he hath done it. Psalm 23 A Psalm of David.'],
    [19_117_002, 'Praise ye Jehovah. Psalm 118'],
  ]);

  it('moves a title to verse 0 of its psalm', () => {
    expect(extractPsalmTitles(sourceMarkups).get(19_023_000)).toBe('A Psalm of David.');
  });

  it.each([
    [19_022_031, 'he hath done it.'],
    [19_117_002, 'Praise ye Jehovah.'],
  ])('removes the appended text from verse %i', (verseId, expected) => {
    expect(extractPsalmTitles(sourceMarkups).get(verseId)).toBe(expected);
  });

  it('adds no title for a label that has none', () => {
    expect(extractPsalmTitles(sourceMarkups).has(19_118_000)).toBe(false);
  });
});

describe('extractLetterHeadings', () => {
  it('moves a letter name from the verse to its heading', () => {
    expect(extractLetterHeadings(new Map([[19_119_009, 'BETH. Wherewith']]))).toEqual({
      markups: new Map([[19_119_009, 'Wherewith']]),
      headings: new Map([[19_119_009, 'BETH']]),
    });
  });

  it('assigns a letter name that is one verse early to the next stanza', () => {
    const { headings } = extractLetterHeadings(new Map([[19_119_088, 'LAMEDH. Quicken me']]));

    expect(headings).toEqual(new Map([[19_119_089, 'LAMEDH']]));
  });

  it('ignores an uppercase word outside Psalm 119', () => {
    expect(extractLetterHeadings(new Map([[27_005_027, 'TEKEL. Thou art weighed']])).headings.size).toBe(0);
  });
});
