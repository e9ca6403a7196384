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
import { useNarrowLayout } from '../../ui/use-narrow-layout';

interface RecentChaptersProps {
  chapters: readonly OpenedChapter[];
  currentDate: string;
}

/** Holds a book name of `MAX_BOOK_NAME_LENGTH` characters at the default system text size. */
const MIN_CARD_WIDTH = 132;
const MAX_BOOK_NAME_LENGTH = 7;
const CARD_PADDING = 14;
/** An upper estimate of the average character width in a reference, at the default system text size. */
const CHARACTER_WIDTH = 10.5;

export function RecentChapters({ chapters, currentDate }: RecentChaptersProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Recently opened" />
      <View style={styles.grid}>
        {chapters.map((chapter) => (
          <ChapterCard key={buildChapterPath(chapter)} chapter={chapter} currentDate={currentDate} />
        ))}
      </View>
    </View>
  );
}

/** Abbreviates the book name only when the full reference does not fit. */
function ChapterCard({ chapter, currentDate }: { chapter: OpenedChapter; currentDate: string }): ReactElement {
  const reference = formatChapterReference(chapter);
  const openedDate = formatRelativeDate(chapter.openedAt, currentDate);
  const minWidth = MIN_CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const { isNarrow, onLayout } = useNarrowLayout(reference.length * CHARACTER_WIDTH + 2 * CARD_PADDING);
  return (
    <TouchableCard
      aria-label={`${reference}, last opened ${openedDate}`}
      onLayout={onLayout}
      onPress={() => router.navigate(buildChapterPath(chapter))}
      style={[styles.card, { minWidth }]}
    >
      <AppText variant="serifRow" numberOfLines={1} ellipsizeMode="middle">
        {isNarrow ? formatShortChapterReference(chapter, MAX_BOOK_NAME_LENGTH) : reference}
      </AppText>
      <AppText variant="caption">{openedDate}</AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Two equal cards share a row, unless large system text raises minWidth above half of it.
  card: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
});
