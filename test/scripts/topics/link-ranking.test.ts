import { range } from 'es-toolkit/math';

import { rankLinkedVerses } from '../../../scripts/database/cross-references/link-ranking';
import { buildTermVectors } from '../../../scripts/database/cross-references/term-vectors';

type LinkTable = Record<number, number[]>;

function createLinks(table: LinkTable) {
  return new Map(Object.entries(table).map(([verseId, linkedIds]) => [Number(verseId), new Set(linkedIds)]));
}

/** Ranks the links from verse 1 to verses 20 and 30, in a corpus of 100 verses. */
function rankLinks({ texts = {} as Record<number, string>, outgoing = {} as LinkTable, incoming = {} as LinkTable }) {
  const termVectors = buildTermVectors(new Map(range(1, 101).map((verseId) => [verseId, texts[verseId] ?? 'and the'])));
  const graph = { outgoingLinks: createLinks({ 1: [30, 20], ...outgoing }), incomingLinks: createLinks(incoming) };
  return rankLinkedVerses({ graph, termVectors }, 1);
}

it('keeps canonical order for equally strong links', () => {
  expect(rankLinks({})).toEqual([20, 30]);
});

it.each([
  ['shares a rare word', { texts: { 1: 'and the forgiveness', 30: 'forgiveth' } }],
  ['links back', { outgoing: { 30: [1] } }],
  ['shares a link', { outgoing: { 30: [20] } }],
  ['is cited more often', { incoming: { 30: [7, 8] } }],
])('ranks a verse first when it %s', (_description, input) => {
  expect(rankLinks(input)).toEqual([30, 20]);
});

it('ranks the next verse last, although it links back', () => {
  expect(rankLinks({ outgoing: { 1: [2, 20], 2: [1] } })).toEqual([20, 2]);
});
