import { openNodeDatabase } from '../../scripts/node-database';
import { readKjvVerses, readWebVerses } from '../../server/sources';
import { OMITTED_VERSE_IDS } from '../../src/domain/omitted-verses';
import { encodeVerseId } from '../../src/domain/verse-id';
import { getBundledVerseId } from '../../src/domain/versification';

const VERSES = { kjv: readKjvVerses(), web: readWebVerses() };

function getText(translationId: keyof typeof VERSES, bundledVerseId: number): string | undefined {
  return VERSES[translationId].find(
    (verse) => getBundledVerseId(translationId, encodeVerseId(verse)) === bundledVerseId,
  )?.text;
}

it.each([
  ['kjv', []],
  ['web', [42_017_036, 44_008_037, 44_015_034, 44_024_007]],
] as const)('maps %s one-to-one onto the bundled ids, except %p', async (translationId, emptyVerseIds) => {
  const database = await openNodeDatabase();
  const bundledRows = await database.selectRows<{ id: number }>('SELECT id FROM verses');
  const bundledVerseIds = [...bundledRows.map(({ id }) => id), ...OMITTED_VERSE_IDS];

  const mappedVerseIds = VERSES[translationId].map((verse) => getBundledVerseId(translationId, encodeVerseId(verse)));

  expect([...mappedVerseIds, ...emptyVerseIds].sort()).toEqual(bundledVerseIds.sort());
});

it.each([
  ['kjv', 50_001_016, 'I am set for the defence of the gospel'],
  ['web', 50_001_016, 'I am appointed for the defense of the Good News'],
  ['web', 40_023_013, 'you shut up the Kingdom of Heaven'],
  ['web', 45_016_025, 'Now to him who is able to establish you'],
] as const)('maps the matching %s text to the bundled id %i', (translationId, verseId, expectedText) => {
  expect(getText(translationId, verseId)).toContain(expectedText);
});

it.each(['kjv', 'web'] as const)('leaves no markup or stray spacing in %s', (translationId) => {
  const defectPattern = /[#[\]']|--|^\s|\s$| {2}| [.,;:?!]|\.[A-Z]/;

  expect(VERSES[translationId].filter(({ text }) => defectPattern.test(text))).toEqual([]);
});

it('keeps the supplied words of the KJV', () => {
  expect(getText('kjv', 19_023_001)).toBe('The LORD is my shepherd; I shall not want.');
});

it('joins the poetry lines of a WEB verse, without the psalm title', () => {
  expect(getText('web', 19_003_001)).toBe(
    'Yahweh, how my adversaries have increased! Many are those who rise up against me.',
  );
});
