import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SearchTipsButton } from './search-tips-button';
import { ScreenTitle } from '../../ui/screen-title';
import { TRANSITION_DURATION_MS } from '../../ui/tokens';

interface CollapsibleTitleProps {
  isCollapsed: boolean;
  onSearch: (query: string) => void;
}

/** The height of a tab's `ScreenTitle` at every text size. */
const EXPANDED_HEIGHT = 84;
const COLLAPSED_HEIGHT = 12;
const TIMING_CONFIG = { duration: TRANSITION_DURATION_MS };

export const CollapsibleTitle = memo(function CollapsibleTitle({
  isCollapsed,
  onSearch,
}: CollapsibleTitleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(isCollapsed ? COLLAPSED_HEIGHT : EXPANDED_HEIGHT, TIMING_CONFIG),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING_CONFIG),
  }));
  return (
    <Animated.View style={[styles.row, animatedStyle]}>
      <ScreenTitle title="Study" isTabRoot />
      {!isCollapsed && <SearchTipsButton onSearch={onSearch} style={styles.tipsButton} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', overflow: 'hidden' },
  tipsButton: { marginBottom: 4 },
});
