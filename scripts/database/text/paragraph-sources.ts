import { z } from 'zod';

import { readPackageData } from '../../../server/sources/package-data';
import { readWebBookEntries } from '../../../server/sources/web';
import { BOOKS } from '../../../src/domain/books';
import { encodeVerseId } from '../../../src/domain/verse-id';

// The ASV package has no paragraphs, so the build takes hints from the KJV and the World English Bible (WEB).

const kjvLayoutSchema = z.array(z.tuple([z.string()], z.unknown()));

/** Returns the verses that have a paragraph mark in the KJV. The marks end at Acts 20:36. */
export function readKjvParagraphVerseIds(): Set<number> {
  const verseIds = new Set<number>();
  let bookId = 0;
  let hasParagraphMark = false;
  for (const [type, value] of kjvLayoutSchema.parse(readPackageData('kjv/json/layout-1769.json'))) {
    if (type === 'BOOK') bookId += 1;
    if (type === 'PARAGRAPH') hasParagraphMark = true;
    if (type === 'VERSE' && hasParagraphMark) {
      const [, chapter, verse] = /(\d+):(\d+)$/.exec(String(value)) ?? [];
      verseIds.add(encodeVerseId({ bookId, chapter: Number(chapter), verse: Number(verse) }));
      hasParagraphMark = false;
    }
  }
  return verseIds;
}

/** Returns the verses whose first word starts a paragraph or a stanza in the WEB. */
export function readWebParagraphVerseIds(): Set<number> {
  const verseIds = new Set<number>();
  for (const book of BOOKS) {
    let previousVerseId = 0;
    let startsBlock = false;
    for (const { type, chapterNumber, verseNumber, value } of readWebBookEntries(book)) {
      if (type === 'paragraph start' || type === 'stanza start' || type === 'break') startsBlock = true;
      // A block can open with a blank entry that has the number of the preceding verse.
      if (!chapterNumber || !verseNumber || !value?.trim()) continue;
      const verseId = encodeVerseId({ bookId: book.id, chapter: chapterNumber, verse: verseNumber });
      if (startsBlock && verseId !== previousVerseId) verseIds.add(verseId);
      previousVerseId = verseId;
      startsBlock = false;
    }
  }
  return verseIds;
}
