import { range } from 'es-toolkit/math';

import { rankLinkedVerses } from '../../../scripts/database/cross-references/link-ranking';
import { buildTermVectors } from '../../../scripts/database/cross-references/term-vectors';

type LinkTable = Record<number, number[]>;

function createLinks(table: LinkTable) {
  return new Map(Object.entries(table).map(([verseId, linkedIds]) => [Number(verseId), new Set(linkedIds)]));
}

/** Ranks the links from verse 1 to verses 2 and 3, in a corpus of 100 verses. */
function rankLinks({ texts = {} as Record<number, string>, outgoing = {} as LinkTable, incoming = {} as LinkTable }) {
  const termVectors = buildTermVectors(new Map(range(1, 101).map((verseId) => [verseId, texts[verseId] ?? 'and the'])));
  const graph = { outgoingLinks: createLinks({ 1: [3, 2], ...outgoing }), incomingLinks: createLinks(incoming) };
  return rankLinkedVerses({ graph, termVectors }, 1);
}

it('keeps canonical order for equally strong links', () => {
  expect(rankLinks({})).toEqual([2, 3]);
});

it.each([
  ['shares a rare word', { texts: { 1: 'and the forgiveness', 3: 'forgiveth' } }],
  ['links back', { outgoing: { 3: [1] } }],
  ['shares a link', { outgoing: { 3: [2] } }],
  ['is cited more often', { incoming: { 3: [7, 8] } }],
])('ranks a verse first when it %s', (_description, input) => {
  expect(rankLinks(input)).toEqual([3, 2]);
});
