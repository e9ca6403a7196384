import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatChapterBookName, formatChapterReference } from '../../../domain/reference-format';
import type { Chapter } from '../../../domain/verse';
import { AppText } from '../../../ui/app-text';
import { FONTS } from '../../../ui/tokens';
import type { ReaderTypography } from '../text-settings/use-reader-typography';

interface ChapterHeadingProps {
  chapter: Chapter;
  typography: ReaderTypography;
}

const PSALM_TITLE_FONT_SCALE = 0.84;
const PSALM_TITLE_LINE_SPACING = 1.5;

export function ChapterHeading({ chapter, typography }: ChapterHeadingProps): ReactElement {
  const fontSize = Math.round(typography.fontSize * PSALM_TITLE_FONT_SCALE);
  const lineHeight = Math.round(fontSize * PSALM_TITLE_LINE_SPACING);
  return (
    <View style={styles.container}>
      <View accessible role="heading" aria-label={formatChapterReference(chapter)}>
        <AppText variant="sectionLabel" color="verseNumber" style={styles.bookName}>
          {formatChapterBookName(chapter.bookId)}
        </AppText>
        <AppText variant="title" style={styles.chapterNumber}>
          {chapter.chapter}
        </AppText>
      </View>
      {chapter.psalmTitle !== null && (
        <AppText color="textMuted" style={[styles.psalmTitle, { fontSize, lineHeight }]}>
          {chapter.psalmTitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 32, paddingTop: 10, paddingBottom: 6 },
  bookName: { letterSpacing: 1.6, textAlign: 'center' },
  chapterNumber: { fontSize: 56, lineHeight: 70, textAlign: 'center' },
  psalmTitle: { paddingBottom: 8, fontFamily: FONTS.serifItalic, textAlign: 'center' },
});
