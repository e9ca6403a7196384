import type { ParallelVerse } from './corpus';
import { listLemmas, type Vocabulary } from './vocabulary';
import {
  createExactTerm,
  createLemmaTerm,
  createPrefixTerm,
  type IndexTerm,
} from '../../../src/domain/search/index-term';

export interface FrequentTerm {
  term: IndexTerm;
  occurrenceCount: number;
}

/** FTS5 ranks a rarer term at query time, at a cost proportional to its number of verses. */
const MIN_OCCURRENCE_COUNT = 250;
/** A single lemma has a lower limit, because BM25 costs several times as much for each verse. */
const MIN_RANKED_OCCURRENCE_COUNT = 25;

/** Returns every word, lemma, prefix and phrase that is frequent in the ASV. */
export function listFrequentTerms(corpus: readonly ParallelVerse[], vocabulary: Vocabulary): FrequentTerm[] {
  const tokenLists = corpus.map(({ asv }) => asv.words.flatMap(({ parts }) => parts));
  const lemmaLists = corpus.map(({ asv }) => listLemmas(vocabulary, asv));
  return [
    ...listFrequentPhrases(tokenLists, createExactTerm),
    ...listFrequentPhrases(lemmaLists, createLemmaTerm),
    ...listFrequentPrefixes(tokenLists.flat()),
  ];
}

/** Returns the frequent phrases of one or more tokens. Only a frequent phrase can start a longer frequent one. */
function listFrequentPhrases(
  tokenLists: readonly string[][],
  createTerm: (tokens: string[]) => IndexTerm,
): FrequentTerm[] {
  // Null ends each verse.
  const tokens = tokenLists.flatMap((verseTokens) => [...verseTokens, null]);

  function extendPhrase(phrase: readonly string[], startPositions: readonly number[]): FrequentTerm[] {
    const positionsByNextToken = new Map<string, number[]>();
    for (const position of startPositions) {
      const nextToken = tokens[position + phrase.length];
      if (!nextToken) continue;
      const positions = positionsByNextToken.get(nextToken) ?? [];
      positions.push(position);
      positionsByNextToken.set(nextToken, positions);
    }
    return [...positionsByNextToken]
      .filter(([, positions]) => positions.length >= MIN_RANKED_OCCURRENCE_COUNT)
      .flatMap(([token, positions]) => {
        const term = createTerm([...phrase, token]);
        if (!term.isRanked && positions.length < MIN_OCCURRENCE_COUNT) return [];
        return [{ term, occurrenceCount: positions.length }, ...extendPhrase([...phrase, token], positions)];
      });
  }

  return extendPhrase([], [...tokens.keys()]);
}

function listFrequentPrefixes(tokens: readonly string[]): FrequentTerm[] {
  const counts = new Map<string, number>();
  for (const token of tokens) {
    for (let length = 1; length <= token.length; length++) {
      const prefix = token.slice(0, length);
      counts.set(prefix, (counts.get(prefix) ?? 0) + 1);
    }
  }
  return [...counts]
    .filter(([, count]) => count >= MIN_OCCURRENCE_COUNT)
    .map(([prefix, occurrenceCount]) => ({ term: createPrefixTerm([prefix]), occurrenceCount }));
}
