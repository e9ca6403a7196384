import { createHighlightTargets } from '../../../src/domain/search/highlights';
import { buildSnippet } from '../../../src/domain/search/snippet';

const FILLER = 'word '.repeat(60);

function listHighlightedTexts(verseText: string, spellings: string[]) {
  const { text, highlightRanges } = buildSnippet(verseText, createHighlightTargets(spellings));
  return highlightRanges.map(({ start, end }) => text.slice(start, end));
}

it('keeps a short verse whole', () => {
  expect(buildSnippet('Jesus wept.', createHighlightTargets(['wept']))).toEqual({
    text: 'Jesus wept.',
    highlightRanges: [{ start: 6, end: 10 }],
  });
});

it('highlights only whole words', () => {
  expect(listHighlightedTexts('Sing of sin, cousin', ['sin'])).toEqual(['sin']);
});

it('highlights the whole word that a prefix starts', () => {
  expect(listHighlightedTexts('Sing of sin, cousin', ['sin*'])).toEqual(['Sing', 'sin']);
});

it('highlights a phrase across punctuation', () => {
  expect(listHighlightedTexts('Verily, verily, I say', ['verily i say'])).toEqual(['verily, I say']);
});

it('merges highlights that overlap', () => {
  expect(listHighlightedTexts('He came to Beth-el’s gate', ['beth', 'el', 'beth-el'])).toEqual(['Beth-el’s']);
});

it('cuts a long verse between words on both sides of the match', () => {
  const { text } = buildSnippet(`${FILLER}grace ${FILLER}end`, createHighlightTargets(['grace']));

  expect(text).toMatch(/^…(word ){15,17}grace( word){15,17}…$/);
});

it('keeps highlights that are far apart', () => {
  expect(listHighlightedTexts(`${FILLER}grace ${FILLER}peace`, ['grace', 'peace'])).toEqual(['grace', 'peace']);
});

it('shows the start of a long verse that has no highlight', () => {
  expect(buildSnippet(`Start ${FILLER}end`, []).text).toMatch(/^Start( word)+…$/);
});
