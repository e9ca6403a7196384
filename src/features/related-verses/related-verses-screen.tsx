import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRelatedPassages } from '../../data/related-verses/related-verse-queries';
import { useVerses } from '../../data/verses/verse-queries';
import { formatCount } from '../../domain/count-format';
import { isOmittedVerse } from '../../domain/omitted-verses';
import { formatVerseReference } from '../../domain/reference-format';
import type { Verse } from '../../domain/verse';
import { verseIdParameterSchema } from '../../domain/verse-id-schema';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';
import { SectionHeader } from '../../ui/section-header';
import { useNavigateBack } from '../../ui/use-navigate-back';
import { VerseSpans } from '../../ui/verse-spans';
import { PassageRow } from '../topics';

/** Keeps the first related passage in view under a long verse. */
const MAX_SOURCE_LINE_COUNT = 7;

export function RelatedVersesScreen(): ReactElement {
  const { data: verseId } = verseIdParameterSchema.safeParse(useLocalSearchParams().verseId);
  return verseId === undefined ? <NotFoundScreen /> : <RelatedVersesContent verseId={verseId} />;
}

function RelatedVersesContent({ verseId }: { verseId: number }): ReactElement {
  const { data: verses } = useVerses([verseId]);
  const { data: passages } = useRelatedPassages(verseId);
  const contentPadding = useContentPadding();
  const navigateBack = useNavigateBack();
  // Another translation can show a verse that the ASV omits, so that id gets the empty state.
  if (verses?.length === 0 && !isOmittedVerse(verseId)) return <NotFoundScreen />;

  const verse = verses?.[0];
  return (
    <Screen>
      <ScreenHeader title="Related verses" />
      {passages?.length === 0 && (
        <EmptyState
          icon={Link2}
          title="No related verses"
          message={`${formatVerseReference(verseId)} has no cross references. Try a verse next to it.`}
        >
          <Button variant="secondary" label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
      {verse && passages && passages.length > 0 && (
        <FlashList
          data={passages}
          keyExtractor={({ range }) => String(range.startVerseId)}
          renderItem={({ item }) => <PassageRow passage={item} />}
          ListHeaderComponent={<SourceVerseHeader verse={verse} passageCount={passages.length} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}

function SourceVerseHeader({ verse, passageCount }: { verse: Verse; passageCount: number }): ReactElement {
  return (
    <View>
      <Card style={styles.sourceCard}>
        <AppText role="heading" variant="heading">
          {formatVerseReference(verse.id)}
        </AppText>
        <AppText variant="verse" numberOfLines={MAX_SOURCE_LINE_COUNT}>
          <VerseSpans verse={verse} />
        </AppText>
      </Card>
      <SectionHeader
        title={formatCount(passageCount, 'passage')}
        trailing={passageCount > 1 && <AppText variant="caption">Closest first</AppText>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sourceCard: { gap: 6, marginTop: 4 },
});
