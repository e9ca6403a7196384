import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/count-format';
import { buildTopicPath, type TopicSummary } from '../../domain/topics/topic';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

export function TopicCard({ topic }: { topic: TopicSummary }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={Compass}
        title={topic.title}
        titleVariant="button"
        subtitle={`Topic · ${formatCount(topic.passageCount, 'passage')}`}
        onPress={() => router.navigate(buildTopicPath(topic))}
      />
    </ListGroup>
  );
}
