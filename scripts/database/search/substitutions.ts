import type { ParallelVerse, Wording } from './corpus';
import { listLemmas, type Vocabulary } from './vocabulary';
import { getWordingLemma, isFunctionWord } from '../../../src/domain/search/function-words';

/** Maps a lemma to related lemmas, each with a similarity between 0 and 1. */
export type RelatedLemmas = Map<string, Map<string, number>>;

const MIN_SUBSTITUTION_COUNT = 2;
const MIN_SIMILARITY = 0.3;
const MAX_SIMILARITY = 0.8;
const MAX_SUBSTITUTE_COUNT = 4;

/** Two lemmas are related when one translation of a verse often has only the first, and another only the second. */
export function learnSubstitutions(corpus: readonly ParallelVerse[], vocabulary: Vocabulary): RelatedLemmas {
  const lemmaCounts = new Map<string, number>();
  const pairCounts = new Map<string, Map<string, number>>();

  function countSubstitutions(lemmas: readonly string[], substitutes: readonly string[]): void {
    for (const lemma of lemmas) {
      incrementCount(lemmaCounts, lemma);
      const substituteCounts = pairCounts.get(lemma) ?? new Map<string, number>();
      for (const substitute of substitutes) incrementCount(substituteCounts, substitute);
      pairCounts.set(lemma, substituteCounts);
    }
  }

  for (const { asv, kjv, web } of corpus) {
    const asvLemmas = collectContentLemmas(vocabulary, asv);
    for (const wording of [kjv, web]) {
      const otherLemmas = collectContentLemmas(vocabulary, wording);
      const onlyInAsv = [...asvLemmas].filter((lemma) => !otherLemmas.has(lemma));
      const onlyInOther = [...otherLemmas].filter((lemma) => !asvLemmas.has(lemma));
      countSubstitutions(onlyInAsv, onlyInOther);
      countSubstitutions(onlyInOther, onlyInAsv);
    }
  }
  return new Map([...pairCounts].map(([lemma, counts]) => [lemma, selectBestSubstitutes(lemma, counts, lemmaCounts)]));
}

function selectBestSubstitutes(
  lemma: string,
  substituteCounts: ReadonlyMap<string, number>,
  lemmaCounts: ReadonlyMap<string, number>,
): Map<string, number> {
  const similarities = [...substituteCounts]
    .filter(([, count]) => count >= MIN_SUBSTITUTION_COUNT)
    .map(([substitute, count]): [string, number] => {
      const cosine = count / Math.sqrt((lemmaCounts.get(lemma) ?? count) * (lemmaCounts.get(substitute) ?? count));
      return [substitute, Number(Math.min(Math.sqrt(cosine), MAX_SIMILARITY).toFixed(1))];
    })
    .filter(([, similarity]) => similarity >= MIN_SIMILARITY)
    .sort(([, left], [, right]) => right - left);
  return new Map(similarities.slice(0, MAX_SUBSTITUTE_COUNT));
}

function collectContentLemmas(vocabulary: Vocabulary, wording: Wording): Set<string> {
  const lemmas = listLemmas(vocabulary, wording).filter((lemma) => !isFunctionWord(lemma));
  return new Set(lemmas.map(getWordingLemma));
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
