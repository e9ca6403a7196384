import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStoredDraft } from '../../../data/drafts/draft-store';
import { useDraftKeys } from '../../../data/drafts/use-draft-keys';
import { useStoredValue } from '../../../data/stored-value';
import { parseDraftKey, type DraftTarget } from '../../../domain/notes/draft-key';
import { formatEntryDate } from '../../../domain/notes/entry-date';
import { buildExcerpt } from '../../../domain/notes/excerpt';
import { formatVerseReference } from '../../../domain/reference-format';
import { buildJournalEntryPath, buildNotePath } from '../../../domain/routes';
import { AppText } from '../../../ui/app-text';
import { IconBadge } from '../../../ui/icon-badge';
import { ListGroup } from '../../../ui/list-group';
import { SectionHeader } from '../../../ui/section-header';
import { TextButton } from '../../../ui/text-button';
import { Touchable } from '../../../ui/touchable';

interface DraftRowProps {
  draftKey: string;
  target: DraftTarget;
  currentDate: string;
}

const COLLAPSED_DRAFT_COUNT = 2;

/** The notes and journal entries that the user typed and did not save. It renders nothing when there are none. */
export function DraftList({ currentDate }: { currentDate: string }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const drafts = useDraftKeys().flatMap((draftKey) => {
    const target = parseDraftKey(draftKey);
    return target ? [{ draftKey, target }] : [];
  });
  if (drafts.length === 0) return null;

  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Unsaved drafts"
        trailing={
          drafts.length > COLLAPSED_DRAFT_COUNT && (
            <TextButton
              label={isExpanded ? 'Show fewer' : `Show all ${drafts.length}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <ListGroup>
        {visibleDrafts.map((draft) => (
          <DraftRow key={draft.draftKey} {...draft} currentDate={currentDate} />
        ))}
      </ListGroup>
    </View>
  );
}

function DraftRow({ draftKey, target, currentDate }: DraftRowProps): ReactElement {
  const draft = useStoredValue(getStoredDraft(draftKey));
  const { title, path } =
    target.kind === 'note'
      ? { title: formatVerseReference(target.verseId), path: buildNotePath(target.verseId) }
      : { title: formatEntryDate(target.date, currentDate), path: buildJournalEntryPath(target.date) };
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.row}>
      <IconBadge icon={FilePen} />
      <View style={styles.labels}>
        <AppText variant="reference">{title}</AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {buildExcerpt(draft?.text ?? '').text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 10 },
  labels: { flex: 1 },
});
