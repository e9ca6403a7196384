import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LetterFilter } from './letter-filter';
import { useTopicList } from '../../data/topics/topic-queries';
import { formatCount } from '../../domain/count-format';
import { buildTopicPath, type TopicSummary } from '../../domain/topics/topic';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { KeyboardSafeView } from '../../ui/keyboard-safe-view';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';
import { SearchField } from '../../ui/search-field';
import { SCREEN_MARGIN } from '../../ui/tokens';

const MAX_SEARCH_TEXT_LENGTH = 100;

export function TopicListScreen(): ReactElement {
  const [fieldText, setFieldText] = useState('');
  const [letter, setLetter] = useState<string | null>(null);
  const searchText = fieldText.trim();
  const { data: topicList } = useTopicList({ searchText, letter });
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <ScreenHeader title="Topics" />
      <View style={styles.searchField}>
        <SearchField
          label="Search topics"
          placeholder="A subject, person or place"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={fieldText}
          onChangeText={setFieldText}
        />
      </View>
      {searchText === '' && <LetterFilter selectedLetter={letter} onSelect={setLetter} />}
      <KeyboardSafeView>
        {topicList?.topics.length === 0 ? (
          <EmptyState icon={Compass} title="No topics match" message="Try a single word, such as “hope” or “Moses”." />
        ) : (
          <FlashList
            // A new key returns the list to its first row.
            key={topicList?.filterKey}
            data={topicList?.topics}
            keyExtractor={buildTopicPath}
            renderItem={({ item }) => <TopicRow topic={item} />}
            ItemSeparatorComponent={Divider}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentPadding}
          />
        )}
      </KeyboardSafeView>
    </Screen>
  );
}

function TopicRow({ topic }: { topic: TopicSummary }): ReactElement {
  return (
    <ListRow
      isFlush
      title={topic.title}
      titleVariant="serifRow"
      subtitle={topic.passageCount === 0 ? 'See related topics' : formatCount(topic.passageCount, 'passage')}
      onPress={() => router.navigate(buildTopicPath(topic))}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
