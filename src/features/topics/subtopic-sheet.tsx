import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../domain/count-format';
import { formatSubtopicSource, type Topic } from '../../domain/topics/topic';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface SubtopicSheetProps {
  topic: Topic;
  /** Null selects the whole topic. */
  selectedSubtopicId: number | null;
  onSelect: (subtopicId: number | null) => void;
  onClose: () => void;
}

export function SubtopicSheet({ topic, selectedSubtopicId, onSelect, onClose }: SubtopicSheetProps): ReactElement {
  const options = [
    { id: null, title: 'All passages', passageCount: topic.passageCount, source: undefined },
    ...topic.subtopics.map((subtopic) => ({ ...subtopic, source: formatSubtopicSource(topic, subtopic) })),
  ];
  return (
    <Sheet title="Subtopics" onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ id, title, passageCount, source }) => (
          <View key={id ?? 'all'}>
            {id !== null && <Divider />}
            <ListRow
              isFlush
              role="radio"
              aria-checked={id === selectedSubtopicId}
              title={title}
              subtitle={passageCount === 0 ? 'See related topics' : source}
              value={passageCount > 0 ? formatNumber(passageCount) : undefined}
              trailing={
                <View style={styles.checkmark}>
                  {id === selectedSubtopicId && <Icon icon={Check} color="accent" />}
                </View>
              }
              onPress={() => onSelect(id)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkmark: { width: 20 },
});
