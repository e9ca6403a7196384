import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useModalRegistration } from './overlay-host';
import { useColors } from './theme';
import { TRANSITION_DURATION_MS } from './tokens';

/** `none` leaves the screen behind interactive. The others block it, and all but `static` close the overlay on a tap. */
export type Backdrop = 'dimmed' | 'static' | 'transparent' | 'none';

interface OverlayProps extends PropsWithChildren {
  /** The accessibility label. */
  label: string;
  backdrop: Backdrop;
  onClose: () => void;
}

const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(TRANSITION_DURATION_MS);

/**
 * Shows `children` above the navigator while the owning screen is focused.
 * Android's Back and VoiceOver's escape gesture call `onClose`.
 * It is a portal and not a native modal, because iOS cannot present a share sheet or a second modal while one closes.
 * `children` therefore see the app's providers, but not the context of the owning screen.
 */
export function Overlay({ label, backdrop, onClose, children }: OverlayProps): ReactElement | null {
  const colors = useColors();
  const overlayId = useId();
  const isFocused = useIsFocused();
  const isModal = backdrop !== 'none';
  useModalRegistration(isModal && isFocused);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  if (!isFocused) return null;
  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-modal={isModal}
        // View does not convert aria-modal to this prop, which confines VoiceOver to the overlay.
        accessibilityViewIsModal={isModal}
        onAccessibilityEscape={onClose}
        entering={ENTERING_ANIMATION}
        exiting={EXITING_ANIMATION}
        pointerEvents="box-none"
        style={styles.overlay}
      >
        {isModal && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={backdrop === 'static' ? undefined : onClose}
            style={[StyleSheet.absoluteFill, backdrop !== 'transparent' && { backgroundColor: colors.backdrop }]}
          />
        )}
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
