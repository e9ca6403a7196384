import { groupEntriesByDate } from '../../src/domain/history';

function createEntry(localTime: string) {
  return { id: localTime, bookId: 43, chapter: 3, translationId: 'asv', openedAt: Date.parse(localTime) };
}

it('separates entries at local midnight', () => {
  const entries = ['2027-01-09T00:01', '2027-01-08T23:59', '2027-01-08T08:00'].map(createEntry);

  expect(groupEntriesByDate(entries)).toMatchObject([
    { isFirstOfDate: true, isLastOfDate: true },
    { isFirstOfDate: true, isLastOfDate: false },
    { isFirstOfDate: false, isLastOfDate: true },
  ]);
});
