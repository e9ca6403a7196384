import { router } from 'expo-router';

import { getJournalEntry, saveJournalEntry } from '../../../../src/data/journal-entries/journal-entry-store';
import { getNote, saveNote } from '../../../../src/data/notes/note-store';
import { runAction } from '../../../support/interactions';
import { renderApp, restartApp } from '../../../support/render-app';
import { createUserDatabasePath } from '../../../support/test-database';
import { createTestServices, type TestServices } from '../../../support/test-services';

export const JOHN_3_16 = 43_003_016;
export const NOTE_PATH = '/note/43003016';
const ENTRY_DATE = '2027-01-09';
export const ENTRY_PATH = '/reflection/2027-01-09';

export async function renderNoteEditor(savedText = '') {
  const services = await createTestServices(createUserDatabasePath());
  await saveNote(services.database, { verseId: JOHN_3_16, text: savedText, savedAt: 1 });
  return renderApp({ initialUrl: NOTE_PATH, services });
}

export async function renderEntryEditor(savedText = '') {
  const services = await createTestServices(createUserDatabasePath());
  await saveJournalEntry(services.database, { date: ENTRY_DATE, verseId: 23_026_003, text: savedText, savedAt: 1 });
  return renderApp({ initialUrl: ENTRY_PATH, services });
}

export async function getNoteText({ database }: TestServices) {
  return (await getNote(database, JOHN_3_16))?.text ?? null;
}

export async function getEntryText({ database }: TestServices, date = ENTRY_DATE) {
  return (await getJournalEntry(database, date))?.text ?? null;
}

export function openPath(path: string) {
  return runAction(() => router.push(path));
}

export function failDatabaseWrites({ driver }: TestServices) {
  driver.shouldFail = (sql) => /^(INSERT|DELETE)/.test(sql);
}

export function failDraftWrites({ keyValueStore }: TestServices) {
  keyValueStore.writeError = new Error('Failed to set value');
}

export function allowWrites({ driver, keyValueStore }: TestServices) {
  driver.shouldFail = () => false;
  keyValueStore.writeError = null;
}

/** Blocks the statement queue, and returns the function that releases it. */
export function blockDatabase({ database }: TestServices) {
  let releaseQueue = () => {};
  const released = new Promise<void>((resolve) => (releaseQueue = resolve));
  void database.runInTransaction(() => released);
  return () => runAction(releaseQueue);
}

/** Restarts the app without the database writes that unmounting makes, since a killed process runs no cleanup. */
export function killAndRestartApp(services: TestServices, options: Parameters<typeof restartApp>[1]) {
  failDatabaseWrites(services);
  return restartApp(services, options);
}
