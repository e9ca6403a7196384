import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { match } from 'ts-pattern';

import { formatRelativeDate, parseLocalDate } from '../../../domain/local-date';
import type { Annotation } from '../../../domain/notes/annotation';
import { buildExcerpt } from '../../../domain/notes/excerpt';
import { OMITTED_VERSE_EXPLANATION } from '../../../domain/omitted-verses';
import { formatVerseReference } from '../../../domain/reference-format';
import { buildJournalEntryPath, buildNotePath, buildVersePath } from '../../../domain/routes';
import { splitTextSegments } from '../../../domain/text-segments';
import { AppText } from '../../../ui/app-text';
import { TouchableCard } from '../../../ui/card';
import { getHighlightSwatch } from '../../../ui/highlight-colors';
import { createStylesHook, useColors } from '../../../ui/theme';
import { FONTS, RADII } from '../../../ui/tokens';
import { VerseSpans } from '../../../ui/verse-spans';

interface AnnotationCardProps {
  annotation: Annotation;
  searchTerms: readonly string[];
  currentDate: string;
}

function buildAnnotationPath(annotation: Annotation): string {
  return match(annotation)
    .with({ kind: 'note' }, ({ verseId }) => buildNotePath(verseId))
    .with({ kind: 'highlight' }, ({ verseId }) => buildVersePath(verseId))
    .with({ kind: 'journalEntry' }, ({ date }) => buildJournalEntryPath(date))
    .exhaustive();
}

export const AnnotationCard = memo(function AnnotationCard({
  annotation,
  searchTerms,
  currentDate,
}: AnnotationCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const swatch = annotation.color && getHighlightSwatch(annotation.color, colors);
  const kindLabel = match(annotation.kind)
    .with('note', () => 'Note')
    .with('highlight', () => `${swatch?.label} highlight`)
    .with('journalEntry', () => 'Reflection')
    .exhaustive();
  const time = annotation.kind === 'journalEntry' ? parseLocalDate(annotation.date) : annotation.timestamp;

  function openAnnotation(): void {
    Keyboard.dismiss();
    router.push(buildAnnotationPath(annotation));
  }

  return (
    <TouchableCard onPress={openAnnotation} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="reference">{formatVerseReference(annotation.verseId)}</AppText>
        <AppText variant="caption">
          {formatRelativeDate(time, currentDate)} · {kindLabel}
        </AppText>
      </View>
      {annotation.verse ? (
        <AppText variant="verse" numberOfLines={annotation.kind === 'highlight' ? undefined : 3}>
          <Text style={{ backgroundColor: swatch?.backgroundColor }}>
            <VerseSpans verse={annotation.verse} />
          </Text>
        </AppText>
      ) : (
        <AppText variant="secondary">{OMITTED_VERSE_EXPLANATION}</AppText>
      )}
      {annotation.kind !== 'highlight' && <NoteExcerpt text={annotation.text} searchTerms={searchTerms} />}
    </TouchableCard>
  );
});

function NoteExcerpt({ text, searchTerms }: { text: string; searchTerms: readonly string[] }): ReactElement {
  const styles = useStyles();
  const excerpt = buildExcerpt(text, searchTerms);
  const segments = splitTextSegments({ text: excerpt.text, italicRanges: [] }, excerpt.matchRanges);
  return (
    <View style={styles.excerpt}>
      <AppText variant="secondary" color="text">
        {segments.map((segment) => (
          <Text key={segment.start} style={segment.isMatch && styles.match}>
            {segment.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginBottom: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
  excerpt: {
    marginTop: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  match: { fontFamily: FONTS.sansSemiBold, backgroundColor: colors.searchMatch },
}));
