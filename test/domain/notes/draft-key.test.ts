import { parseDraftKey } from '../../../src/domain/notes/draft-key';

it.each([
  ['note.43003016', { kind: 'note', verseId: 43_003_016 }],
  ['journal-entry.2027-01-09', { kind: 'journalEntry', date: '2027-01-09' }],
  ['note.99001001', null],
  ['journal-entry.2027-02-30', null],
  ['lesson-comment.43003016', null],
])('parses the draft key %s', (draftKey, expectedTarget) => {
  expect(parseDraftKey(draftKey)).toEqual(expectedTarget);
});
