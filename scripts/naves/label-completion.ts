import { countBy } from 'es-toolkit/array';

import type { NavesEntry } from '../database/topics/naves-index';

// A wrong completion states something false, so these patterns are narrow and other labels stay as Nave wrote them.

/** Matches "Lineage of" and "Consolation in", but not a participle such as "Spoken of" or "Mentioned in". */
const DANGLING_PHRASE_PATTERN = /(?<!ed|spoken) (of|for)$| (against|concerning|at|from)$|^\w+(?<!ed) in$/i;

/** Matches the start of "Love of, the root of evil". */
const INVERTED_PHRASE_PATTERN = /^\w+( and \w+)?(?<!ed|spoken) (of|to|for)(?=, )/i;

/** Matches "Lot lived in". A name completes such a clause, but a noun with no article does not. */
const DANGLING_CLAUSE_PATTERN = /(?<!referred|alluded) (in|into|to|with|by|among|upon|over)$/i;

/** Matches "Death and burial of". A longer nested label often implies its parent label and not the heading. */
const NESTED_PHRASE_PATTERN = /^\w+( and \w+)?(?<!ed|spoken) (of|against|concerning)$/i;

/** In these labels the preposition points to the references that follow, not to the heading. */
const REFERENCE_POINTER_PATTERN =
  /\b(see|titles?|inscription|postscript)\b|\b(called|identical|mentioned|named?|refer\w+|rendered|term|with)\b.* in$/i;

const MIN_DEFINITE_ARTICLE_SHARE = 0.6;

/** Returns the lowercase words that usually follow "the" in `corpus`, such as "moon" and "canaanites". */
export function findDefiniteNouns(corpus: readonly string[]): Set<string> {
  const words = corpus.flatMap((text) => text.toLowerCase().match(/[a-z]+/g) ?? []);
  const totalCounts = countBy(words, (word) => word);
  const definiteCounts = countBy(
    words.filter((_, index) => words[index - 1] === 'the' && words[index + 1] !== 'of'),
    (word) => word,
  );
  return new Set(
    Object.entries(definiteCounts)
      .filter(([word, count]) => count >= MIN_DEFINITE_ARTICLE_SHARE * (totalCounts[word] ?? 0))
      .map(([word]) => word),
  );
}

/** Inserts the subject that a label implies: "Darkening of" becomes "Darkening of the moon". */
export function completeLabel(
  { label, isNested, ranges }: Pick<NavesEntry, 'label' | 'isNested' | 'ranges'>,
  subject: string,
  definiteNouns: ReadonlySet<string>,
): string {
  if (REFERENCE_POINTER_PATTERN.test(label)) return label;
  const replacement = definiteNouns.has(subject.toLowerCase()) ? `$& the ${subject}` : `$& ${subject}`;
  const isName = /^[A-Z]/.test(subject);
  if (isNested) return isName ? label.replace(NESTED_PHRASE_PATTERN, replacement) : label;

  const completedLabel = label
    .replace(INVERTED_PHRASE_PATTERN, replacement)
    .replace(DANGLING_PHRASE_PATTERN, replacement);
  // A clause with no references, such as "Appeared to", continues in its nested labels.
  return isName && ranges.length > 0 ? completedLabel.replace(DANGLING_CLAUSE_PATTERN, replacement) : completedLabel;
}
