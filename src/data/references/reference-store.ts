import type { ReferenceProblem } from '../../domain/reference-parser';
import { findQueryReference } from '../../domain/search/query-reference';
import type { Verse } from '../../domain/verse';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { listVersesInRanges } from '../verses/verse-store';

export interface ReferencePassage {
  range: VerseRange;
  verses: Verse[];
}

export type ReferenceResult = { kind: 'passage'; passages: ReferencePassage[] } | ReferenceProblem;

/** Loads the passages that `text` names. Resolves to null when it names none. */
export async function resolveReference(executor: SqlExecutor, text: string): Promise<ReferenceResult | null> {
  const reference = findQueryReference(text);
  if (reference?.kind !== 'passage') return reference;

  const verseLists = await listVersesInRanges(executor, reference.ranges);
  return {
    kind: 'passage',
    passages: reference.ranges.map((range, index) => ({ range, verses: verseLists[index] ?? [] })),
  };
}
