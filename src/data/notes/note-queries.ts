import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getNote, restoreNote, saveNote } from './note-store';
import type { Note } from '../../domain/notes/note';
import { useServices } from '../../services/services-context';

export function useNote(verseId: number): UseQueryResult<Note | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['notes', 'verse', verseId],
    queryFn: () => getNote(database, verseId),
    meta: { readTables: ['notes'] },
  });
}

/** The mutation takes the note's text. The caller shows a failure. */
export function useSaveNote(verseId: number): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (text) => saveNote(database, { verseId, text, savedAt: Date.now() }),
    meta: { writtenTables: ['notes'], failureSummary: null },
  });
}

/** The caller shows a failure. */
export function useRestoreNote(): UseMutationResult<void, Error, Note> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (deletedNote) => restoreNote(database, deletedNote),
    meta: { writtenTables: ['notes'], failureSummary: null },
  });
}
