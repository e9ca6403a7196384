import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildNotePath } from '../../../domain/routes';
import type { ChapterVerse } from '../../../domain/verse';
import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { ReaderTypography } from '../text-settings/use-reader-typography';

interface VerseGutterProps {
  verse: ChapterVerse;
  typography: ReaderTypography;
  isFavorite: boolean;
  hasNote: boolean;
}

const ICON_SIZE = 13;
const TEXT_GAP = 10;

/** The verse number above the favorite and note icons. With a note, the whole gutter is the button that opens it. */
export function VerseGutter({ verse, typography, isFavorite, hasNote }: VerseGutterProps): ReactElement {
  const verseNumber = <VerseNumber verseNumber={verse.verseNumber} typography={typography} />;
  if (!isFavorite && !hasNote) return verseNumber;

  const content = (
    <View>
      {verseNumber}
      <View style={styles.icons}>
        {isFavorite && <Icon icon={Heart} color="accent" size={ICON_SIZE} isFilled />}
        {hasNote && <Icon icon={StickyNote} color="accent" size={ICON_SIZE} />}
      </View>
    </View>
  );
  if (!hasNote) return content;
  return (
    <Touchable
      aria-label={`Open note on verse ${verse.verseNumber}`}
      onPress={() => router.navigate(buildNotePath(verse.id))}
    >
      {content}
    </Touchable>
  );
}

interface VerseNumberProps {
  verseNumber: number;
  typography: ReaderTypography;
}

export function VerseNumber({ verseNumber, typography }: VerseNumberProps): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="reference"
      color="verseNumber"
      maxFontSizeMultiplier={1.4}
      style={[styles.number, { lineHeight: typography.lineHeight }]}
    >
      {verseNumber}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { width: MIN_TOUCH_SIZE, paddingRight: TEXT_GAP, fontSize: 12, textAlign: 'right' },
  icons: { alignItems: 'flex-end', gap: 4, paddingRight: TEXT_GAP },
});
