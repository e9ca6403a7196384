import { listDraftKeys, mergeDraft, readDraft, writeDraft } from '../../../src/data/drafts/draft-store';
import { FakeKeyValueStore } from '../../fakes/fake-key-value-store';

const DRAFT_KEY = 'note.43003016';

it.each([
  ['blank', ' '],
  ['unedited', 'Saved'],
])('deletes the stored draft when the new one is %s', (_description, text) => {
  const store = new FakeKeyValueStore();
  writeDraft(store, DRAFT_KEY, { text: 'Edit', baseText: 'Saved' });

  writeDraft(store, DRAFT_KEY, { text, baseText: 'Saved' });

  expect(store.listKeys()).toEqual([]);
});

it('keeps both texts when drafts are merged', () => {
  const store = new FakeKeyValueStore();
  writeDraft(store, DRAFT_KEY, { text: 'First', baseText: '' });

  mergeDraft(store, DRAFT_KEY, { text: 'Second', baseText: '' });

  expect(readDraft(store, DRAFT_KEY)).toEqual({ text: 'First\n\nSecond', baseText: '' });
});

it('reads a malformed value as no draft', () => {
  const store = new FakeKeyValueStore();
  store.setString(`draft.${DRAFT_KEY}`, '{"text":');

  expect(readDraft(store, DRAFT_KEY)).toBeNull();
});

it('lists only the keys of drafts', () => {
  const store = new FakeKeyValueStore();
  store.setString('settings.fontSize', '19');
  writeDraft(store, DRAFT_KEY, { text: 'Edit', baseText: '' });

  expect(listDraftKeys(store)).toEqual([DRAFT_KEY]);
});
