import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StandInPanel } from './stand-in-panel';
import { COLORS } from '../../src/ui/tokens';

/** Narrower windows, up to a tablet in portrait, show the app at full size. */
const MIN_FRAMED_WINDOW_WIDTH = 900;
const PHONE_SIZE = { width: 390, height: 844 };

/** In a wide window, shows `children` in a phone-sized column beside the stand-in panel. */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View style={isFramed ? [styles.column, styles.phone] : styles.fill}>{children}</View>
      {isFramed && (
        <View style={[styles.column, styles.panel]}>
          <StandInPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: COLORS.light.surfaceMuted,
  },
  column: { height: '100%', maxHeight: PHONE_SIZE.height },
  phone: { width: PHONE_SIZE.width, overflow: 'hidden', borderRadius: 28, boxShadow: '0 16px 48px rgba(0, 0, 0, 0.2)' },
  panel: { width: 320 },
});
