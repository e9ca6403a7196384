import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { SaveStatus } from './save-status';
import {
  useJournalDay,
  useRestoreJournalEntry,
  useSaveJournalEntry,
} from '../../data/journal-entries/journal-entry-queries';
import type { JournalDay } from '../../data/journal-entries/journal-entry-store';
import { buildJournalEntryDraftKey } from '../../domain/notes/draft-key';
import { formatEntryDate } from '../../domain/notes/entry-date';
import { MAX_JOURNAL_ENTRY_LENGTH } from '../../domain/notes/note';
import { formatVerseReference } from '../../domain/reference-format';
import { useCurrentDate } from '../../services/use-current-date';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { EditorLayout, useAutosave, useTextEditor } from '../notes';

// A future date is valid: after travel to an earlier time zone, an existing entry can be dated tomorrow.
const dateParameterSchema = z.iso.date();

/** The date comes from the route and not from the clock, so an entry keeps it across midnight. */
export function JournalEntryScreen(): ReactElement {
  const { data: date } = dateParameterSchema.safeParse(useLocalSearchParams().date);
  return date === undefined ? <NotFoundScreen /> : <JournalEntryLoader key={date} date={date} />;
}

function JournalEntryLoader({ date }: { date: string }): ReactElement {
  const { data: journalDay } = useJournalDay(date);
  const title = formatEntryDate(date, useCurrentDate());
  if (journalDay) return <JournalEntryEditor {...journalDay} title={title} />;
  return (
    <Screen>
      <ScreenHeader title={title} />
    </Screen>
  );
}

function JournalEntryEditor({ title, date, entry, verseId, verse }: JournalDay & { title: string }): ReactElement {
  const { mutateAsync: saveEntry } = useSaveJournalEntry(date, verseId);
  const { mutateAsync: restoreEntry } = useRestoreJournalEntry();
  const editor = useTextEditor({
    itemName: 'reflection',
    draftKey: buildJournalEntryDraftKey(date),
    savedText: entry?.text ?? '',
    maxLength: MAX_JOURNAL_ENTRY_LENGTH,
    onSave: saveEntry,
    onRestore: async () => {
      if (entry) await restoreEntry(entry);
    },
  });
  useAutosave(editor);

  return (
    <EditorLayout
      editor={editor}
      isAutosaved
      title={title}
      headerTrailing={
        <>
          <SaveStatus editor={editor} />
          <IconButton icon={Trash} label="Delete reflection" disabled={!entry} onPress={editor.deleteAndClose} />
        </>
      }
      reference={formatVerseReference(verseId)}
      passage={verse}
      placeholder="What is this verse saying to you?"
    >
      <Button label="Done" disabled={editor.lengthStatus.isOverLimit} onPress={editor.saveAndClose} />
    </EditorLayout>
  );
}
