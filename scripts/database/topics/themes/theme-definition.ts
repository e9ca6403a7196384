/** An everyday theme. The choice and order of its passages are model-labelled. */
export interface ThemeDefinition {
  /** A theme replaces the Nave's topic that has the same title, and includes all of its subtopics. */
  title: string;
  /** Other queries that name the theme, separated by commas. */
  aliases: string;
  /** Passages in the notation of `parsePassageList`, best known first. */
  keyPassages: string;
  /** Each is a Nave's heading ("Care") or one of its subtopics ("Peace > Spiritual"), in display order. */
  navesEntries: readonly string[];
}
