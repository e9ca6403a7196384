/** Maps each term of a verse to its inverse document frequency. The vector has unit length. */
export type TermVector = Map<string, number>;

/** A term is a word's first letters, so "forgive", "forgiveth" and "forgiveness" are one term. */
const TERM_LENGTH = 5;

/** Terms in a larger share of the verses, such as "the" and "unto", are dropped. */
const MAX_DOCUMENT_FREQUENCY = 0.05;

export function buildTermVectors(textsByVerseId: ReadonlyMap<number, string>): Map<number, TermVector> {
  const termsByVerseId = new Map<number, Set<string>>();
  const verseCountsByTerm = new Map<string, number>();
  for (const [verseId, text] of textsByVerseId) {
    const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
    const terms = new Set(words.map((word) => word.slice(0, TERM_LENGTH)));
    termsByVerseId.set(verseId, terms);
    for (const term of terms) verseCountsByTerm.set(term, (verseCountsByTerm.get(term) ?? 0) + 1);
  }

  const vectors = new Map<number, TermVector>();
  for (const [verseId, terms] of termsByVerseId) {
    const vector: TermVector = new Map();
    for (const term of terms) {
      const documentFrequency = (verseCountsByTerm.get(term) ?? 0) / textsByVerseId.size;
      if (documentFrequency <= MAX_DOCUMENT_FREQUENCY) vector.set(term, -Math.log(documentFrequency));
    }
    const length = Math.hypot(...vector.values());
    for (const [term, weight] of vector) vector.set(term, weight / length);
    vectors.set(verseId, vector);
  }
  return vectors;
}

/** Returns 0 for verses that share no rare term and 1 for verses with the same rare terms. */
export function getCosineSimilarity(left: TermVector, right: TermVector): number {
  let similarity = 0;
  left.forEach((weight, term) => {
    similarity += weight * (right.get(term) ?? 0);
  });
  return similarity;
}
