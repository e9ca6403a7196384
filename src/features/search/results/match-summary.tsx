import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookChart } from './book-chart';
import { SortMenu } from './sort-menu';
import { formatCount } from '../../../domain/count-format';
import type { SortOrder } from '../../../domain/search/search-request';
import type { SearchMatches } from '../../../domain/search/search-result';
import { AppText } from '../../../ui/app-text';
import { useAnnouncement } from '../../../ui/use-announcement';

interface MatchSummaryProps {
  matches: SearchMatches;
  onSortOrderChange: (sortOrder: SortOrder) => void;
  onChartPress: () => void;
}

export const MatchSummary = memo(function MatchSummary({
  matches,
  onSortOrderChange,
  onChartPress,
}: MatchSummaryProps): ReactElement {
  const { request, totalCount, bookCounts } = matches;
  const countText = formatCount(totalCount, 'verse');
  useAnnouncement(countText);
  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" variant="reference" color="text">
          {countText}
        </AppText>
        <SortMenu sortOrder={request.sortOrder} onSortOrderChange={onSortOrderChange} />
      </View>
      <BookChart bookCounts={bookCounts} filter={request} onPress={onChartPress} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The negative margin offsets the empty top of the sort button's touch target.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: -6,
  },
});
