import { parsePassageList } from '../../../scripts/database/topics/passage-notation';
import { completeLabel, findDefiniteNouns } from '../../../scripts/naves/label-completion';
import { correctPunctuation } from '../../../scripts/naves/label-punctuation';
import { correctSpelling } from '../../../scripts/naves/label-spelling';
import { replaceRecurringLabel } from '../../../scripts/naves/label-wording';

describe('completeLabel', () => {
  const definiteNouns = findDefiniteNouns(['Aaron saw the moon']);
  const ranges = parsePassageList('Gen 1:1');

  it.each([
    ['Lineage of', 'Aaron', 'Lineage of Aaron'],
    ['Darkening of', 'moon', 'Darkening of the moon'],
    ['Love of, the root of evil', 'money', 'Love of money, the root of evil'],
    ['Lot lived in', 'Sodom', 'Lot lived in Sodom'],
  ])('completes "%s" under %s', (label, subject, expectedLabel) => {
    expect(completeLabel({ label, isNested: false, ranges }, subject, definiteNouns)).toBe(expectedLabel);
  });

  it.each(['Mentioned in', 'Named in the titles of', 'Called Zina in'])(
    'keeps "%s", which points to its references',
    (label) => {
      expect(completeLabel({ label, isNested: false, ranges }, 'Zizah', definiteNouns)).toBe(label);
    },
  );

  it('keeps a clause that continues in its nested labels', () => {
    const entry = { label: 'Appeared to', isNested: false, ranges: [] };

    expect(completeLabel(entry, 'Gabriel', definiteNouns)).toBe('Appeared to');
  });

  it('completes a short nested phrase under a name', () => {
    const entry = { label: 'Genealogy of', isNested: true, ranges };

    expect(completeLabel(entry, 'Jesus', definiteNouns)).toBe('Genealogy of Jesus');
  });

  it('keeps a nested clause, which can imply its parent label', () => {
    const entry = { label: 'He laid down his life for', isNested: true, ranges };

    expect(completeLabel(entry, 'Jesus', definiteNouns)).toBe('He laid down his life for');
  });
});

it.each([
  ['(Or, peg))', 'Or, peg'],
  ['Of Christ (his body', 'Of Christ (his body)'],
  ['(The seventh month (October))', 'The seventh month (October)'],
  ['Called “Zelotes,”', 'Called “Zelotes”'],
  ['(Brother of Goliath) -Killed by Elhanan', 'Brother of Goliath. Killed by Elhanan'],
])('corrects the punctuation of "%s"', (label, expectedLabel) => {
  expect(correctPunctuation(label)).toBe(expectedLabel);
});

it('corrects a misspelled word', () => {
  expect(correctSpelling('Sent to Pharoah')).toBe('Sent to Pharaoh');
});

it.each([
  ['Unclassified scriptures relating to', 'Other passages'],
  ['Figurative', 'Figurative uses'],
  ['Symbolical of righteousness', 'Symbolic of righteousness'],
  ['Instances of stoning', 'Examples of stoning'],
  ['Called Tolad in', 'Called Tolad'],
  ['A mountain mentioned in', 'A mountain'],
  ['Sashes (R. V.)', 'Sashes (Revised Version)'],
  ['Translated “tablets” in A. V', 'Translated “tablets” in the King James Version'],
  ['Margin R. V.', 'Margin Revised Version'],
])('rewords "%s"', (label, expectedLabel) => {
  expect(replaceRecurringLabel(label)).toBe(expectedLabel);
});
