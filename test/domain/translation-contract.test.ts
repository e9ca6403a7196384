import { translationVersesSchema } from '../../src/domain/translation-contract';

function buildVerses(verseNumbers: number[]): unknown[] {
  return verseNumbers.map((verse) => ({ verse, text: 'Text' }));
}

it('accepts verses that skip a number', () => {
  expect(translationVersesSchema.safeParse(buildVerses([1, 3])).success).toBe(true);
});

it.each([
  ['no verses', []],
  ['a repeated verse number', buildVerses([1, 1])],
  ['descending verse numbers', buildVerses([2, 1])],
  ['verse number 0', buildVerses([0])],
  ['a verse number that a verse id cannot encode', buildVerses([1_000])],
  ['blank text', [{ verse: 1, text: ' ' }]],
])('rejects %s', (_description, verses) => {
  expect(translationVersesSchema.safeParse(verses).success).toBe(false);
});
