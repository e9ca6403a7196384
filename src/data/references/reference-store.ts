import { parseReference, type ReferenceProblem } from '../../domain/reference-parser';
import type { Verse } from '../../domain/verse';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { listVersesInRanges } from '../verses/verse-store';

export interface ReferencePassage {
  range: VerseRange;
  verses: Verse[];
}

export type ReferenceResult = { kind: 'passage'; passages: ReferencePassage[] } | ReferenceProblem;

/** Parses `text` and loads the verses that it names. Resolves to null when `text` is not a reference. */
export async function resolveReference(executor: SqlExecutor, text: string): Promise<ReferenceResult | null> {
  const reference = parseReference(text);
  if (reference?.kind !== 'passage') return reference;

  const verseLists = await listVersesInRanges(executor, reference.ranges);
  return {
    kind: 'passage',
    passages: reference.ranges.map((range, index) => ({ range, verses: verseLists[index] ?? [] })),
  };
}
