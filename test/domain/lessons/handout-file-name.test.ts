import { buildHandoutFileName } from '../../../src/domain/lessons/handout-file-name';

it.each([
  ['Seventy times seven', 'Seventy-times-seven.pdf'],
  ['Peter’s café: 1/2?', 'Peters-cafe-1-2.pdf'],
  ['../..', 'Handout.pdf'],
  ['🙏', 'Handout.pdf'],
])('names the handout for %j as %s', (title, expected) => {
  expect(buildHandoutFileName(title)).toBe(expected);
});
