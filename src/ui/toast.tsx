import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { TextButton, type LabeledAction } from './text-button';
import { createStylesHook } from './theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SHADOWS } from './tokens';
import { useAnnouncement } from './use-announcement';

interface Toast {
  message: string;
  action?: LabeledAction;
}

type ShowToast = (toast: Toast) => void;

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar, a `BottomBar` and the Reader's toolbar. */
const RAISED_BOTTOM_OFFSET = 80;
const BOTTOM_OFFSET = 16;

const ToastContext = createContext<ShowToast | null>(null);
const BarCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

/** Raises toasts above the calling bottom bar while its screen is focused. */
export function useToastClearance(): void {
  const setBarCount = useContext(BarCountContext);
  if (!setBarCount) throw new Error('useToastClearance must be called inside ToastProvider');
  useFocusEffect(
    useCallback(() => {
      setBarCount((count) => count + 1);
      return () => setBarCount((count) => count - 1);
    }, [setBarCount]),
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [barCount, setBarCount] = useState(0);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext.Provider value={setToast}>
      <BarCountContext.Provider value={setBarCount}>{children}</BarCountContext.Provider>
      {toast && (
        <ToastView
          toast={toast}
          bottomOffset={barCount > 0 ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext.Provider>
  );
}

interface ToastViewProps {
  toast: Toast;
  bottomOffset: number;
  onDismiss: () => void;
}

function ToastView({ toast: { message, action }, bottomOffset, onDismiss }: ToastViewProps): ReactElement {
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
      style={[styles.position, { bottom: insets.bottom + bottomOffset }, !action && styles.nonInteractive]}
    >
      <View style={styles.toast}>
        <AppText
          role="alert"
          variant="secondary"
          color="background"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.message}
        >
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
