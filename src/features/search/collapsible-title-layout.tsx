import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SearchTipsButton } from './search-tips-button';
import { ScreenTitle } from '../../ui/screen-title';
import { SCREEN_MARGIN, TRANSITION_DURATION_MS } from '../../ui/tokens';

interface TitleRowProps {
  isCollapsed: boolean;
  onSearch: (query: string) => void;
}

/** The height of a tab's `ScreenTitle` at every text size. */
const EXPANDED_HEIGHT = 84;
const COLLAPSED_HEIGHT = 12;
const COLLAPSE_DISTANCE = EXPANDED_HEIGHT - COLLAPSED_HEIGHT;
const TIMING_CONFIG = { duration: TRANSITION_DURATION_MS };

/** The title above `children`. A transform collapses it, because an animated height would render the list each frame. */
export function CollapsibleTitleLayout({
  isCollapsed,
  onSearch,
  children,
}: PropsWithChildren<TitleRowProps>): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isCollapsed ? -COLLAPSE_DISTANCE : 0, TIMING_CONFIG) }],
  }));
  return (
    <Animated.View style={[styles.container, isCollapsed && styles.collapsedContainer, offsetStyle]}>
      <TitleRow isCollapsed={isCollapsed} onSearch={onSearch} />
      {children}
    </Animated.View>
  );
}

const TitleRow = memo(function TitleRow({ isCollapsed, onSearch }: TitleRowProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isCollapsed ? 0 : 1, TIMING_CONFIG) }));
  return (
    <Animated.View style={[styles.titleRow, opacityStyle]}>
      <ScreenTitle title="Study" isTabRoot />
      {!isCollapsed && <SearchTipsButton onSearch={onSearch} style={styles.tipsButton} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  collapsedContainer: { marginBottom: -COLLAPSE_DISTANCE },
  titleRow: {
    height: EXPANDED_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  tipsButton: { marginBottom: 4 },
});
