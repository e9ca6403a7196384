import { getLengthStatus } from '../../../src/domain/notes/length-limit';

it.each([
  [4_499, { isNearLimit: false, isOverLimit: false }],
  [4_500, { isNearLimit: true, isOverLimit: false }],
  [5_000, { isNearLimit: true, isOverLimit: false }],
  [5_001, { isNearLimit: true, isOverLimit: true }],
])('classifies %i characters', (characterCount, expectedStatus) => {
  expect(getLengthStatus('a'.repeat(characterCount), '', 5_000)).toMatchObject(expectedStatus);
});

it('counts a surrogate pair as one character', () => {
  expect(getLengthStatus('a🙏', '', 5_000).characterCount).toBe(2);
});

it.each([
  [5_000, 5_000],
  [5_001, 10_000],
  [10_002, 15_000],
])('gives a saved text of %i characters a limit of %i', (savedLength, expectedLimit) => {
  expect(getLengthStatus('', 'a'.repeat(savedLength), 5_000).limit).toBe(expectedLimit);
});
