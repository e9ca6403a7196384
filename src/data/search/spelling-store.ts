import { uniq } from 'es-toolkit/array/uniq';

import type { AnalyzedQuery } from '../../domain/search/analyzed-query';
import { isFunctionWord } from '../../domain/search/function-words';
import { findEntry } from '../../domain/search/lexicon';
import { listIncludedWords, listPrefixes } from '../../domain/search/query-parser';
import {
  MAX_LENGTH_DIFFERENCE,
  MIN_CORRECTED_WORD_LENGTH,
  selectCorrection,
  type SpellingCandidate,
} from '../../domain/search/spelling';
import type { SqlExecutor } from '../../services/database';

export interface SpellingResult {
  /** Maps each misspelled form to its correction. */
  corrections: Map<string, string>;
  /** True when the words that resemble no known word are at least as many as the correct ones. */
  isNonsense: boolean;
}

/** Each misspelled word costs a scan of the vocabulary. Any word past this count is left uncorrected. */
const MAX_CORRECTED_WORD_COUNT = 4;

/** Each half of a run-together word must occur this often, or rare names would explain almost any string. */
const MIN_SPLIT_WORD_OCCURRENCE_COUNT = 50;

/** Finds corrections for the words that are neither in an indexed translation nor in the English word list. */
export async function checkSpelling(executor: SqlExecutor, { terms, lexicon }: AnalyzedQuery): Promise<SpellingResult> {
  const forms = uniq(listIncludedWords(terms).map(({ form }) => form));
  const checkedForms = forms.filter((form) => form.length >= MIN_CORRECTED_WORD_LENGTH && !isFunctionWord(form));
  const unknownForms = checkedForms.filter((form) => !findEntry(lexicon, form));
  const misspelledForms = await listNonEnglishForms(executor, unknownForms);
  const candidatesByForm = await loadCandidates(executor, misspelledForms.slice(0, MAX_CORRECTED_WORD_COUNT));

  const prefixes = listPrefixes(terms);
  const corrections = new Map<string, string>();
  for (const [form, candidates] of candidatesByForm) {
    const correction = selectCorrection(form, prefixes.includes(form), candidates);
    if (correction) corrections.set(form, correction);
  }

  const uncorrectedCount = misspelledForms.length - corrections.size;
  const correctCount = checkedForms.length - misspelledForms.length;
  return { corrections, isNonsense: uncorrectedCount > 0 && uncorrectedCount >= correctCount };
}

async function listNonEnglishForms(executor: SqlExecutor, forms: readonly string[]): Promise<string[]> {
  if (forms.length === 0) return [];
  const rows = await executor.selectRows<{ form: string }>(
    'SELECT value AS form FROM json_each(?) WHERE value NOT IN english_words',
    [JSON.stringify(forms)],
  );
  return rows.map(({ form }) => form);
}

/**
 * Loads three kinds of candidate for each of `forms`: its completions, words of a similar length that share its start
 * or its end, and the two words that it could be with a space missing.
 */
async function loadCandidates(
  executor: SqlExecutor,
  forms: readonly string[],
): Promise<Map<string, SpellingCandidate[]>> {
  if (forms.length === 0) return new Map();
  const rows = await executor.selectRows<{ typedForm: string; candidates: string }>(
    `SELECT typed.value AS typedForm, (
       SELECT json_group_array(json_object('form', form, 'occurrenceCount', occurrence_count))
       FROM (
         SELECT form, occurrence_count FROM word_forms
         WHERE form BETWEEN substr(typed.value, 1, 1) AND substr(typed.value, 1, 1) || '~'
           AND (abs(length(form) - length(typed.value)) <= ? OR instr(form, typed.value) = 1)
         UNION ALL
         SELECT form, occurrence_count FROM word_forms
         WHERE substr(form, -2) = substr(typed.value, -2) AND abs(length(form) - length(typed.value)) <= ?
           AND unicode(form) != unicode(typed.value)
         UNION ALL
         SELECT head.form || ' ' || tail.form, min(head.occurrence_count, tail.occurrence_count)
         FROM word_forms AS head
         CROSS JOIN word_forms AS tail ON tail.form = substr(typed.value, length(head.form) + 1)
         WHERE head.form BETWEEN substr(typed.value, 1, 1) AND typed.value AND instr(typed.value, head.form) = 1
           AND min(head.occurrence_count, tail.occurrence_count) >= ?)
     ) AS candidates
     FROM json_each(?) AS typed`,
    [MAX_LENGTH_DIFFERENCE, MAX_LENGTH_DIFFERENCE, MIN_SPLIT_WORD_OCCURRENCE_COUNT, JSON.stringify(forms)],
  );
  return new Map(rows.map(({ typedForm, candidates }) => [typedForm, JSON.parse(candidates)]));
}
