import { applyLineCorrection } from '../../../scripts/database/text/line-corrections';

const TEXT = 'Who is the King of glory? Jehovah strong and mighty, Jehovah mighty in battle.';

it('adds the break of the excerpt and keeps the other breaks', () => {
  expect(applyLineCorrection(TEXT, [0, 26], 'mighty, / Jehovah')).toEqual([0, 26, 53]);
});

it('removes a break that the excerpt does not have', () => {
  expect(applyLineCorrection(TEXT, [0, 26, 53], 'glory? Jehovah')).toEqual([0, 53]);
});

it.each([
  ['does not occur', 'ye gates; / And'],
  ['occurs twice', 'Jehovah'],
])('rejects an excerpt that %s', (_description, excerpt) => {
  expect(() => applyLineCorrection(TEXT, [0], excerpt)).toThrow(`excerpt "${excerpt}" must occur once`);
});
