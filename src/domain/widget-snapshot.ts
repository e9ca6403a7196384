import { buildTeaser } from './daily-verse/teaser';
import { formatVerseReference } from './reference-format';
import type { Verse } from './verse';

/** The number of days for which the widgets stay current while the app is not opened. */
export const WIDGET_SNAPSHOT_COUNT = 30;

export interface WidgetSnapshot {
  /** The local calendar date, as YYYY-MM-DD. */
  date: string;
  reference: string;
  teaser: string;
  fullText: string;
  verseId: number;
}

export function buildWidgetSnapshot(date: string, verse: Verse): WidgetSnapshot {
  return {
    date,
    reference: formatVerseReference(verse.id),
    teaser: buildTeaser(verse.text),
    fullText: verse.text,
    verseId: verse.id,
  };
}
