import { Portal, usePortal } from '@gorhom/portal';
import {
  useContext,
  useEffect,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { OpenModalIdsContext, useOverlay } from './overlay-context';
import { useTransitionProgress } from './useTransitionProgress';

interface ModalPortalProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** `progress` runs from 0 to 1 on opening, and back on closing. */
  children(progress: Animated.Value): ReactNode;
}

/** Only the topmost open modal takes touches and is exposed to screen readers. */
function ModalLayer({
  id,
  onClose,
  children,
}: ModalPortalProps & { id: string }): ReactElement {
  const openModalIds = useContext(OpenModalIdsContext);
  const { removePortal } = usePortal();
  const progress = useTransitionProgress(openModalIds.includes(id), () =>
    removePortal(id),
  );
  const isTopmost = openModalIds.at(-1) === id;
  return (
    <View
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isTopmost && styles.inactive]}
    >
      {children(progress)}
    </View>
  );
}

/** Shows a modal in `OverlayProvider` while it is mounted. Its last content stays during the closing animation. */
export function ModalPortal(props: ModalPortalProps): ReactElement {
  const id = useId();
  const { registerModal } = useOverlay();
  useEffect(() => registerModal(id), [id, registerModal]);
  useHardwareBack(props.onClose);
  return (
    // `ModalLayer` removes the portal itself, once the animation has ended.
    <Portal name={id} handleOnUnmount={() => {}}>
      <ModalLayer key={id} id={id} {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
