import { collectCommonWords, listCapitals } from '../../../scripts/database/text/capitals';
import { computeLineOffsets } from '../../../scripts/database/text/poetry-lines';

const COMMON_WORDS = new Set(['and', 'deliver', 'he', 'rock', 'that', 'thou']);

function splitLines(text: string): string[] {
  const offsets = computeLineOffsets(text.length, listCapitals(text, COMMON_WORDS));
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]).trimEnd());
}

describe('poetry lines', () => {
  it.each([
    ['a common word after punctuation', ['I cried,', 'And he heard.']],
    ['a common word after no punctuation', ['Blessed is the man', 'That trusteth.']],
    ['"I" in a long line', ['Though I walk through the valley of the shadow of death,', 'I will fear no evil at all.']],
    ['a new sentence in a long line', ['How are mine adversaries increased!', 'Many are they that rise.']],
    ['the word after Selah', ['Even he that abideth of old, Selah', 'The men who have no changes.']],
  ])('starts a line at %s', (_description, expectedLines) => {
    expect(splitLines(expectedLines.join(' '))).toEqual(expectedLines);
  });

  it.each([
    ['"I" in a short line', 'Jehovah is my shepherd; I shall not want.'],
    ['a short quotation', 'Jehovah said unto me, Thou art my son;'],
    [
      'a name in mid-clause',
      'And all the days of my life shall be spent in the house of Jehovah for ever and for ever.',
    ],
    ['a title after a determiner', 'And blessed be my Rock for evermore.'],
    ['the word after a short introduction', 'Or, Deliver me from the hand of the oppressors?'],
    ['Selah', 'And he answereth me out of his holy hill for ever. Selah'],
  ])('starts no line at %s', (_description, text) => {
    expect(splitLines(text)).toEqual([text]);
  });
});

describe('collectCommonWords', () => {
  it('excludes a word that prose capitalizes in mid-clause', () => {
    expect(collectCommonWords(['So the king came'], ['Behold the King'])).toEqual(new Set(['the', 'came']));
  });
});
