import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { match } from 'ts-pattern';

import { formatRelativeDate, parseLocalDate } from '../../../domain/local-date';
import type { Annotation } from '../../../domain/notes/annotation';
import { buildExcerpt } from '../../../domain/notes/excerpt';
import { formatVerseReference } from '../../../domain/reference-format';
import { buildJournalEntryPath, buildNotePath, buildVersePath } from '../../../domain/routes';
import { splitTextSegments } from '../../../domain/text-segments';
import { AppText } from '../../../ui/app-text';
import { TouchableCard } from '../../../ui/card';
import { getHighlightSwatch } from '../../../ui/highlight-colors';
import { createStylesHook, useColors } from '../../../ui/theme';
import { FONTS, RADII } from '../../../ui/tokens';
import { VerseSummary } from '../../../ui/verse-summary';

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
    router.navigate(buildAnnotationPath(annotation));
  }

  return (
    <TouchableCard onPress={openAnnotation} style={styles.card}>
      <VerseSummary
        reference={formatVerseReference(annotation.verseId)}
        verse={annotation.verse}
        caption={`${formatRelativeDate(time, currentDate)} · ${kindLabel}`}
        highlightBackgroundColor={swatch?.backgroundColor}
        numberOfLines={annotation.kind === 'highlight' ? undefined : 3}
      />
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
  excerpt: {
    marginTop: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  match: { fontFamily: FONTS.sansSemiBold, backgroundColor: colors.searchMatch },
}));
