import { mergeRankedVerseIds } from '../../../src/domain/topics/ranked-ranges';

it('merges consecutive verses whatever their rank', () => {
  expect(mergeRankedVerseIds([43_003_017, 43_003_015, 43_003_016])).toEqual([
    { startVerseId: 43_003_015, endVerseId: 43_003_017 },
  ]);
});

it('orders each range by its highest-ranked verse', () => {
  const ranges = mergeRankedVerseIds([45_005_009, 1_001_001, 45_005_008]);

  expect(ranges.map((range) => range.startVerseId)).toEqual([45_005_008, 1_001_001]);
});
