import { isFunctionWord } from './function-words';
import { listSingularCandidates, listSpellingCandidates, listVerbCandidates } from './inflections';

export interface LexiconEntry {
  lemma: string;
  /** Every way that the ASV writes the lemma: "forgave", "beth-el", "for ever". Empty for a word that it never uses. */
  spellings: readonly string[];
  /** The similarity of each lemma that a translation may use instead, between 0 and 1. */
  relatedLemmas: Readonly<Record<string, number>>;
  /** The ASV's words for a modern word, as they are displayed. */
  asvWords: readonly string[];
}

/** The entries that one query needs, by word form. */
export type Lexicon = ReadonlyMap<string, LexiconEntry>;

/** A shorter base is usually a coincidence: the half-typed "hors" is not the plural of Mount Hor. */
const MIN_BASE_FORM_LENGTH = 4;

/** Returns `form`, then the base forms to try when no indexed translation has `form` itself. */
export function listLookupForms(form: string): string[] {
  const baseForms = [form, ...listSpellingCandidates(form)]
    .flatMap((spelling) => [spelling, ...listSingularCandidates(spelling), ...listVerbCandidates(spelling)])
    .filter((baseForm) => baseForm.length >= MIN_BASE_FORM_LENGTH && !isFunctionWord(baseForm));
  return [...new Set([form, ...baseForms])];
}

export function findEntry(lexicon: Lexicon, form: string): LexiconEntry | undefined {
  return (
    lexicon.get(form) ??
    listLookupForms(form)
      .map((lookupForm) => lexicon.get(lookupForm))
      .find(Boolean)
  );
}

/** An unknown `form` is its own lemma, with no spellings. */
export function getEntry(lexicon: Lexicon, form: string): LexiconEntry {
  return findEntry(lexicon, form) ?? { lemma: form, spellings: [], relatedLemmas: {}, asvWords: [] };
}

export function isAsvForm(lexicon: Lexicon, form: string): boolean {
  return getEntry(lexicon, form).spellings.length > 0;
}
