export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'purple'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const FAVORITE_SOURCES = ['reader', 'reflection'] as const;
export type FavoriteSource = (typeof FAVORITE_SOURCES)[number];

export interface Favorite {
  verseId: number;
  source: FavoriteSource;
  createdAt: number;
}
