import type { ChapterLocation } from './verse-id';

export const BUNDLED_TRANSLATION_ID = 'asv';

/** UTF-16 offsets into a string. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Verse {
  /** The bundled verse id, to which notes, highlights and favorites attach in every translation. */
  id: number;
  text: string;
  /** Words that the translators supplied. */
  italicRanges: readonly TextRange[];
}

export interface ChapterVerse extends Verse {
  /** The verse number in the chapter's translation, which can differ from the one that `id` encodes. */
  verseNumber: number;
  /** The offset in `text` of each poetry line, starting with 0. Empty for prose. */
  poetryLineOffsets: readonly number[];
  startsParagraph: boolean;
  /** A heading above the verse: the letter names of Psalm 119. */
  heading: string | null;
  /** True when the translation skips this verse number. `text` is then empty. */
  isOmitted: boolean;
}

export interface Chapter extends ChapterLocation {
  translationId: string;
  psalmTitle: string | null;
  verses: readonly ChapterVerse[];
}

/** Formats "ASV" from "asv". */
export function formatTranslationLabel(translationId: string): string {
  return translationId.toUpperCase();
}
