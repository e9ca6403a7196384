import type { AnalyzedQuery } from './analyzed-query';
import { isFunctionWord } from './function-words';
import { createExactTerm, createLemmaTerm, createPrefixTerm, createWordingTerm, type IndexTerm } from './index-term';
import { findEntry, getEntry, isAsvForm, type Lexicon, type LexiconEntry } from './lexicon';
import { splitTokens, type Word } from './normalizer';
import { listIncludedWords, type WordTerm } from './query-parser';

/** A verse satisfies a clause when it has any of the clause's terms. */
export interface Clause {
  wholeWordTerms: IndexTerm[];
  /** The longer words that start with a typed prefix. */
  completionTerms: IndexTerm[];
  /** The text to highlight. A trailing `*` marks a prefix. */
  spellings: string[];
}

export interface MatchPlan {
  requiredClauses: Clause[];
  excludedClauses: Clause[];
  /** Affects ranking only: the words side by side, in the ASV and then in another translation. */
  typedOrderTerms: IndexTerm[];
  /** Affects ranking only: each inflected word, exactly as typed. */
  typedFormTerms: IndexTerm[];
}

const MAX_PHRASE_VARIANT_COUNT = 8;
const MAX_TYPED_ORDER_WORD_COUNT = 12;

/** A shorter query is unlikely to quote another translation. */
const MIN_QUOTATION_WORD_COUNT = 5;

/** FTS5 merges the postings of every completion of a prefix in a phrase, which is slow for a shorter prefix. */
const MIN_TYPED_ORDER_PREFIX_LENGTH = 4;

/** Compiles a query into index lookups. */
export function buildMatchPlan({ terms, lexicon }: AnalyzedQuery): MatchPlan {
  const words = listIncludedWords(terms);

  const requiredClauses: Clause[] = [];
  const excludedClauses: Clause[] = [];
  for (const term of terms) {
    const clause =
      term.kind === 'word' ? buildWordClause(term, words, lexicon) : buildPhraseClause(term.words, lexicon);
    if (term.operator === 'not') {
      excludedClauses.push(clause);
      continue;
    }
    const alternativeClause = term.operator === 'or' ? requiredClauses.pop() : undefined;
    requiredClauses.push(alternativeClause ? mergeClauses(alternativeClause, clause) : clause);
  }

  const isWordSequence = terms.every(
    ({ kind, operator }) => operator === 'not' || (kind === 'word' && operator === 'and'),
  );
  return {
    requiredClauses,
    excludedClauses,
    typedOrderTerms: isWordSequence ? listTypedOrderTerms(words.slice(0, MAX_TYPED_ORDER_WORD_COUNT), lexicon) : [],
    typedFormTerms: isWordSequence ? listTypedFormTerms(words, lexicon) : [],
  };
}

export function listPlanTerms(plan: MatchPlan): IndexTerm[] {
  const clauses = [...plan.requiredClauses, ...plan.excludedClauses];
  return [...clauses.flatMap(listClauseTerms), ...plan.typedOrderTerms, ...plan.typedFormTerms];
}

export function listClauseTerms(clause: Clause): IndexTerm[] {
  return [...clause.wholeWordTerms, ...clause.completionTerms];
}

function buildWordClause({ word, isPrefix }: WordTerm, queryWords: readonly Word[], lexicon: Lexicon): Clause {
  const entry = findEntry(lexicon, word.form);
  const entries = [...(entry ? [entry] : []), ...listCompoundsWithNeighbors(word, queryWords, lexicon)];
  const clause: Clause = {
    wholeWordTerms: entries.map(({ lemma }) => createLemmaTerm([lemma])),
    completionTerms: [],
    spellings: entries.flatMap(({ spellings }) => spellings),
  };
  return isPrefix ? mergeClauses(clause, buildPrefixClause(word.form, lexicon)) : clause;
}

