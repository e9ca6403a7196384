import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReaderTypography } from './use-reader-typography';
import { useBundledChapter } from '../../../data/verses/verse-queries';
import { formatVerseReference } from '../../../domain/reference-format';
import { encodeVerseId } from '../../../domain/verse-id';
import { AppText } from '../../../ui/app-text';
import { Card } from '../../../ui/card';
import { VerseNumber } from '../verse-list/verse-gutter';
import { VerseText } from '../verse-list/verse-text';

const SAMPLE_LOCATION = { bookId: 43, chapter: 1, verse: 1 };
const SAMPLE_VERSE_ID = encodeVerseId(SAMPLE_LOCATION);

/** A card with one verse, set as the Reader sets it. */
export function ReaderTextPreview(): ReactElement {
  const typography = useReaderTypography();
  const verse = useBundledChapter(SAMPLE_LOCATION).data?.verses.find(({ id }) => id === SAMPLE_VERSE_ID);
  return (
    <Card style={styles.card}>
      <AppText variant="sectionLabel" color="verseNumber" style={styles.reference}>
        {formatVerseReference(SAMPLE_VERSE_ID)}
      </AppText>
      <View style={styles.row}>
        <VerseNumber verseNumber={SAMPLE_LOCATION.verse} typography={typography} />
        <View style={styles.text}>{verse && <VerseText verse={verse} typography={typography} />}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 0 },
  reference: { textAlign: 'center' },
  row: { flexDirection: 'row' },
  text: { flex: 1, paddingRight: 16 },
});
