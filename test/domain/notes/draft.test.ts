import { resolveDraftText } from '../../../src/domain/notes/draft';

it.each([
  ['there is no draft', null, 'Saved', 'Saved'],
  ['the draft edits the saved text', { text: 'Edit', baseText: 'Saved' }, 'Saved', 'Edit'],
  ['the draft was saved', { text: 'Edit', baseText: 'Old' }, 'Edit', 'Edit'],
  ['a stale draft has no edits', { text: 'Old', baseText: 'Old' }, 'Newer', 'Newer'],
  ['a stale draft has edits', { text: 'Edit', baseText: 'Old' }, 'Newer', 'Newer\n\nEdit'],
  ['a stale draft is blank', { text: '', baseText: 'Old' }, 'Newer', 'Newer'],
  ['the saved text was deleted', { text: 'Edit', baseText: 'Old' }, '', 'Edit'],
])('resolves the text when %s', (_description, draft, savedText, expectedText) => {
  expect(resolveDraftText(draft, savedText)).toBe(expectedText);
});
