import { z } from 'zod';

import type { Draft } from '../../domain/notes/draft';
import { mergeTexts } from '../../domain/notes/merge-texts';
import { isBlank } from '../../domain/notes/note';
import { verseIdParameterSchema } from '../../domain/verse-id-schema';
import type { KeyValueStore } from '../../services/key-value-store';
import { readStoredValue, writeStoredValue, type StoredValue } from '../stored-value';

// Drafts use the key-value store because its writes are synchronous: a keystroke is stored before its handler returns.

/** What a draft of the Notes list belongs to. */
export type DraftTarget = { kind: 'note'; verseId: number } | { kind: 'journalEntry'; date: string };

const STORAGE_KEY_PREFIX = 'draft.';

const draftSchema = z.object({ text: z.string(), baseText: z.string() }).nullable().catch(null);

export function buildNoteDraftKey(verseId: number): string {
  return `note.${verseId}`;
}

export function buildJournalEntryDraftKey(date: string): string {
  return `journal-entry.${date}`;
}

/** Returns null for the key of any other draft, such as a lesson comment. */
export function parseDraftKey(draftKey: string): DraftTarget | null {
  const [namespace, id] = draftKey.split('.');
  const { data: verseId } = verseIdParameterSchema.safeParse(id);
  if (namespace === 'note' && verseId !== undefined) return { kind: 'note', verseId };
  const { data: date } = z.iso.date().safeParse(id);
  if (namespace === 'journal-entry' && date !== undefined) return { kind: 'journalEntry', date };
  return null;
}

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