/** Returns the compounds that `word` forms with the word before or after it, so "for ever" also finds "forever". */
function listCompoundsWithNeighbors(word: Word, queryWords: readonly Word[], lexicon: Lexicon): LexiconEntry[] {
  return queryWords.flatMap((first, index) => {
    const second = queryWords[index + 1];
    if (!second || (first !== word && second !== word)) return [];
    const entry = lexicon.get(first.form + second.form);
    const pair = `${first.form} ${second.form}`;
    // The ASV must write the compound in two parts somewhere: "he art" is not "heart".
    return entry?.spellings.some((spelling) => spelling.replace('-', ' ') === pair) ? [entry] : [];
  });
}

function buildPrefixClause(prefix: string, lexicon: Lexicon): Clause {
  // `verses_fts` splits "Beth-lehem" in two, so the prefix "bethl" reaches it only through the lexicon.
  const compounds = [...lexicon.values()].filter(({ spellings }) =>
    spellings.some((spelling) => !spelling.startsWith(prefix) && spelling.replace(/[ -]/g, '').startsWith(prefix)),
  );
  return {
    wholeWordTerms: [],
    completionTerms: [createPrefixTerm([prefix]), ...compounds.map(({ lemma }) => createLemmaTerm([lemma]))],
    spellings: [`${prefix}*`, ...compounds.flatMap(({ spellings }) => spellings)],
  };
}

function buildPhraseClause(words: readonly Word[], lexicon: Lexicon): Clause {
  let variants: string[][] = [[]];
  for (const word of words) {
    const wordVariants = listHyphenationVariants(word, lexicon);
    variants = variants
      .flatMap((tokens) => wordVariants.map((wordTokens) => [...tokens, ...wordTokens]))
      .slice(0, MAX_PHRASE_VARIANT_COUNT);
  }
  return {
    wholeWordTerms: variants.map(createExactTerm),
    completionTerms: [],
    spellings: variants.map((tokens) => tokens.join(' ')),
  };
}

/** Returns the `verses_fts` tokens of each way that the ASV divides `word`: "bethlehem" and "beth", "lehem". */
function listHyphenationVariants({ form, parts, isPossessive }: Word, lexicon: Lexicon): string[][] {
  const spellings = lexicon.get(form)?.spellings ?? [];
  const asvVariants = spellings.map(splitTokens).filter((tokens) => tokens.join('') === form);
  const variants = asvVariants.length > 0 ? asvVariants : [parts];
  return isPossessive ? variants.map((tokens) => [...tokens, 's']) : variants;
}

function mergeClauses(left: Clause, right: Clause): Clause {
  return {
    wholeWordTerms: [...left.wholeWordTerms, ...right.wholeWordTerms],
    completionTerms: [...left.completionTerms, ...right.completionTerms],
    spellings: [...left.spellings, ...right.spellings],
  };
}

function listTypedOrderTerms(words: readonly Word[], lexicon: Lexicon): IndexTerm[] {
  const lastWord = words.at(-1);
  if (!lastWord || words.length < 2) return [];
  if (isAsvForm(lexicon, lastWord.form)) {
    // `lemmas_fts` holds the parts of a compound at their positions.
    const tokens = words.flatMap((word) => listHyphenationVariants({ ...word, isPossessive: false }, lexicon)[0] ?? []);
    const lemmas = tokens.map((token) => getEntry(lexicon, token).lemma);
    const mayBeQuotation = lemmas.length >= MIN_QUOTATION_WORD_COUNT && !lemmas.every(isFunctionWord);
    return mayBeQuotation ? [createLemmaTerm(lemmas), createWordingTerm(lemmas)] : [createLemmaTerm(lemmas)];
  }
  if (lastWord.form.length >= MIN_TYPED_ORDER_PREFIX_LENGTH)
    return [createPrefixTerm(words.flatMap(({ parts }) => parts))];
  return listTypedOrderTerms(words.slice(0, -1), lexicon);
}

/** A word typed in its base form asks for all of its forms equally, so it gets no term. */
function listTypedFormTerms(words: readonly Word[], lexicon: Lexicon): IndexTerm[] {
  return words.flatMap(({ form }) => {
    const entry = lexicon.get(form);
    return entry && entry.lemma !== form && entry.spellings.includes(form) ? [createExactTerm([form])] : [];
  });
}
