import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './button-row';
import { useToastClearance } from './toast';
import { SCREEN_MARGIN } from './tokens';

/** A screen's main buttons, below its scrolling content and above the home bar. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  useToastClearance();
  return (
    <View style={[styles.bar, { marginBottom: insets.bottom }]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
