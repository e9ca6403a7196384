import { distance as getEditDistance } from 'fastest-levenshtein';

export interface SpellingCandidate {
  form: string;
  occurrenceCount: number;
}

/** Almost any shorter string is one edit from some word. */
export const MIN_CORRECTED_WORD_LENGTH = 3;

/** The largest difference in length between a misspelling and its correction. */
export const MAX_LENGTH_DIFFERENCE = 2;

/** Swapped, doubled and similar-sounding letters are the most common mistakes, so they cost less than one edit. */
const COMMON_MISTAKE_COST = 0.6;

/** A given letter is more often left out than replaced by another given letter. */
const OMISSION_COST = 0.8;

const COMPLETION_COST = 0.9;

/** A word tolerates one edit for this many letters. */
const LETTERS_PER_EDIT = 4;
const MAX_EDIT_COST = 3;

/** The cost that a tenfold number of occurrences offsets. */
const FREQUENCY_WEIGHT = 0.15;

/** Returns the candidate that `form` most likely misspells, or null. With `isPrefix`, a completion also qualifies. */
export function selectCorrection(
  form: string,
  isPrefix: boolean,
  candidates: readonly SpellingCandidate[],
): string | null {
  const maxCost = Math.min(form.length / LETTERS_PER_EDIT, MAX_EDIT_COST);
  let bestForm: string | null = null;
  let bestScore = Infinity;
  for (const candidate of candidates) {
    const isCompletion = isPrefix && candidate.form.startsWith(form);
    const cost = Math.min(getMistakeCost(form, candidate.form, maxCost), isCompletion ? COMPLETION_COST : Infinity);
    const score = cost - FREQUENCY_WEIGHT * Math.log10(1 + candidate.occurrenceCount);
    if (cost > maxCost || score >= bestScore) continue;
    bestForm = candidate.form;
    bestScore = score;
  }
  return bestForm;
}

function getMistakeCost(typedForm: string, correctForm: string, maxCost: number): number {
  const editDistance = getEditDistance(typedForm, correctForm);
  if (editDistance === 2 && isTransposition(typedForm, correctForm)) return COMMON_MISTAKE_COST;
  // Most candidates end here, before the slower comparisons.
  if (editDistance * COMMON_MISTAKE_COST > maxCost) return editDistance;
  if (removeDoubledLetters(typedForm) === removeDoubledLetters(correctForm)) return COMMON_MISTAKE_COST;
  const soundsAlike = buildSoundKey(typedForm) === buildSoundKey(correctForm);
  if (soundsAlike) return editDistance * COMMON_MISTAKE_COST;
  return editDistance === 1 && typedForm.length < correctForm.length ? OMISSION_COST : editDistance;
}

function isTransposition(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  return left.slice(0, index) + left.charAt(index + 1) + left.charAt(index) + left.slice(index + 2) === right;
}

/** Gives "Pharoah" and "Pharaoh" one key: it drops "h", and merges vowels, doubled letters and similar consonants. */
function buildSoundKey(form: string): string {
  const sounds = form
    .replaceAll('f', 'p')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ch|[cq]/g, 'k')
    .replace(/\Bh/g, '')
    .replace(/[aeiouy]+/g, 'a');
  return removeDoubledLetters(sounds);
}

function removeDoubledLetters(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}
