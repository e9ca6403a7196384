import { applyCorrections } from '../../../scripts/database/text/corrections';
import { parseOsisVerse } from '../../../scripts/database/text/table-file';

const PSALM_23_4 = 19_023_004;

function correctMarkup(markup: string, misprint: string, replacement: string): string | undefined {
  const correction = { verseId: PSALM_23_4, misprint, replacement };
  return applyCorrections(new Map([[PSALM_23_4, markup]]), [correction]).get(PSALM_23_4);
}

describe('applyCorrections', () => {
  it('replaces the misprint', () => {
    expect(correctMarkup('Yea, thou I walk', 'thou', 'though')).toBe('Yea, though I walk');
  });

  it('matches whole words only', () => {
    expect(correctMarkup('with it bars', 'it', 'its')).toBe('with its bars');
  });

  it('matches punctuation literally', () => {
    expect(correctMarkup('a robber.)', 'robber.)', 'robber.')).toBe('a robber.');
  });

  it('throws when the misprint is absent', () => {
    expect(() => correctMarkup('Yea, though I walk', 'thou', 'though')).toThrow(
      'misprint "thou" must occur once in Psalm 23:4, found 0',
    );
  });

  it('throws when the misprint is ambiguous', () => {
    expect(() => correctMarkup('thou I walk, for thou art', 'thou', 'though')).toThrow('found 2');
  });

  it('throws when the inserted words are already present', () => {
    expect(() => correctMarkup('through the valley', 'valley', 'the valley')).toThrow(
      'replacement "the valley" is already in Psalm 23:4',
    );
  });

  it('throws when the inserted punctuation is already present', () => {
    expect(() => correctMarkup('Yea, though', 'Yea', 'Yea,')).toThrow('is already in Psalm 23:4');
  });

  it('throws when the verse does not exist', () => {
    const correction = { verseId: PSALM_23_4, misprint: 'thou', replacement: 'though' };

    expect(() => applyCorrections(new Map(), [correction])).toThrow('found 0');
  });
});

describe('parseOsisVerse', () => {
  it('returns the verse id', () => {
    expect(parseOsisVerse('1Sam.13.1')).toBe(9_013_001);
  });

  it.each(['Psalm.23.4', 'Ps.23', ''])('rejects "%s"', (reference) => {
    expect(() => parseOsisVerse(reference)).toThrow('must be an OSIS verse');
  });
});
