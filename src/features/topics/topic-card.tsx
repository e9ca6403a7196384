import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useTopicForQuery } from '../../data/topics/topic-queries';
import { formatCount } from '../../domain/count-format';
import { buildTopicPath } from '../../domain/topics/topic';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

/** Offers the topic that `query` names. Renders nothing when it names none. */
export function TopicCard({ query }: { query: string }): ReactElement | null {
  const { data: topic } = useTopicForQuery(query);
  if (!topic) return null;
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
