import { listWordings, type ParallelVerse, type Wording } from './corpus';
import { readWordGroups, readWordMappings } from './list-files';
import { isFunctionWord } from '../../../src/domain/search/function-words';
import {
  listSingularCandidates,
  listSpellingCandidates,
  listVerbCandidates,
} from '../../../src/domain/search/inflections';
import { listLookupForms } from '../../../src/domain/search/lexicon';

export interface Vocabulary {
  /** Every known word form. */
  lemmasByForm: Map<string, string>;
  /** The second lemma of each ambiguous form ("leaves"), and the lemma of each open compound ("for ever"). */
  extraLemmasBySpelling: Map<string, string>;
}

export interface Spelling {
  spelling: string;
  lemma: string;
}

interface KnownWords {
  forms: ReadonlySet<string>;
  /** The forms that are not proper names. */
  commonForms: ReadonlySet<string>;
}

/** Matches the plural name of a people or a party, such as "Levites" and "Pharisees". */
const GROUP_NAME_PATTERN = /(ite|an|ee|ine|ene|ile|ew|eek)s$/;

/**
 * Assigns a lemma to each word of `corpus`, and to `extraForms`, which no translation needs to use. Each other form in
 * `lookupForms` takes the lemma that a query would find for it, so adding one changes no match.
 */
export function buildVocabulary(
  corpus: readonly ParallelVerse[],
  extraForms: readonly string[],
  lookupForms: readonly string[],
): Vocabulary {
  const { lemmasByForm: listedLemmas, extraLemmasBySpelling } = readListedVocabulary();
  const knownWords = collectKnownWords(corpus.flatMap(listWordings), [...listedLemmas.keys(), ...extraForms]);

  function resolveLemma(form: string): string {
    const listedLemma = listedLemmas.get(form);
    if (listedLemma) return listedLemma;
    // An irregular form takes no further suffix: "founded" is not a form of "found".
    const baseForm = listBaseForms(form, knownWords).find((base) => (listedLemmas.get(base) ?? base) === base);
    return baseForm ? resolveLemma(baseForm) : form;
  }

  const lemmasByForm = new Map([...knownWords.forms].map((form) => [form, resolveLemma(form)]));
  for (const form of lookupForms) {
    const knownForm = listLookupForms(form).find((lookupForm) => knownWords.forms.has(lookupForm));
    lemmasByForm.set(form, knownForm ? resolveLemma(knownForm) : form);
  }
  return { lemmasByForm, extraLemmasBySpelling };
}

export function getFormLemma({ lemmasByForm }: Vocabulary, form: string): string {
  const lemma = lemmasByForm.get(form);
  if (lemma === undefined) throw new Error(`form must be in the vocabulary, received "${form}"`);
  return lemma;
}

/** Returns the lemma of each word of `wording`, in order. Each part of a hyphenated word has its own. */
export function listLemmas(vocabulary: Vocabulary, wording: Wording): string[] {
  const lemmas: string[] = [];
  for (const { parts } of wording.words) {
    for (const part of parts) lemmas.push(getFormLemma(vocabulary, part));
  }
  return lemmas;
}

/** Returns what `listLemmas` leaves out: whole compounds, and the second lemma of each ambiguous form. */
export function listSecondarySpellings(vocabulary: Vocabulary, { text, words }: Wording): Spelling[] {
  const spellings = words
    .filter(({ parts }) => parts.length > 1)
    .map(({ form, parts }) => ({ spelling: parts.join('-'), lemma: getFormLemma(vocabulary, form) }));
  const lowercaseText = text.toLowerCase();
  for (const [spelling, lemma] of vocabulary.extraLemmasBySpelling) {
    const hasSpelling = lowercaseText.includes(spelling) && new RegExp(`\\b${spelling}\\b`).test(lowercaseText);
    if (hasSpelling) spellings.push({ spelling, lemma });
  }
  return spellings;
}

function readListedVocabulary(): Vocabulary {
  const baseWords = readWordGroups('base-words.txt').flat();
  const lemmasByForm = new Map(baseWords.map((baseWord) => [baseWord, baseWord]));
  const extraLemmasBySpelling = new Map<string, string>();
  for (const [lemma, spellings] of readWordMappings('word-forms.txt')) {
    lemmasByForm.set(lemma, lemma);
    for (const spelling of spellings) {
      if (spelling.includes(' ') || lemmasByForm.has(spelling)) extraLemmasBySpelling.set(spelling, lemma);
      else lemmasByForm.set(spelling, lemma);
    }
  }
  return { lemmasByForm, extraLemmasBySpelling };
}

function collectKnownWords(wordings: readonly Wording[], extraForms: readonly string[]): KnownWords {
  const forms = new Set(extraForms);
  const commonForms = new Set(extraForms);
  for (const { text, words } of wordings) {
    for (const { form, parts } of words) {
      forms.add(form);
      for (const part of parts) forms.add(part);
    }
    for (const lowercaseWord of text.match(/(?<![\w-])[a-z][a-z-]*/g) ?? []) {
      commonForms.add(lowercaseWord.replaceAll('-', ''));
    }
  }
  return { forms, commonForms };
}

/** Returns the known words from which one suffix or spelling rule derives `form`, most likely first. */
function listBaseForms(form: string, { forms, commonForms }: KnownWords): string[] {
  if (isFunctionWord(form)) return [];
  const spellings = listSpellingCandidates(form).filter((base) => forms.has(base));
  if (!commonForms.has(form)) {
    const singulars = GROUP_NAME_PATTERN.test(form) ? listSingularCandidates(form) : [];
    return [...spellings, ...singulars.filter((base) => forms.has(base))];
  }
  const verbs = listVerbCandidates(form).filter((base) => !form.endsWith('est') || isVerb(base, forms));
  const bases = [...listSingularCandidates(form), ...verbs];
  return [...spellings, ...bases.filter((base) => base.length > 2 && commonForms.has(base) && !isFunctionWord(base))];
}

/** Separates the -est of "lovest" from that of "greatest". */
function isVerb(base: string, forms: ReadonlySet<string>): boolean {
  const stems = [base, base.replace(/e$/, ''), base.replace(/y$/, 'i'), base + base.slice(-1)];
  return stems.some((stem) => ['eth', 'ed', 'ing'].some((suffix) => forms.has(stem + suffix)));
}
