import { buildRangePath } from '../../src/domain/routes';
import { verseIdParameterSchema } from '../../src/domain/verse-id-schema';

it.each([
  [43_003_016, 43_003_016, '/read/43/3?verse=16'],
  [49_004_031, 49_004_032, '/read/49/4?verse=31&endVerse=32'],
  [43_003_016, 43_004_020, '/read/43/3?verse=16'],
  [19_023_001, 19_023_999, '/read/19/23'],
])('builds the path of the range from %i to %i', (startVerseId, endVerseId, expected) => {
  expect(buildRangePath({ startVerseId, endVerseId })).toBe(expected);
});

it.each(['', 'john', '-1', '67001001', '43022001', '43003000', '43003016.5'])(
  'rejects the verse id parameter %j',
  (parameter) => {
    expect(verseIdParameterSchema.safeParse(parameter).success).toBe(false);
  },
);
