import { selectCorrection } from '../../../src/domain/search/spelling';

function createCandidates(occurrenceCounts: Record<string, number>) {
  return Object.entries(occurrenceCounts).map(([form, occurrenceCount]) => ({ form, occurrenceCount }));
}

it.each([
  ['lvoe', 'love', 'aloe'],
  ['barrabas', 'barabbas', 'barnabas'],
  ['grase', 'grace', 'grape'],
])('reads %s as the common mistake for %s, not as %s', (typedForm, expectedForm, otherForm) => {
  expect(selectCorrection(typedForm, false, createCandidates({ [otherForm]: 10, [expectedForm]: 10 }))).toBe(
    expectedForm,
  );
});

it('prefers the more frequent of two equally close words', () => {
  expect(selectCorrection('xord', false, createCandidates({ cord: 10, lord: 900 }))).toBe('lord');
});

it('prefers an omitted letter to a replaced one', () => {
  expect(selectCorrection('lonliness', false, createCandidates({ lowliness: 10, loneliness: 0 }))).toBe('loneliness');
});

it('rejects a word that needs too many edits', () => {
  expect(selectCorrection('blorp', false, createCandidates({ blood: 900 }))).toBeNull();
});

it.each([
  [true, 'righteousness'],
  [false, null],
])('with isPrefix %s, completes a half-typed word to %s', (isPrefix, expectedForm) => {
  expect(selectCorrection('righte', isPrefix, createCandidates({ righteousness: 900 }))).toBe(expectedForm);
});
