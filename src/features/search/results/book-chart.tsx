import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BAR_WIDTH, buildChartPaths, CHART_HEIGHT, CHART_WIDTH } from './chart-paths';
import { TESTAMENT_NAMES } from '../../../domain/books';
import { formatNumber } from '../../../domain/count-format';
import type { SearchFilter } from '../../../domain/search/search-request';
import { countFilteredMatches } from '../../../domain/search-filter';
import { AppText } from '../../../ui/app-text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface BookChartProps {
  bookCounts: readonly number[];
  /** Books outside the filter are drawn muted. */
  filter: SearchFilter;
  onPress: () => void;
}

export function BookChart({ bookCounts, filter, onPress }: BookChartProps): ReactElement {
  const colors = useColors();
  const oldTestamentTotal = formatNumber(countFilteredMatches(bookCounts, { testament: 'OT', bookId: null }));
  const newTestamentTotal = formatNumber(countFilteredMatches(bookCounts, { testament: 'NT', bookId: null }));
  return (
    <Touchable
      aria-label={`Matches by book: ${TESTAMENT_NAMES.OT} ${oldTestamentTotal}, ${TESTAMENT_NAMES.NT} ${newTestamentTotal}`}
      accessibilityHint="Opens the list of books"
      onPress={onPress}
    >
      <Svg width="100%" height={CHART_HEIGHT} viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`} preserveAspectRatio="none">
        {[...buildChartPaths(bookCounts, filter)].map(([color, pathData]) => (
          <Path key={color} d={pathData} stroke={colors[color]} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
        ))}
      </Svg>
      <View style={styles.legend}>
        <AppText variant="caption">{`${TESTAMENT_NAMES.OT} · ${oldTestamentTotal}`}</AppText>
        <AppText variant="caption">{`${TESTAMENT_NAMES.NT} · ${newTestamentTotal}`}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4, marginTop: 5 },
});
