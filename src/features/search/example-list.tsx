import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import type { SearchExample } from './search-examples';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

interface ExampleListProps {
  examples: readonly SearchExample[];
  onSearch: (query: string) => void;
}

export function ExampleList({ examples, onSearch }: ExampleListProps): ReactElement {
  return (
    <ListGroup>
      {examples.map(({ query, description }) => (
        <ListRow
          key={query}
          title={query}
          subtitle={description}
          leading={<Icon icon={Search} color="textMuted" size={18} />}
          trailing={null}
          onPress={() => onSearch(query)}
        />
      ))}
    </ListGroup>
  );
}
