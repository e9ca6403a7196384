import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getJournalDay, restoreJournalEntry, saveJournalEntry, type JournalDay } from './journal-entry-store';
import type { JournalEntry } from '../../domain/notes/note';
import { useServices } from '../../services/services-context';

export function useJournalDay(date: string): UseQueryResult<JournalDay> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['journal-entries', date],
    queryFn: () => getJournalDay(database, date),
    meta: { readTables: ['journal_entries'] },
  });
}

/** The mutation takes the entry's text. The caller shows a failure. */
export function useSaveJournalEntry(date: string, verseId: number): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (text) => saveJournalEntry(database, { date, verseId, text, savedAt: Date.now() }),
    meta: { writtenTables: ['journal_entries'], failureSummary: null },
  });
}

/** The caller shows a failure. */
export function useRestoreJournalEntry(): UseMutationResult<void, Error, JournalEntry> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (deletedEntry) => restoreJournalEntry(database, deletedEntry),
    meta: { writtenTables: ['journal_entries'], failureSummary: null },
  });
}
