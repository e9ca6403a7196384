import { parseReaderRoute } from '../../../src/domain/reader/reader-route';

const JOHN_3 = { bookId: '43', chapter: '3' };

it('parses a chapter with no target', () => {
  expect(parseReaderRoute(JOHN_3)).toEqual({
    location: { bookId: 43, chapter: 3 },
    targetRange: null,
    planPassage: null,
  });
});

it('targets one verse', () => {
  const route = parseReaderRoute({ ...JOHN_3, verse: '16' });

  expect(route?.targetRange).toEqual({ startVerseId: 43_003_016, endVerseId: 43_003_016 });
});

it('targets the range from verse to endVerse', () => {
  const route = parseReaderRoute({ ...JOHN_3, verse: '16', endVerse: '18' });

  expect(route?.targetRange).toEqual({ startVerseId: 43_003_016, endVerseId: 43_003_018 });
});

it('resolves a plan passage to its range', () => {
  const route = parseReaderRoute({ bookId: '1', chapter: '6', planDay: '2', passageIndex: '0' });

  expect(route?.planPassage).toEqual({
    key: { day: 2, passageIndex: 0 },
    range: { startVerseId: 1_006_005, endVerseId: 1_006_022 },
  });
});

it.each([
  { bookId: '67' },
  { bookId: 'john' },
  { chapter: '0' },
  { chapter: '22' },
  { chapter: '1.5' },
  { verse: '0' },
  { verse: '1001' },
  { verse: ['1', '2'] },
  { endVerse: '5' },
  { verse: '6', endVerse: '5' },
  { planDay: '31', passageIndex: '0' },
  { planDay: '1', passageIndex: '0' },
])('rejects John 3 with %j', (parameters) => {
  expect(parseReaderRoute({ ...JOHN_3, ...parameters })).toBeNull();
});
