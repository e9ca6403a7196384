import { z } from 'zod';

import type { Draft, DraftRecord } from '../../domain/notes/draft';
import { mergeTexts } from '../../domain/notes/merge-texts';
import { isBlank } from '../../domain/notes/note';
import type { KeyValueStore } from '../../services/key-value-store';
import { readStoredValue, writeStoredValue, type StoredValue } from '../stored-value';

// Drafts use the key-value store because its writes are synchronous: a keystroke is stored before its handler returns.

const STORAGE_KEY_PREFIX = 'draft.';

const draftSchema = z.object({ text: z.string(), baseText: z.string() }).nullable().catch(null);

export function getStoredDraft(draftKey: string): StoredValue<Draft | null> {
  return { key: STORAGE_KEY_PREFIX + draftKey, schema: draftSchema };
}

export function readDraft(store: KeyValueStore, draftKey: string): Draft | null {
  return readStoredValue(store, getStoredDraft(draftKey));
}

/** A blank or unedited `draft` has nothing to recover, so it deletes the stored draft. */
export function writeDraft(store: KeyValueStore, draftKey: string, draft: Draft): void {
  if (isBlank(draft.text) || draft.text === draft.baseText) deleteDraft(store, draftKey);
  else writeStoredValue(store, getStoredDraft(draftKey), draft);
}

/** Writes `draft`, and keeps the text of any draft that `draftKey` already has. */
export function mergeDraft(store: KeyValueStore, draftKey: string, draft: Draft): void {
  const currentText = readDraft(store, draftKey)?.text ?? '';
  writeDraft(store, draftKey, { ...draft, text: mergeTexts(currentText, draft.text) });
}

export function deleteDraft(store: KeyValueStore, draftKey: string): void {
  store.deleteKey(getStoredDraft(draftKey).key);
}

export function listDraftKeys(store: KeyValueStore): string[] {
  return store
    .listKeys()
    .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
    .map((key) => key.slice(STORAGE_KEY_PREFIX.length))
    .sort();
}

/** Returns the drafts that exist under `draftKeys`. */
export function listDraftRecords(
  store: KeyValueStore,
  draftKeys: readonly string[] = listDraftKeys(store),
): DraftRecord[] {
  return draftKeys.flatMap((key) => {
    const draft = readDraft(store, key);
    return draft ? [{ key, ...draft }] : [];
  });
}

/** Returns the deleted drafts, for `restoreDrafts`. */
export function deleteDrafts(store: KeyValueStore, draftKeys: readonly string[]): DraftRecord[] {
  const drafts = listDraftRecords(store, draftKeys);
  for (const { key } of drafts) deleteDraft(store, key);
  return drafts;
}

/** Writes `drafts` from an earlier time. Each one is merged with any draft that its key has now. */
export function restoreDrafts(store: KeyValueStore, drafts: readonly DraftRecord[]): void {
  for (const { key, ...olderDraft } of drafts) {
    const newerDraft = readDraft(store, key) ?? olderDraft;
    writeDraft(store, key, { ...newerDraft, text: mergeTexts(olderDraft.text, newerDraft.text) });
  }
}
