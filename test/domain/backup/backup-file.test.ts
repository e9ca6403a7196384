import { set } from 'es-toolkit/compat';

import { parseBackup } from '../../../src/domain/backup/backup-file';
import { BACKUP_V1, BACKUP_V1_TEXT } from '../../fixtures';

function replaceValue(path: string, value: unknown) {
  return JSON.stringify(set(JSON.parse(BACKUP_V1_TEXT), path, value));
}

it.each([
  ['its original text', BACKUP_V1_TEXT],
  ['a byte-order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF line endings', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP_V1, null, '\t')],
  ['no whitespace', JSON.stringify(BACKUP_V1)],
  ['another property order', JSON.stringify(Object.fromEntries(Object.entries(BACKUP_V1).reverse()))],
  ['an unknown property', replaceValue('notes[0].tag', 'wedding')],
])('reads the version 1 backup with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ status: 'valid', backup: BACKUP_V1 });
});

it.each([
  'notes[0].text',
  'journalEntries[0].text',
  'lessons[0].title',
  'lessons[0].passages[0].comment',
  'drafts[0].text',
  'recentSearches[0].query',
])('has no length limit on %s', (path) => {
  expect(parseBackup(replaceValue(path, 'a'.repeat(1_000_000))).status).toBe('valid');
});

it('accepts a checkmark on a passage that the plan lacks', () => {
  expect(parseBackup(replaceValue('planProgress[0].passageIndex', 9)).status).toBe('valid');
});

it.each(['', ' \r\n'])('reports %j as empty', (text) => {
  expect(parseBackup(text)).toEqual({ status: 'empty' });
});

it.each(['# My notes', '\uFFFDPNG\r\n', 'null', '[]', '{"version":1,"notes":[]}', '{"format":"other","version":9}'])(
  'reports %j as foreign',
  (text) => {
    expect(parseBackup(text)).toEqual({ status: 'foreign' });
  },
);

it.each([50, 1_000, -2])('reports a backup that is truncated at offset %i as malformed', (endOffset) => {
  expect(parseBackup(BACKUP_V1_TEXT.slice(0, endOffset))).toEqual({ status: 'malformed' });
});

it('reports a backup with a trailing comma as malformed', () => {
  expect(parseBackup(BACKUP_V1_TEXT.replace('"kjv"\n', '"kjv",\n'))).toEqual({ status: 'malformed' });
});

it('reports a newer version whatever its contents', () => {
  expect(parseBackup('{"format":"offline-scripture-study-backup","version":2}')).toEqual({ status: 'newerVersion' });
});

it.each([
  ['version', 0],
  ['notes', undefined],
  ['notes[1].text', null],
  ['notes[1].verseId', 43_022_001],
  ['notes[1].updatedAt', 9e15],
  ['journalEntries[0].date', '2027-02-30'],
  ['highlights[2].color', 'orange'],
  ['favorites[0].source', 'search'],
  ['lessons[0].passages[0].endVerseId', 40_018_020],
  ['lessons[0].passages[0].endVerseId', 41_001_001],
  ['historyEntries[0].translationId', '../kjv'],
  ['recentSearches[0].bookId', 67],
  ['planProgress[0].day', 0],
  ['settings.fontSize', 99],
  ['readingPosition', 0],
])('names %s when it is %j', (path, value) => {
  expect(parseBackup(replaceValue(path, value))).toEqual({ status: 'invalid', path });
});

it.each([
  ['a chapter that its book lacks', 'historyEntries[1].chapter', 17, 'historyEntries[1]'],
  ['one passage id in two lessons', 'lessons[1]', { ...BACKUP_V1.lessons[0], id: 'copy' }, 'lessons'],
  ['two notes on one verse', 'notes[0].verseId', 43_003_016, 'notes'],
])('rejects %s', (_description, path, value, expectedPath) => {
  expect(parseBackup(replaceValue(path, value))).toEqual({ status: 'invalid', path: expectedPath });
});
