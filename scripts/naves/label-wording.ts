/** Nave's recurring labels and abbreviations, each with the wording that the app shows. */
const LABEL_REPLACEMENTS: readonly [RegExp, string][] = [
  [/^(General scriptures concerning|Scriptures relating to)$/i, 'General passages'],
  [/^Unclassified scriptures (relating to|concerning)(,.*)?$/i, 'Other passages'],
  [/^Unclassified scriptures\b/i, 'Other passages'],
  [/^(Miscellany of minor sub-topics|Miscellaneous subjects|Miscellaneous facts concerning)$/i, 'Overview'],
  [/^(Instances of|Exemplified( by)?)$/, 'Examples'],
  [/^Instance of$/, 'Example'],
  [/[.:] instances of$/i, ': examples'],
  [/\bR\. ?V\b\.?/g, 'Revised Version'],
  [/\bA\. ?V\b\.?/g, 'King James Version'],
  [/(?<=\b[Ii]n )(?=(Revised|King James) Version)/g, 'the '],
];

export function replaceRecurringLabel(label: string): string {
  return LABEL_REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), label);
}
