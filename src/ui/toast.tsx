import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { TextButton, type LabeledAction } from './text-button';
import { createStylesHook } from './theme';
import { RADII, SHADOWS } from './tokens';
import { useAnnouncement } from './use-announcement';

interface Toast {
  message: string;
  action?: LabeledAction;
}

type ShowToast = (toast: Toast) => void;

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar, a `BottomBar` and the Reader's toolbar. */
const BOTTOM_OFFSET = 80;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext.Provider value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext.Provider>
  );
}

function ToastView({ toast: { message, action }, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }, !action && styles.nonInteractive]}
    >
      <View style={styles.toast}>
        <AppText role="alert" variant="secondary" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton label={action.label} color="background" onPress={handleActionPress} />}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: 16 },
  nonInteractive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderRadius: RADII.field,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 15 },
}));
