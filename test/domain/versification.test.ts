import { getBundledVerseId, getTranslationVerseId } from '../../src/domain/versification';

describe.each([
  ['asv', 'Philippians 1:16', 50_001_016, 50_001_016],
  ['kjv', 'John 3:16', 43_003_016, 43_003_016],
  ['kjv', 'Acts 8:37', 44_008_037, 44_008_037],
  ['kjv', 'Matthew 23:13', 40_023_013, 40_023_013],
  ['kjv', 'Romans 16:25', 45_016_025, 45_016_025],
  ['kjv', 'Philippians 1:16', 50_001_016, 50_001_017],
  ['kjv', 'Philippians 1:17', 50_001_017, 50_001_016],
  ['web', 'Matthew 23:13', 40_023_013, 40_023_014],
  ['web', 'Matthew 23:14', 40_023_014, 40_023_013],
  ['web', 'Romans 14:24', 45_014_024, 45_016_025],
  ['web', 'Romans 14:25', 45_014_025, 45_016_026],
  ['web', 'Romans 14:26', 45_014_026, 45_016_027],
  ['web', 'Philippians 1:16', 50_001_016, 50_001_017],
])('%s %s', (translationId, _reference, translationVerseId, bundledVerseId) => {
  it(`maps to the bundled id ${bundledVerseId}`, () => {
    expect(getBundledVerseId(translationId, translationVerseId)).toBe(bundledVerseId);
  });

  it('is found from its bundled id', () => {
    expect(getTranslationVerseId(translationId, bundledVerseId)).toBe(translationVerseId);
  });
});
