import type { HighlightColor } from '../annotations';
import type { Verse } from '../verse';

interface AnnotatedVerse {
  verseId: number;
  /** Null for a verse that the ASV omits. */
  verse: Verse | null;
  /** The verse's highlight, whatever the kind of the annotation. */
  color: HighlightColor | null;
  /** The key of the "newest" order. */
  timestamp: number;
}

export type AnnotationContent =
  { kind: 'highlight' } | { kind: 'note'; text: string } | { kind: 'journalEntry'; text: string; date: string };

/** One item of the Notes list. */
export type Annotation = AnnotatedVerse & AnnotationContent;
export type AnnotationKind = Annotation['kind'];
export type AnnotationOrder = 'newest' | 'canonical';

export interface AnnotationFilter {
  kind: AnnotationKind | 'all';
  /** Selects the annotations of every kind whose verse has this highlight. */
  color: HighlightColor | null;
  /** From `parseSearchTerms`. The user's text must contain each one, so no highlight matches. */
  searchTerms: readonly string[];
}

export const EMPTY_ANNOTATION_FILTER: AnnotationFilter = { kind: 'all', color: null, searchTerms: [] };
