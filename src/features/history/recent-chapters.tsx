import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OpenedChapter } from '../../domain/history';
import { formatRelativeDate } from '../../domain/local-date';
import { formatShortChapterReference } from '../../domain/reader/chapter-navigation';
import { formatChapterReference } from '../../domain/reference-format';
import { buildChapterPath } from '../../domain/routes';
import { AppText } from '../../ui/app-text';
import { TouchableCard } from '../../ui/card';
import { SectionHeader } from '../../ui/section-header';

interface RecentChaptersProps {
  chapters: readonly OpenedChapter[];
  currentDate: string;
}

/** Holds a book name of `MAX_BOOK_NAME_LENGTH` characters at the default system text size. */
const MIN_CARD_WIDTH = 132;
const MAX_BOOK_NAME_LENGTH = 7;

export function RecentChapters({ chapters, currentDate }: RecentChaptersProps): ReactElement {
  const minWidth = MIN_CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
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
              onPress={() => router.navigate(buildChapterPath(chapter))}
              style={[styles.card, { minWidth }]}
            >
              <AppText variant="serifRow">{formatShortChapterReference(chapter, MAX_BOOK_NAME_LENGTH)}</AppText>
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
  // Two equal cards share a row, unless large system text raises minWidth above half of it.
  card: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 14, paddingVertical: 11 },
});
