import { countBy } from 'es-toolkit/array';

/** Nave's recurring labels, each with the wording that the app shows. */
const LABEL_REPLACEMENTS: readonly [RegExp, string][] = [
  [/^General scriptures concerning$/i, 'General passages'],
  [/^Unclassified scriptures (relating to|concerning)(,.*)?$/i, 'Other passages'],
  [/^Unclassified scriptures\b/i, 'Other passages'],
  [/^(Miscellany of minor sub-topics|Miscellaneous subjects|Miscellaneous facts concerning)$/i, 'Overview'],
  [/^(Instances of|Exemplified)$/, 'Examples'],
  [/^Instance of$/, 'Example'],
  [/[.:] instances of$/i, ': examples'],
];

/** Matches "Lineage of" and "Consolation in", but not a participle such as "Spoken of" or "Mentioned in". */
const DANGLING_PREPOSITION_PATTERN = /(?<!ed|spoken) (of|for)$| (against|concerning|at|from)$|^\w+(?<!ed) in$/i;

/** In these labels the preposition points to the references that follow, not to the heading. */
const REFERENCE_POINTER_PATTERN = /\b(see|titles?)\b/i;

const MIN_DEFINITE_ARTICLE_SHARE = 0.6;

export function replaceRecurringLabel(label: string): string {
  return LABEL_REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), label);
}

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

/** Appends the subject that a top-level label implies: "Darkening of" becomes "Darkening of the moon". */
export function completeLabel(label: string, subject: string, definiteNouns: ReadonlySet<string>): string {
  if (!DANGLING_PREPOSITION_PATTERN.test(label) || REFERENCE_POINTER_PATTERN.test(label)) return label;
  return definiteNouns.has(subject.toLowerCase()) ? `${label} the ${subject}` : `${label} ${subject}`;
}
