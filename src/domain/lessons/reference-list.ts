import { getBook } from '../books';
import { formatReferenceProblem, parseReference } from '../reference-parser';
import { decodeVerseId, type VerseRange } from '../verse-id';

export const MAX_REFERENCE_LIST_LENGTH = 2_000;

export interface UnreadablePart {
  text: string;
  /** A sentence for the user. */
  reason: string;
}

export interface ReferenceList {
  ranges: VerseRange[];
  unreadableParts: UnreadablePart[];
}

/** A semicolon, a line break, or a comma between a number and a book name. */
const SEPARATOR_PATTERN = /[;\r\n]|(?<=\d),(?=\s*[1-3]?\s*[a-z]{2})/i;
/** A bullet, an item number such as "2.", or the "and" before the last item. */
const LIST_MARKER_PATTERN = /^(?:[•*–-]|\d+[.)]\s|and\s)\s*/i;
/** A part with no book name, such as "4:1" after "John 3:16". */
const NUMBERS_ONLY_PATTERN = /^\d[\d\s:.,–—-]*$/;

const UNKNOWN_REFERENCE_REASON = 'Check the book’s name, and write it like John 3:16.';

/** Parses "Matt 18:21-35; Gen 50:15-21". Each part ends up in `ranges` or in `unreadableParts`, in the typed order. */
export function parseReferenceList(text: string): ReferenceList {
  const parts = text
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter((part) => part !== '');

  const list: ReferenceList = { ranges: [], unreadableParts: [] };
  let previousRange: VerseRange | undefined;
  for (const part of parts) {
    const reference = parseReference(completeBookName(part, previousRange));
    if (reference?.kind === 'passage') {
      list.ranges.push(...reference.ranges);
      previousRange = reference.ranges.at(-1);
    } else {
      const reason = reference ? formatReferenceProblem(reference) : UNKNOWN_REFERENCE_REASON;
      list.unreadableParts.push({ text: part, reason });
      previousRange = undefined;
    }
  }
  return list;
}

function completeBookName(part: string, previousRange: VerseRange | undefined): string {
  if (!previousRange || !NUMBERS_ONLY_PATTERN.test(part)) return part;
  return `${getBook(decodeVerseId(previousRange.endVerseId).bookId).name} ${part}`;
}
