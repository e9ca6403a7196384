import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChapterHeading } from './chapter-heading';
import { useInitialScroll } from './use-initial-scroll';
import { useVerseScrolling } from './use-verse-scrolling';
import { VerseRow } from './verse-row';
import type { ChapterAnnotations } from '../../../data/annotations/use-chapter-annotations';
import { getVerseIndex } from '../../../domain/reader/chapter-verses';
import type { ReaderRoute } from '../../../domain/reader/reader-route';
import type { Chapter, ChapterVerse } from '../../../domain/verse';
import { containsVerse } from '../../../domain/verse-id';
import { SINGLE_BATCH_LAYOUT } from '../../../ui/list-layout';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { PlanPassageFooter } from '../../plan';
import { useReaderTypography } from '../text-settings/use-reader-typography';
import type { PositionTracker } from '../use-position-tracker';
import type { VerseSelection } from '../use-verse-selection';

interface VerseListProps {
  route: ReaderRoute;
  chapter: Chapter;
  annotations: ChapterAnnotations;
  selection: VerseSelection;
  position: PositionTracker;
  spokenVerseId: number | null;
  flashedVerseId: number | null;
  /** The height of the toolbar or sheet that covers the bottom of the list. */
  obscuredHeight: number;
  /** At least `obscuredHeight`, so that the last verse can scroll into view. */
  bottomPadding: number;
}

function getVerseKey(verse: ChapterVerse): string {
  return String(verse.id);
}

/** Opens at the selected verse, or at the top verse of `position`. The parent must remount it when `chapter` changes. */
export const VerseList = memo(function VerseList({
  route: { targetRange, planPassage },
  chapter,
  annotations,
  selection,
  position,
  spokenVerseId,
  flashedVerseId,
  obscuredHeight,
  bottomPadding,
}: VerseListProps): ReactElement {
  const { verses, translationId } = chapter;
  const { selectedVerses, lastSelectedVerseId, toggleVerse, selectVerse } = selection;
  const typography = useReaderTypography();
  const scrollingProps = useVerseScrolling({
    verses,
    typography,
    position,
    lastSelectedVerseId,
    spokenVerseId,
    flashedVerseId,
    obscuredHeight,
  });
  const initialScrollProps = useInitialScroll(scrollingProps.ref, verses, () =>
    getVerseIndex(verses, lastSelectedVerseId ?? position.getTopVerseId()),
  );
  const targetsSeveralVerses = targetRange !== null && targetRange.endVerseId > targetRange.startVerseId;
  const lastPlanVerse = planPassage && verses.findLast(({ id }) => containsVerse(planPassage.range, id));

  function renderVerse({ item: verse }: ListRenderItemInfo<ChapterVerse>): ReactElement {
    return (
      <>
        <VerseRow
          verse={verse}
          translationId={translationId}
          typography={typography}
          highlightColor={annotations.highlightColors.get(verse.id)}
          isFavorite={annotations.favoriteVerseIds.has(verse.id)}
          hasNote={annotations.noteVerseIds.has(verse.id)}
          isSelected={selectedVerses.includes(verse)}
          isSpoken={verse.id === spokenVerseId}
          isFlashed={verse.id === flashedVerseId}
          isInPassage={targetsSeveralVerses && containsVerse(targetRange, verse.id)}
          onPress={toggleVerse}
          onLongPress={selectVerse}
        />
        {planPassage && verse === lastPlanVerse && (
          <View style={styles.planFooter}>
            <PlanPassageFooter planDay={planPassage.key.day} passageIndex={planPassage.key.passageIndex} />
          </View>
        )}
      </>
    );
  }

  return (
    <FlashList
      {...initialScrollProps}
      {...scrollingProps}
      testID="verse-list"
      data={verses}
      overrideProps={SINGLE_BATCH_LAYOUT}
      keyExtractor={getVerseKey}
      renderItem={renderVerse}
      ListHeaderComponent={<ChapterHeading chapter={chapter} typography={typography} />}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
});

const styles = StyleSheet.create({
  planFooter: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 16 },
});
