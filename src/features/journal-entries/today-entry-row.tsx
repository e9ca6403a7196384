import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStoredDraft } from '../../data/drafts/draft-store';
import { useJournalDay } from '../../data/journal-entries/journal-entry-queries';
import { useStoredValue } from '../../data/stored-value';
import { resolveDraftText } from '../../domain/notes/draft';
import { buildJournalEntryDraftKey } from '../../domain/notes/draft-key';
import { buildExcerpt } from '../../domain/notes/excerpt';
import { buildJournalEntryPath } from '../../domain/routes';
import { useCurrentDate } from '../../services/use-current-date';
import { AppText } from '../../ui/app-text';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';

/** Opens today's journal entry, and shows the start of its text. It has no outer margin. */
export function TodayEntryRow(): ReactElement {
  const currentDate = useCurrentDate();
  const { data: journalDay } = useJournalDay(currentDate);
  const draft = useStoredValue(getStoredDraft(buildJournalEntryDraftKey(currentDate)));
  const text = resolveDraftText(draft, journalDay?.entry?.text ?? '');
  return (
    <TouchableCard onPress={() => router.navigate(buildJournalEntryPath(currentDate))} style={styles.row}>
      <Icon icon={PenLine} color={text === '' ? 'textMuted' : 'accent'} />
      <View style={styles.labels}>
        {text === '' ? (
          <AppText color="textMuted">Write today’s reflection</AppText>
        ) : (
          <>
            <AppText variant="sectionLabel">Your reflection</AppText>
            <AppText numberOfLines={2}>{buildExcerpt(text).text}</AppText>
          </>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1, gap: 4 },
});
