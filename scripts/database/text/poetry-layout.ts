import { partition } from 'es-toolkit';

import { collectCommonWords, listCapitals } from './capitals';
import { applyLineCorrection, readLineCorrections } from './line-corrections';
import { computeLineOffsets } from './poetry-lines';
import { parseOsisVerse, readTableRows } from './table-file';
import type { Verse } from '../../../src/domain/verse';
import { containsVerse, type VerseRange } from '../../../src/domain/verse-id';

/** Returns the line offsets of each poetry verse, by verse id. Prose verses have no entry. */
export function computePoetryLayout(verses: readonly Verse[]): Map<number, number[]> {
  const passages = readPoetryPassages();
  const [poetryVerses, proseVerses] = partition(verses, ({ id }) => passages.some((range) => containsVerse(range, id)));
  const commonWords = collectCommonWords(
    verses.map(({ text }) => text),
    proseVerses.map(({ text }) => text),
  );
  const offsetsByVerseId = new Map(
    poetryVerses.map(({ id, text }) => [id, computeLineOffsets(text.length, listCapitals(text, commonWords))]),
  );

  for (const { verseId, excerpt } of readLineCorrections()) {
    const verse = poetryVerses.find(({ id }) => id === verseId);
    const lineOffsets = offsetsByVerseId.get(verseId);
    if (!verse || !lineOffsets)
      throw new Error(`a line correction must name a poetry verse, received verseId ${verseId}`);
    offsetsByVerseId.set(verseId, applyLineCorrection(verse.text, lineOffsets, excerpt));
  }
  return offsetsByVerseId;
}

/** The table is model-labelled. docs/data.md describes how its passages were selected. */
function readPoetryPassages(): VerseRange[] {
  return readTableRows('poetry-passages.tsv').map(([firstVerse = '', lastVerse = '']) => ({
    startVerseId: parseOsisVerse(firstVerse),
    endVerseId: parseOsisVerse(lastVerse),
  }));
}
