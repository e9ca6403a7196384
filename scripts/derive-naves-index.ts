import { execFileSync } from 'node:child_process';

import { compact } from 'es-toolkit/array';

import { readKjvVerses } from '../server/sources/kjv';
import { isOmittedVerse } from '../src/domain/omitted-verses';
import { encodeVerseId } from '../src/domain/verse-id';
import { getBaseHeading, NAVES_INDEX_PATH, writeNavesIndex, type NavesEntry } from './database/topics/naves-index';
import { completeLabel, findDefiniteNouns } from './naves/label-completion';
import { correctPunctuation } from './naves/label-punctuation';
import { correctSpelling } from './naves/label-spelling';
import { replaceRecurringLabel } from './naves/label-wording';
import {
  buildProperNounIndex,
  convertToMidSentenceCase,
  convertToSentenceCase,
  type ProperNounIndex,
} from './naves/letter-case';
import { parseNavesModule } from './naves/naves-module';
import { convertToBundledRange } from './naves/range-validation';

const MAX_MODULE_BYTES = 64 * 1024 * 1024;

function exportNavesModule(): string {
  try {
    return execFileSync('mod2imp', ['Nave'], { encoding: 'utf8', maxBuffer: MAX_MODULE_BYTES });
  } catch (cause) {
    throw new Error('"mod2imp Nave" failed. It needs the Debian packages libsword-utils and sword-dict-naves.', {
      cause,
    });
  }
}

function rewordEntry(entry: NavesEntry, properNouns: ProperNounIndex, definiteNouns: ReadonlySet<string>): NavesEntry {
  const sentenceCaseLabel = convertToSentenceCase(entry.label, properNouns);
  const label = replaceRecurringLabel(correctPunctuation(correctSpelling(sentenceCaseLabel)));
  const subject = convertToMidSentenceCase(getBaseHeading(entry.heading), properNouns);
  return {
    ...entry,
    heading: convertToSentenceCase(entry.heading, properNouns),
    label: completeLabel({ ...entry, label }, subject, definiteNouns),
    links: entry.links.map((link) => convertToSentenceCase(link, properNouns)),
  };
}

function countRanges(entries: readonly NavesEntry[]): number {
  return entries.flatMap((entry) => entry.ranges).length;
}

function deriveNavesIndex(): void {
  const sourceEntries = parseNavesModule(exportNavesModule());
  // Nave cites the KJV and spells names as it does.
  const kjvVerses = readKjvVerses();
  const bundledVerseIds = new Set(kjvVerses.map(encodeVerseId).filter((verseId) => !isOmittedVerse(verseId)));
  const corpus = [...kjvVerses.map((verse) => verse.text), ...sourceEntries.map((entry) => entry.label)];
  const properNouns = buildProperNounIndex(corpus);
  const definiteNouns = findDefiniteNouns(corpus);

  const entries = sourceEntries.map((entry) => ({
    ...rewordEntry(entry, properNouns, definiteNouns),
    ranges: compact(entry.ranges.map((range) => convertToBundledRange(range, bundledVerseIds))),
  }));
  writeNavesIndex(entries);

  const droppedRangeCount = countRanges(sourceEntries) - countRanges(entries);
  console.log(`Wrote ${entries.length} entries and ${countRanges(entries)} ranges to ${NAVES_INDEX_PATH}`);
  console.log(`Dropped ${droppedRangeCount} ranges that contain no bundled verse`);
}

deriveNavesIndex();
