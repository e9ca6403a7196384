import type { StyledText } from './text-segments';
import { formatTranslationReference, type TranslationPassage } from './translation-passage';
import { formatTranslationLabel } from './verse';
import { joinVerses } from './verse-joining';

// Positions and sizes in this file are in pixels of the shared image.

export const CARD_SIZE = { width: 1080, height: 1350 };

/** Holds the verses and the caption. It ends just above where white text on Pasture falls below 4.5:1 contrast. */
export const CARD_TEXT_AREA = { left: 76, top: 90, width: 928, height: 756 };

/** In characters. The longest verse, Esther 8:9, has 526. */
export const MAX_CARD_TEXT_LENGTH = 700;

const MAX_FONT_SIZE = 72;
/** The share of the text area that one character uses, in square em, including line spacing and the caption. */
const AREA_PER_CHARACTER = 0.92;

/** The space before a last word of up to 6 characters. */
const LAST_SHORT_WORD_SEPARATOR = / (?=\S{1,6}$)/;
const NO_BREAK_SPACE = '\u00A0';

export interface CardContent {
  body: StyledText;
  /** "John 3:16 · ASV" */
  caption: string;
  fileName: string;
}

/** The caption names only the verses that the card shows, so it leaves out any that the translation omits. */
export function buildCardContent({ translationId, verses }: TranslationPassage): CardContent {
  const verseIds = verses.map(({ id }) => id);
  const caption = `${formatTranslationReference(translationId, verseIds)} · ${formatTranslationLabel(translationId)}`;
  const { text, italicRanges } = joinVerses(verses);
  return {
    // The no-break space keeps a short word from being alone on the last line.
    body: { text: text.replace(LAST_SHORT_WORD_SEPARATOR, NO_BREAK_SPACE), italicRanges },
    caption,
    fileName: `${caption.toLowerCase().replace(/\W+/g, '-')}.png`,
  };
}

/** Returns the font size at which `characterCount` characters of average width fill the text area. */
export function estimateCardFontSize(characterCount: number): number {
  const area = CARD_TEXT_AREA.width * CARD_TEXT_AREA.height;
  return Math.min(MAX_FONT_SIZE, Math.floor(Math.sqrt(area / (characterCount * AREA_PER_CHARACTER))));
}
