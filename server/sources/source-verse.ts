import type { VerseLocation } from '../../src/domain/verse-id';

/** Plain, non-empty text. The location uses the translation's own numbering: `getBundledVerseId` maps it to the ASV. */
export interface SourceVerse extends VerseLocation {
  text: string;
}
