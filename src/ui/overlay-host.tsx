import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders every `Overlay` above `children`. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext.Provider value={setModalCount}>
      <View collapsable={false} style={styles.content}>
        <PortalProvider>
          {/* Android has no accessibilityViewIsModal, so the content behind a modal is hidden from TalkBack. */}
          <View
            collapsable={false}
            importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.content}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </ModalCountContext.Provider>
  );
}

export function useModalRegistration(isModal: boolean): void {
  const setModalCount = useContext(ModalCountContext);
  if (!setModalCount) throw new Error('useModalRegistration must be called inside OverlayHost');
  useEffect(() => {
    if (!isModal) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isModal, setModalCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
