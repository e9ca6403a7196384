import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatPassageList, parsePassageList } from './passage-notation';
import type { VerseRange } from '../../../src/domain/verse-id';

/** One line of Nave's Topical Bible. */
export interface NavesEntry {
  heading: string;
  /** True when the entry belongs to the nearest entry above it that is not nested. */
  isNested: boolean;
  label: string;
  ranges: VerseRange[];
  /** See-also targets as Nave wrote them: a heading, optionally followed by a subtopic ("Sin, forgiveness of"). */
  links: string[];
}

export const NAVES_INDEX_PATH = path.join(__dirname, 'naves-index.tsv');

const COLUMN_NAMES = ['heading', 'is_nested', 'label', 'passages', 'links'];
const LINK_SEPARATOR = '|';

export function readNavesIndex(): NavesEntry[] {
  const [, ...lines] = readFileSync(NAVES_INDEX_PATH, 'utf8').trimEnd().split(/\r?\n/);
  return lines.map((line) => {
    const [heading = '', isNested, label = '', passageList = '', links = ''] = line.split('\t');
    return {
      heading,
      isNested: isNested === '1',
      label,
      ranges: parsePassageList(passageList),
      links: links === '' ? [] : links.split(LINK_SEPARATOR),
    };
  });
}

export function writeNavesIndex(entries: readonly NavesEntry[]): void {
  const rows = entries.map(({ heading, isNested, label, ranges, links }) => [
    heading,
    Number(isNested),
    label,
    formatPassageList(ranges),
    links.join(LINK_SEPARATOR),
  ]);
  writeFileSync(NAVES_INDEX_PATH, [COLUMN_NAMES, ...rows].map((row) => `${row.join('\t').trimEnd()}\n`).join(''));
}

/** Returns `heading` without its qualifiers: "Jesus" for "Jesus, the Christ" and "Ass" for "Ass (donkey)". */
export function getBaseHeading(heading: string): string {
  return heading.replace(/\s*[,(].*/, '');
}
