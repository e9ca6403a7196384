export interface WidgetSnapshot {
  /** The local calendar date, as YYYY-MM-DD. */
  date: string;
  reference: string;
  teaser: string;
  fullText: string;
  verseId: number;
}
