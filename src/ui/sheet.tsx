import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Overlay, type Backdrop } from './overlay';
import { createStylesHook } from './theme';
import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SHADOWS } from './tokens';
import { Touchable } from './touchable';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** The parent unmounts the sheet in response. */
  onClose: () => void;
  backdrop?: Backdrop;
  /** The limit on the sheet's height, as a fraction of the window. Taller content scrolls. */
  maxHeightFraction?: number;
  /** Keeps the sheet at its maximum height whatever its content. */
  hasFixedHeight?: boolean;
  /** A change of this value resets the scroll position. */
  contentKey?: string;
  onHeightChange?: (height: number) => void;
}

const HANDLE_HEIGHT = 16;
const MIN_HEADER_HEIGHT = 52;
const SHADOW_WIDTH = 32;
const ANIMATION_CONFIG = { duration: 260 };
// A horizontal drag belongs to a slider inside the sheet, so the sheet's pan starts only on vertical movement.
const PAN_THRESHOLD: [number, number] = [-8, 8];

/** A bottom sheet that is open while it is mounted. Text entry belongs in a dialog or a screen. */
export function Sheet({
  title,
  onClose,
  backdrop = 'dimmed',
  maxHeightFraction = 0.86,
  hasFixedHeight = false,
  contentKey,
  onHeightChange,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // At a fractional height, scrolled content shows through above the header.
  const maxHeight = Math.round(useWindowDimensions().height * maxHeightFraction);
  const [headerHeight, setHeaderHeight] = useState(MIN_HEADER_HEIGHT);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay label={title} backdrop={backdrop} onClose={onClose}>
      <View style={styles.shadowArea}>
        <View style={styles.column}>
          <BottomSheet
            // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            enableDynamicSizing={!hasFixedHeight}
            snapPoints={hasFixedHeight ? [maxHeight] : undefined}
            maxDynamicContentSize={maxHeight}
            activeOffsetY={PAN_THRESHOLD}
            failOffsetX={PAN_THRESHOLD}
            enablePanDownToClose
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={styles.sheet}
          >
            {/* Not a sticky header: on Android, a Pressable in one loses its press after a scroll. */}
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)} style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </AppText>
              <Touchable aria-label="Close" onPress={onClose} style={styles.closeButton}>
                <View style={styles.closeCircle}>
                  <Icon icon={X} size={17} />
                </View>
              </Touchable>
            </View>
            <BottomSheetScrollView
              key={contentKey}
              onContentSizeChange={(_width: number, height: number) =>
                onHeightChange?.(Math.min(height + HANDLE_HEIGHT, maxHeight))
              }
            >
              <View style={[styles.content, { paddingTop: headerHeight + 4, paddingBottom: insets.bottom + 16 }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </View>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // BottomSheet clips to its parent, so the column includes the shadow at each side. On a phone that part is off screen.
  shadowArea: { flex: 1, marginHorizontal: -SHADOW_WIDTH, pointerEvents: 'box-none' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * SHADOW_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    marginHorizontal: SHADOW_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    // The first shadow is an outline, which separates the sheet from a dark page.
    boxShadow: `0 0 0 1px ${colors.border}, ${SHADOWS.sheet}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 8 },
  handleIndicator: { width: 38, height: 5, borderRadius: RADII.pill, backgroundColor: colors.controlTrack },
  // The sheet sizes itself to the scroll content alone, so the header overlaps that content's top padding.
  header: {
    position: 'absolute',
    top: 0,
    left: 8,
    right: 8,
    zIndex: 1,
    minHeight: MIN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 4,
    backgroundColor: colors.surface,
  },
  // numberOfLines clips to the line box, and the heading's line height would cut off its descenders.
  title: { flex: 1, marginVertical: 7, lineHeight: 28 },
  closeButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
  closeCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  content: { paddingHorizontal: SCREEN_MARGIN },
}));
