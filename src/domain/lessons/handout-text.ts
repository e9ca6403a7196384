import type { Lesson, PassageWithVerses } from './lesson';
import { OMITTED_VERSE_EXPLANATION } from '../omitted-verses';
import { formatRangeReference } from '../reference-format';
import { decodeVerseId, type VerseRange } from '../verse-id';

export type Handout = Pick<Lesson<PassageWithVerses>, 'title' | 'passages'>;

export const HANDOUT_CREDIT = 'Scripture from the American Standard Version (1901), public domain.';

/** Formats the number before a verse: "4:1" where `range` enters a new chapter, and null when it is a single verse. */
export function formatVerseLabel(verseId: number, range: VerseRange): string | null {
  if (range.startVerseId === range.endVerseId) return null;
  const { chapter, verse } = decodeVerseId(verseId);
  return verse === 1 && verseId !== range.startVerseId ? `${chapter}:1` : String(verse);
}

export function formatHandoutText({ title, passages }: Handout): string {
  return [title, ...passages.map(formatPassage), HANDOUT_CREDIT].join('\n\n');
}

function formatPassage(passage: PassageWithVerses): string {
  const verseLines = passage.verses.map((verse) => {
    const label = formatVerseLabel(verse.id, passage);
    return label === null ? verse.text : `${label} ${verse.text}`;
  });
  const lines = [formatRangeReference(passage), ...verseLines];
  if (verseLines.length === 0) lines.push(OMITTED_VERSE_EXPLANATION);
  if (passage.comment !== '') lines.push('', `Comment: ${passage.comment}`);
  return lines.join('\n');
}
