import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OpenModalIdsContext,
  OverlayContext,
  type Overlay,
} from './overlay-context';
import { Toast, type ToastContent } from './Toast';

/** Hosts sheets, the photo viewer and toasts. Unlike a native modal, they stay below later siblings such as the app lock. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [openModalIds, setOpenModalIds] = useState<readonly string[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const overlay = useMemo<Overlay>(
    () => ({
      showToast: (message, tone = 'primary') => setToast({ message, tone }),
      registerModal: id => {
        setOpenModalIds(ids => [...ids, id]);
        return () =>
          setOpenModalIds(ids => ids.filter(openId => openId !== id));
      },
    }),
    [],
  );

  return (
    <OverlayContext value={overlay}>
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.fill}>
          <View
            aria-hidden={openModalIds.length > 0}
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
            <OpenModalIdsContext value={openModalIds}>
              <PortalHost name="root" />
            </OpenModalIdsContext>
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
