import type BetterSqlite3 from 'better-sqlite3';
import { unionBy } from 'es-toolkit/array';

import { resolveRedirects } from './link-resolution';
import { readNavesIndex } from './naves-index';
import { groupNavesTopics } from './naves-topics';
import { assertValidRanges, createThemeTopic } from './theme-topics';
import { THEMES } from './themes';
import { indexThemeAliases, indexTopicNames } from './topic-names';
import { writeTopicTables } from './topic-tables';
import { loadCrossReferenceGraph } from '../cross-references/cross-reference-graph';

/** Creates the topic tables from Nave's index and the theme definitions. */
export function buildTopics(connection: BetterSqlite3.Database): void {
  const verseIds = new Set(connection.prepare<[], number>('SELECT id FROM verses').pluck().all());
  const navesEntries = readNavesIndex();
  for (const { heading, ranges } of navesEntries) assertValidRanges(heading, ranges, verseIds);

  const navesTopics = groupNavesTopics(navesEntries);
  const graph = loadCrossReferenceGraph(verseIds);
  const themeTopics = THEMES.map((theme) => createThemeTopic(theme, { navesTopics, verseIds, graph }));
  const topics = unionBy(themeTopics, navesTopics, (topic) => topic.title);

  const linkNames = resolveRedirects(indexTopicNames(topics));
  // A theme alias overrides a Nave's name in queries only: "riches" offers Money, and "See Riches" opens Riches.
  const aliases = new Map([...linkNames, ...indexThemeAliases(THEMES, themeTopics)]);
  writeTopicTables(connection, { topics, linkNames, aliases });
}
