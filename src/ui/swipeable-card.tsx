import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './app-text';
import { TouchableCard } from './card';
import { Icon } from './icon';
import { createStylesHook } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';
import { useWideLayout } from './use-wide-layout';

interface SwipeableCardProps extends PropsWithChildren {
  /** Names the item in the accessibility label of the Remove button. */
  itemName: string;
  onPress: () => void;
  onRemove: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

/** A list card that reveals Remove on a swipe to the left. It includes the gap below it. */
export function SwipeableCard({ itemName, onPress, onRemove, children }: SwipeableCardProps): ReactElement {
  const styles = useStyles();
  const { isWide, onLayout } = useWideLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);

  // FlashList recycles a card for another item, which must not inherit the swipe offset.
  useEffect(() => {
    if (isOpenRef.current) swipeableRef.current?.reset();
    isOpenRef.current = false;
  }, [itemName]);

  function renderRemoveButton(): ReactElement {
    return (
      <Touchable aria-label={`Remove ${itemName}`} onPress={onRemove} style={styles.removeButton}>
        <Icon icon={Trash} color="onDanger" size={22} />
        <AppText variant="iconLabel" color="onDanger" maxFontSizeMultiplier={1.4}>
          Remove
        </AppText>
      </Touchable>
    );
  }

  function handlePress(): void {
    if (!isOpenRef.current) onPress();
  }

  return (
    <View onLayout={onLayout} style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={renderRemoveButton}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isOpenRef.current = true)}
        onSwipeableClose={() => (isOpenRef.current = false)}
        containerStyle={isWide ? styles.clippingContainer : styles.container}
      >
        <TouchableCard
          onPress={handlePress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onRemove}
        >
          {children}
        </TouchableCard>
      </Swipeable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingBottom: 12 },
  container: { overflow: 'visible' },
  // On a tablet the list ends before the screen does, so the card slides under its own outline.
  clippingContainer: { overflow: 'hidden', borderRadius: RADII.card },
  removeButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginLeft: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
