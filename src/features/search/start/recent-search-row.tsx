import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../../domain/count-format';
import type { RecentSearch } from '../../../domain/recent-search';
import { getFilterName } from '../../../domain/search-filter';
import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';

interface RecentSearchRowProps {
  search: RecentSearch;
  onPress: () => void;
  onRemove: () => void;
}

export function RecentSearchRow({ search, onPress, onRemove }: RecentSearchRowProps): ReactElement {
  const filterName = getFilterName(search);
  const description = filterName === undefined ? search.query : `${search.query}, ${filterName}`;
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`${description}, ${formatCount(search.resultCount, 'result')}`}
        title={search.query}
        subtitle={filterName}
        leading={<Icon icon={RotateCcwClock} color="textMuted" size={18} />}
        trailing={<AppText variant="caption">{formatNumber(search.resultCount)}</AppText>}
        onPress={onPress}
        style={styles.search}
      />
      <IconButton icon={X} iconSize={16} color="textMuted" label={`Remove ${description}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1, paddingRight: 2 },
});
