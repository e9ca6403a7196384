import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { windowed } from 'es-toolkit/array/windowed';

import { listIncludedEntries, type AnalyzedQuery } from './analyzed-query';
import { getWordingLemma, isFunctionWord, isUbiquitousWord } from './function-words';
import { quotePhrase } from './index-term';
import type { LexiconEntry } from './lexicon';

/** One piece of evidence that a verse is the remembered one. */
export interface Feature {
  kind: 'word' | 'functionWord' | 'pair' | 'triple' | 'nearbyPair';
  /** An FTS5 expression for `lemmas_fts`. It matches a verse in any indexed translation. */
  expression: string;
  /** Words that earn partial credit in a verse that lacks the typed one. */
  relatedWords: { expression: string; similarity: number }[];
}

/** The most words that may separate two words that the query has next to each other, function words aside. */
const MAX_NEARBY_DISTANCE = 3;

const MIN_HIGHLIGHT_SIMILARITY = 0.6;

/** Later words add lookups, and this many already identify a verse. */
const MAX_WORD_COUNT = 20;

export function listFeatures(query: AnalyzedQuery): Feature[] {
  const words = listIncludedEntries(query).slice(0, MAX_WORD_COUNT);
  const lemmas = words.map(({ lemma }) => getWordingLemma(lemma));
  const contentWords = words.filter(({ lemma }) => !isFunctionWord(lemma));
  const functionLemmas = lemmas.filter((lemma) => isFunctionWord(lemma) && !isUbiquitousWord(lemma));
  const features = [
    ...contentWords.map(createWordFeature),
    ...functionLemmas.map((lemma) => createPhraseFeature('functionWord', [lemma])),
    ...windowed(lemmas, 2).map((pair) => createPhraseFeature('pair', pair)),
    ...windowed(lemmas, 3).map((triple) => createPhraseFeature('triple', triple)),
    ...windowed(contentWords, 2).map(createNearbyPairFeature),
  ];
  return uniqBy(features, ({ expression }) => expression);
}

export function listExpressions(features: readonly Feature[]): string[] {
  return uniq(features.flatMap((feature) => [feature, ...feature.relatedWords]).map(({ expression }) => expression));
}

/** Returns the lemmas to highlight in a suggested verse: the typed words and their closest related words. */
export function listHighlightedLemmas(query: AnalyzedQuery): string[] {
  const words = listIncludedEntries(query);
  const contentWords = words.filter(({ lemma }) => !isFunctionWord(lemma));
  if (contentWords.length === 0) return words.map(({ lemma }) => lemma);

  const closeLemmas = contentWords
    .flatMap(({ relatedLemmas }) => Object.entries(relatedLemmas))
    .filter(([lemma, similarity]) => similarity >= MIN_HIGHLIGHT_SIMILARITY && !isFunctionWord(lemma))
    .map(([lemma]) => lemma);
  return [...contentWords.map(({ lemma }) => lemma), ...closeLemmas];
}

function createWordFeature({ lemma, relatedLemmas }: LexiconEntry): Feature {
  const relatedWords = Object.entries(relatedLemmas).map(([relatedLemma, similarity]) => ({
    expression: buildWordExpression(relatedLemma),
    similarity,
  }));
  return { kind: 'word', expression: buildWordExpression(lemma), relatedWords };
}

function createPhraseFeature(kind: Feature['kind'], lemmas: readonly string[]): Feature {
  return { kind, expression: quotePhrase(lemmas), relatedWords: [] };
}

function createNearbyPairFeature(words: readonly LexiconEntry[]): Feature {
  const phrases = words.map(({ lemma }) => buildWordExpression(lemma));
  return { kind: 'nearbyPair', expression: `NEAR(${phrases.join(' ')}, ${MAX_NEARBY_DISTANCE})`, relatedWords: [] };
}

function buildWordExpression(lemma: string): string {
  return quotePhrase([getWordingLemma(lemma)]);
}
