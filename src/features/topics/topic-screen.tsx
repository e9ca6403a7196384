import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { SubtopicSheet } from './subtopic-sheet';
import { TopicItemRow } from './topic-item-row';
import { TopicTitle } from './topic-title';
import { useTopic, useTopicItems } from '../../data/topics/topic-queries';
import type { TopicLocation } from '../../domain/topics/topic';
import { Chip } from '../../ui/chip';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';

const topicLocationSchema = z.object({
  slug: z.string(),
  subtopicId: z.string().transform(Number).pipe(z.int()).nullable().default(null),
});

/** The scroll offset at which the large title has left the screen. */
const TITLE_SCROLL_OFFSET = 56;

const NOT_FOUND_MESSAGE = 'This link doesn’t lead to a topic.';

export function TopicScreen(): ReactElement {
  const { data: location } = topicLocationSchema.safeParse(useLocalSearchParams());
  return location ? <TopicContent location={location} /> : <NotFoundScreen message={NOT_FOUND_MESSAGE} />;
}

function TopicContent({ location }: { location: TopicLocation }): ReactElement {
  const { data: topic } = useTopic(location.slug);
  const { data: items, fetchNextPage } = useTopicItems(location);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTitleOffscreen, setIsTitleOffscreen] = useState(false);
  const contentPadding = useContentPadding();

  if (topic === undefined) {
    return (
      <Screen>
        <ScreenHeader />
      </Screen>
    );
  }
  const selectedSubtopic = topic?.subtopics.find(({ id }) => id === location.subtopicId);
  if (topic === null || (location.subtopicId !== null && !selectedSubtopic)) {
    return <NotFoundScreen message={NOT_FOUND_MESSAGE} />;
  }

  function selectSubtopic(subtopicId: number | null): void {
    setIsSheetOpen(false);
    if (subtopicId === location.subtopicId) return;
    setIsTitleOffscreen(false);
    router.setParams({ subtopicId: subtopicId?.toString() });
  }

  return (
    <Screen>
      <ScreenHeader
        title={isTitleOffscreen ? topic.title : undefined}
        trailing={
          topic.subtopics.length > 1 && (
            <Chip
              label="Subtopics"
              trailingIcon={ChevronDown}
              isActive={selectedSubtopic !== undefined}
              onPress={() => setIsSheetOpen(true)}
              style={styles.subtopicsChip}
            />
          )
        }
      />
      <FlashList
        key={location.subtopicId}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <TopicItemRow topic={topic} item={item} />}
        ListHeaderComponent={
          <TopicTitle topic={topic} selectedSubtopic={selectedSubtopic} onShowAll={() => selectSubtopic(null)} />
        }
        onScroll={({ nativeEvent }) => setIsTitleOffscreen(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
      {isSheetOpen && (
        <SubtopicSheet
          topic={topic}
          selectedSubtopicId={location.subtopicId}
          onSelect={selectSubtopic}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtopicsChip: { marginLeft: 8, marginRight: 12 },
});
