import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const ModalCountSetter = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws overlays above `children`. Each stack screen has its own host, so an overlay covers the
 * tab bar, works in a native modal, and stays behind a screen that is opened from it.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountSetter value={setModalCount}>
      <PortalProvider>
        {/* If it were collapsable, each change of `aria-hidden` would reparent the native views. */}
        <View collapsable={false} aria-hidden={modalCount > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </ModalCountSetter>
  );
}

/**
 * Renders `children` in the nearest `OverlayHost`, one commit later and without the contexts in
 * between. A controlled input must therefore keep its state inside the overlay. While `isModal`,
 * screen readers cannot reach the screen behind it.
 */
export function Overlay({ isModal, children }: { isModal: boolean; children: ReactNode }) {
  const setModalCount = use(ModalCountSetter);
  useEffect(() => {
    if (!isModal) return;
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isModal, setModalCount]);
  // The host renders all overlays as one array, so each needs a key of its own.
  const overlayId = useId();
  return (
    <Portal>
      <Fragment key={overlayId}>{children}</Fragment>
    </Portal>
  );
}
