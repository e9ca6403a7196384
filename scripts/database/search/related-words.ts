import type { ParallelVerse } from './corpus';
import { readWordGroups, readWordMappings } from './list-files';
import { learnSubstitutions, type RelatedLemmas } from './substitutions';
import { getFormLemma, type Vocabulary } from './vocabulary';
import { isFunctionWord } from '../../../src/domain/search/function-words';
import { splitTokens } from '../../../src/domain/search/normalizer';

const LISTED_SIMILARITY = 0.8;

const DERIVED_WORD_PATTERN = /^(.{4,}?)(?:ly|ness|ful|ment|ation|ion|ance|ence|ous|ity|ship|fold|ite|able|er|est)$/;

/** Returns the forms in the word lists of this module, which the vocabulary must include. */
export function listRelatedWordForms(): string[] {
  return [...readWordGroups('synonyms.txt').flat(), ...readWordMappings('modern-words.txt').flat(2)].map(normalizeWord);
}

/** Maps the lemma of each modern word to the ASV's words for it, as they are displayed. */
export function readAsvWords(vocabulary: Vocabulary): Map<string, string[]> {
  return new Map(
    readWordMappings('modern-words.txt').map(([word, asvWords]) => [getWordLemma(vocabulary, word), asvWords]),
  );
}

/** Combines the word lists, word families, and the substitutions that the indexed translations make. */
export function buildRelatedLemmas(corpus: readonly ParallelVerse[], vocabulary: Vocabulary): RelatedLemmas {
  const relatedLemmas = learnSubstitutions(corpus, vocabulary);
  const groups = [...readWordGroups('synonyms.txt'), ...listWordFamilies(vocabulary)];
  const groupMappings = groups.flatMap((group) => group.map((word) => [word, group] as const));
  for (const [word, relatedWords] of [...groupMappings, ...readWordMappings('modern-words.txt')]) {
    const lemma = getWordLemma(vocabulary, word);
    const similarities = relatedLemmas.get(lemma) ?? new Map<string, number>();
    for (const relatedWord of relatedWords) similarities.set(getWordLemma(vocabulary, relatedWord), LISTED_SIMILARITY);
    similarities.delete(lemma);
    relatedLemmas.set(lemma, similarities);
  }
  return relatedLemmas;
}

/** Groups each lemma with the lemmas that a suffix derives from it: "gentle", "gently" and "gentleness". */
function listWordFamilies({ lemmasByForm }: Vocabulary): string[][] {
  const lemmas = new Set(lemmasByForm.values());
  const familiesByRoot = new Map<string, string[]>();
  for (const lemma of lemmas) {
    const stem = DERIVED_WORD_PATTERN.exec(lemma)?.[1];
    if (stem === undefined) continue;
    const roots = [stem, `${stem}e`, `${stem}le`, stem.replace(/i$/, 'y'), stem.replace(/(.)\1$/, '$1')];
    const root = roots.find((candidate) => lemmas.has(candidate) && !isFunctionWord(candidate));
    if (root) familiesByRoot.set(root, [...(familiesByRoot.get(root) ?? [root]), lemma]);
  }
  return [...familiesByRoot.values()];
}

function getWordLemma(vocabulary: Vocabulary, word: string): string {
  return getFormLemma(vocabulary, normalizeWord(word));
}

function normalizeWord(word: string): string {
  return splitTokens(word).join('');
}
