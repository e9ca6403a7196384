import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';

import { PassageRow } from './passage-row';
import { usePushTopic } from './use-push-topic';
import {
  formatSubtopicSource,
  type Subtopic,
  type Topic,
  type TopicItem,
  type TopicLink,
} from '../../domain/topics/topic';
import { AppText } from '../../ui/app-text';
import { Divider } from '../../ui/divider';
import { ListRow } from '../../ui/list-row';

export function TopicItemRow({ topic, item }: { topic: Topic; item: TopicItem }): ReactElement {
  return match(item)
    .with({ kind: 'subtopic' }, ({ subtopic }) => <SubtopicHeading topic={topic} subtopic={subtopic} />)
    .with({ kind: 'label' }, ({ text }) => (
      <AppText variant="button" style={styles.label}>
        {text}
      </AppText>
    ))
    .with({ kind: 'passage' }, ({ passage }) => <PassageRow passage={passage} />)
    .with({ kind: 'link' }, ({ link }) => <LinkRow link={link} />)
    .exhaustive();
}

function SubtopicHeading({ topic, subtopic }: { topic: Topic; subtopic: Subtopic }): ReactElement {
  const source = formatSubtopicSource(topic, subtopic);
  return (
    <View style={styles.heading}>
      {source !== undefined && (
        <AppText variant="sectionLabel" color="verseNumber">
          {source}
        </AppText>
      )}
      <AppText role="heading" variant="heading">
        {subtopic.title}
      </AppText>
    </View>
  );
}

function LinkRow({ link }: { link: TopicLink }): ReactElement {
  const pushTopic = usePushTopic();
  return (
    <View>
      <Divider />
      <ListRow
        isFlush
        aria-label={`See ${link.title}`}
        icon={Compass}
        title={link.title}
        onPress={() => pushTopic(link)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: 20, paddingBottom: 10 },
  label: { paddingTop: 12, paddingBottom: 8 },
});
