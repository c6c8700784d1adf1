import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext, type Overlay } from './overlay-context';
import { Toast, type ToastContent } from './Toast';

/** Hosts sheets and toasts. Unlike a native modal, they stay below later siblings such as the app lock. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const overlay = useMemo<Overlay>(
    () => ({
      showToast: (message, tone = 'primary') => setToast({ message, tone }),
      registerOpenSheet: () => {
        setOpenSheetCount(count => count + 1);
        return () => setOpenSheetCount(count => count - 1);
      },
    }),
    [],
  );

  return (
    <OverlayContext value={overlay}>
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.fill}>
          <View
            aria-hidden={openSheetCount > 0}
            collapsable={false}
            style={styles.fill}
          >
            {children}
          </View>
          {/* A modal sheet hides its siblings from VoiceOver; this wrapper exempts the toast. */}
          <View
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.host]}
          >
            <PortalHost name="root" />
          </View>
          {toast && <Toast content={toast} onHide={hideToast} />}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  host: { pointerEvents: 'box-none' },
});
