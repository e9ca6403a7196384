type RewriteRule = readonly [pattern: RegExp, replacement: string];

const PLURAL_RULES: readonly RewriteRule[] = [
  [/([^s])s$/, '$1'],
  [/ies$/, 'y'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
];

/** Rewrites British and older spellings as American ones. */
const SPELLING_RULES: readonly RewriteRule[] = [
  [/(.{2,}[^aeouhfpsty])our/, '$1or'],
  [/([bcgth])re(s?)$/, '$1er$2'],
  [/(.{3,})is(e|es|ed|ing)$/, '$1iz$2'],
  [/(.{2,})ence(s?)$/, '$1ense$2'],
  [/(.{2,}[elv]e)ll(ed|ing|er|ers|or|ors|ous|ously)$/, '$1l$2'],
  [/(.{3,})ae(a|an|ans|us)$/, '$1e$2'],
];

const VERB_SUFFIX_PATTERN = /^(.*[aeiouy].*?)(?:edst|eth|est|ed|ing)$/;

/** Matches a one-syllable stem whose last consonant doubles before a suffix. "hoped" thus cannot come from "hop". */
const SHORT_STEM_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** Returns the words that would give `form` by taking -s or -es, most likely first. They need not exist. */
export function listSingularCandidates(form: string): string[] {
  return applyRules(form, PLURAL_RULES);
}

/** Returns the verbs that would give `form` by taking -ed, -ing, -eth, -est or -edst, most likely first. */
export function listVerbCandidates(form: string): string[] {
  const stem = VERB_SUFFIX_PATTERN.exec(form)?.[1];
  if (stem === undefined) return [];
  if (stem.endsWith('i')) return [`${stem.slice(0, -1)}y`, `${stem}e`];
  if (/([^aeiou])\1$/.test(stem)) return [stem, stem.slice(0, -1)];
  if (SHORT_STEM_PATTERN.test(stem)) return [`${stem}e`];
  return [`${stem}e`, stem];
}

/** Returns the American spellings that `form` could have. */
export function listSpellingCandidates(form: string): string[] {
  return applyRules(form, SPELLING_RULES);
}

function applyRules(form: string, rules: readonly RewriteRule[]): string[] {
  return rules
    .filter(([pattern]) => pattern.test(form))
    .map(([pattern, replacement]) => form.replace(pattern, replacement));
}
