/** Nave's recurring labels and abbreviations, each with the wording that the app shows. */
const LABEL_REPLACEMENTS: readonly [RegExp, string][] = [
  [/^(General scriptures concerning|Scriptures relating to)$/i, 'General passages'],
  [/^Unclassified scriptures (relating to|concerning)(,.*)?$/i, 'Other passages'],
  [/^Unclassified scriptures\b/i, 'Other passages'],
  [/^(Miscellany of minor sub-topics|Miscellaneous subjects|Miscellaneous facts concerning)$/i, 'Overview'],
  [/^(Instances of|Exemplified( by)?)$/, 'Examples'],
  [/^Instances of /, 'Examples of '],
  [/^Instance of$/, 'Example'],
  [/[.:] instances of$/i, ': examples'],
  [/^Figurative$/, 'Figurative uses'],
  [/^Symbolical$/, 'Symbolic uses'],
  [/^Symbolical /, 'Symbolic '],
  [/\bR\. ?V\b\.?/g, 'Revised Version'],
  [/\bA\. ?V\b\.?/g, 'King James Version'],
  [/(?<=\b[Ii]n )(?=(Revised|King James) Version)/g, 'the '],
  // These endings lead into a printed list of references, which the app shows as passages under the label.
  [/(\b[Cc]alled [A-Z][\w-]+(?: \(King James Version\))?),? in$/, '$1'],
  [/^(An? .+?),? mentioned (?:only )?in$/, '$1'],
];

export function replaceRecurringLabel(label: string): string {
  return LABEL_REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), label);
}
