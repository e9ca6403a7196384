import { parseReferenceList } from '../../../src/domain/lessons/reference-list';
import { formatRangeReference } from '../../../src/domain/reference-format';

function listReferences(text) {
  return parseReferenceList(text).ranges.map(formatRangeReference);
}

it.each([
  'Matt 18:21-35; Gen 50:15-21; 1 John 1:9',
  'Matt 18:21-35, Gen 50:15-21, 1 John 1:9',
  'Matt 18:21-35, Gen 50:15-21, and 1 John 1:9.',
  'matt. 18:21–35;gen 50:15 - 21;;1jn 1:9;',
  'Matt 18:21-35\r\nGen 50:15-21\r\n\r\n1 John 1:9\r\n',
  '• Matt 18:21-35\n- Gen 50:15-21\n* 1 John 1:9',
  '1. Matt 18:21-35\n2. Gen 50:15-21\n3) 1 John 1:9',
])('reads three passages in order from %j', (text) => {
  expect(listReferences(text)).toEqual(['Matthew 18:21–35', 'Genesis 50:15–21', '1 John 1:9']);
});

it('continues the previous book in a part that has only numbers', () => {
  expect(listReferences('John 3:16; 4:1-3')).toEqual(['John 3:16', 'John 4:1–3']);
});

it('does not continue a book across an unreadable part', () => {
  expect(listReferences('John 3:16; Hezekiah 2:1; 4:1')).toEqual(['John 3:16']);
});

it.each([
  ['Hezekiah 2:1', 'Check the book’s name, and write it like John 3:16.'],
  ['John 3:99', 'John 3 has 36 verses.'],
  ['Acts 8:37', expect.stringContaining('The ASV leaves this verse out')],
])('names the unreadable part %s', (text, reason) => {
  expect(parseReferenceList(`Gen 1:1; ${text}; Rev 22:21`).unreadableParts).toEqual([{ text, reason }]);
});
