import { joinStyledTexts, splitTextSegments } from '../../src/domain/text-segments';

const VERSE = { text: 'keep him in peace', italicRanges: [{ start: 5, end: 8 }] };

it('splits at the boundaries of overlapping italic and match ranges', () => {
  expect(splitTextSegments(VERSE, [{ start: 5, end: 11 }])).toEqual([
    { start: 0, text: 'keep ', isItalic: false, isMatch: false },
    { start: 5, text: 'him', isItalic: true, isMatch: true },
    { start: 8, text: ' in', isItalic: false, isMatch: true },
    { start: 11, text: ' peace', isItalic: false, isMatch: false },
  ]);
});

it('returns only the visible range', () => {
  const segments = splitTextSegments(VERSE, [], { start: 6, end: 11 });

  expect(segments.map((segment) => segment.text)).toEqual(['im', ' in']);
});

it('moves the italic ranges of joined texts', () => {
  expect(joinStyledTexts([VERSE, VERSE]).italicRanges).toEqual([
    { start: 5, end: 8 },
    { start: 23, end: 26 },
  ]);
});
