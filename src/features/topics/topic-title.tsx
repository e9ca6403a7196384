import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/count-format';
import type { Subtopic, Topic } from '../../domain/topics/topic';
import { AppText } from '../../ui/app-text';
import { Chip } from '../../ui/chip';
import { ScreenTitle } from '../../ui/screen-title';

interface TopicTitleProps {
  topic: Topic;
  selectedSubtopic: Subtopic | undefined;
  onShowAll: () => void;
}

export function TopicTitle({ topic, selectedSubtopic, onShowAll }: TopicTitleProps): ReactElement {
  const { passageCount } = selectedSubtopic ?? topic;
  const kind = selectedSubtopic ? 'Subtopic' : 'Topic';
  return (
    <View>
      <ScreenTitle
        title={topic.title}
        overline={passageCount === 0 ? kind : `${kind} · ${formatCount(passageCount, 'passage')}`}
      />
      {topic.description !== null && !selectedSubtopic && <AppText variant="secondary">{topic.description}</AppText>}
      {selectedSubtopic && <Chip label="Show the whole topic" onPress={onShowAll} style={styles.showAllChip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  showAllChip: { alignSelf: 'flex-start' },
});
