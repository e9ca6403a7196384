import { findNextVerse, findPreviousVerse, findStartVerse, formatSpeechRate } from '../../src/domain/speech';

const FIRST_VERSE = { id: 1, text: 'First' };
const OMITTED_VERSE = { id: 2, text: '' };
const LAST_VERSE = { id: 3, text: 'Last' };
const VERSES = [FIRST_VERSE, OMITTED_VERSE, LAST_VERSE];

describe('findStartVerse', () => {
  it('returns the verse with verseId', () => {
    expect(findStartVerse(VERSES, 3)).toBe(LAST_VERSE);
  });

  it('returns the next verse when verseId is omitted', () => {
    expect(findStartVerse(VERSES, 2)).toBe(LAST_VERSE);
  });

  it('returns the last verse, where the Reader opens, when verseId is not in the list', () => {
    expect(findStartVerse(VERSES, 99)).toBe(LAST_VERSE);
  });

  it('returns null for an empty list', () => {
    expect(findStartVerse([], 1)).toBeNull();
  });
});

describe('findNextVerse', () => {
  it('skips an omitted verse', () => {
    expect(findNextVerse(VERSES, FIRST_VERSE)).toBe(LAST_VERSE);
  });

  it('follows list order when ids descend', () => {
    expect(findNextVerse([LAST_VERSE, FIRST_VERSE], LAST_VERSE)).toBe(FIRST_VERSE);
  });

  it('returns null after the last verse', () => {
    expect(findNextVerse(VERSES, LAST_VERSE)).toBeNull();
  });
});

describe('findPreviousVerse', () => {
  it('skips an omitted verse', () => {
    expect(findPreviousVerse(VERSES, LAST_VERSE)).toBe(FIRST_VERSE);
  });

  it('returns null before the first verse', () => {
    expect(findPreviousVerse(VERSES, FIRST_VERSE)).toBeNull();
  });
});

it.each([
  [0.5, '0.5×'],
  [2, '2.0×'],
])('formats the rate %d as %s', (rate, expected) => {
  expect(formatSpeechRate(rate)).toBe(expected);
});
