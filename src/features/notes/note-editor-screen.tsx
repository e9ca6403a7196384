import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PassageEditor } from './editor/passage-editor';
import { ReadInContextButton } from './editor/read-in-context-button';
import { useNote, useRestoreNote, useSaveNote } from '../../data/notes/note-queries';
import { useVerses } from '../../data/verses/verse-queries';
import { buildNoteDraftKey } from '../../domain/notes/draft-key';
import { MAX_NOTE_LENGTH } from '../../domain/notes/note';
import { isOmittedVerse } from '../../domain/omitted-verses';
import { formatVerseReference } from '../../domain/reference-format';
import { verseIdParameterSchema } from '../../domain/verse-id-schema';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

const TITLE = 'Note';

export function NoteEditorScreen(): ReactElement {
  const { data: verseId } = verseIdParameterSchema.safeParse(useLocalSearchParams().verseId);
  return verseId === undefined ? <NotFoundScreen /> : <NoteEditor key={verseId} verseId={verseId} />;
}

function NoteEditor({ verseId }: { verseId: number }): ReactElement {
  const { data: note } = useNote(verseId);
  const { data: verses } = useVerses([verseId]);
  const { mutateAsync: saveNote } = useSaveNote(verseId);
  const { mutateAsync: restoreNote } = useRestoreNote();

  if (note === undefined || verses === undefined) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
      </Screen>
    );
  }

  const verse = verses[0] ?? null;
  if (verse === null && note === null && !isOmittedVerse(verseId)) return <NotFoundScreen />;

  return (
    <PassageEditor
      title={TITLE}
      headerTrailing={<ReadInContextButton verseId={verseId} />}
      reference={formatVerseReference(verseId)}
      passage={verse}
      placeholder="What do you want to remember?"
      itemName="note"
      draftKey={buildNoteDraftKey(verseId)}
      savedText={note?.text ?? ''}
      maxLength={MAX_NOTE_LENGTH}
      onSave={saveNote}
      onRestore={async () => {
        if (note) await restoreNote(note);
      }}
    />
  );
}
