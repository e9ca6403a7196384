import { analyzeQuery } from './lexicon-store';
import { findEntry } from '../../domain/search/lexicon';
import { listIncludedWords, listPrefixes } from '../../domain/search/query-parser';
import { replaceWords } from '../../domain/search/query-rewriting';
import {
  MAX_LENGTH_DIFFERENCE,
  MIN_CORRECTED_WORD_LENGTH,
  selectCorrection,
  type SpellingCandidate,
} from '../../domain/search/spelling';
import type { SqlExecutor } from '../../services/database';

/** A query with more unknown words is not a misspelled verse. */
const MAX_UNKNOWN_WORD_COUNT = 4;

/** Corrects the words of `query` that no indexed translation or word list has. Resolves to null when none changes. */
export async function correctQuery(executor: SqlExecutor, query: string): Promise<string | null> {
  const { terms, lexicon } = await analyzeQuery(executor, query);
  const forms = new Set(listIncludedWords(terms).map((word) => word.form));
  const unknownForms = [...forms].filter(
    (form) => form.length >= MIN_CORRECTED_WORD_LENGTH && !findEntry(lexicon, form),
  );
  if (unknownForms.length === 0 || unknownForms.length > MAX_UNKNOWN_WORD_COUNT) return null;

  // A misspelling rarely changes both ends of a word, so a candidate must share one of them.
  const rows = await executor.selectRows<{ typedForm: string; candidates: string }>(
    `SELECT typed.value AS typedForm, (
       SELECT json_group_array(json_object('form', form, 'occurrenceCount', occurrence_count))
       FROM word_forms
       WHERE form BETWEEN typed.value AND typed.value || '~'
         OR abs(length(form) - length(typed.value)) <= ?
           AND (unicode(form) = unicode(typed.value) OR substr(form, -2) = substr(typed.value, -2))
     ) AS candidates
     FROM json_each(?) AS typed
     WHERE typed.value NOT IN english_words`,
    [MAX_LENGTH_DIFFERENCE, JSON.stringify(unknownForms)],
  );
  const prefixes = listPrefixes(terms);
  const corrections = new Map<string, string>();
  for (const row of rows) {
    const candidates: SpellingCandidate[] = JSON.parse(row.candidates);
    const correction = selectCorrection(row.typedForm, prefixes.includes(row.typedForm), candidates);
    if (correction) corrections.set(row.typedForm, correction);
  }
  const correctedQuery = replaceWords(query, corrections);
  return correctedQuery === query.trim() ? null : correctedQuery;
}
