import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenedChapter } from '../../domain/history';
import { formatRelativeDate } from '../../domain/local-date';
import { formatChapterReference } from '../../domain/reference-format';
import { buildChapterPath } from '../../domain/routes';
import { AppText } from '../../ui/app-text';
import { TouchableCard } from '../../ui/card';
import { SectionHeader } from '../../ui/section-header';

interface RecentChaptersProps {
  chapters: readonly OpenedChapter[];
  currentDate: string;
}

export function RecentChapters({ chapters, currentDate }: RecentChaptersProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Recently opened" />
      <View style={styles.grid}>
        {chapters.map((chapter) => {
          const reference = formatChapterReference(chapter);
          const openedDate = formatRelativeDate(chapter.openedAt, currentDate);
          return (
            <TouchableCard
              key={reference}
              aria-label={`${reference}, last opened ${openedDate}`}
              onPress={() => router.push(buildChapterPath(chapter))}
              style={styles.card}
            >
              <AppText variant="serifRow">{reference}</AppText>
              <AppText variant="caption">{openedDate}</AppText>
            </TouchableCard>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Two cards share a row unless a reference needs more than half of it.
  card: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 11 },
});
