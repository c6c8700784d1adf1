import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { ModalPortal } from './ModalPortal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
}

/** Unlike `useIsFocused`, this also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * The children render in `OverlayProvider`, one render after their owner. They therefore cannot read
 * the navigator's context, and a text field's state must live inside them, as a `Controller`'s does.
 */
export function BottomSheet({
  visible,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  // A notification can open another screen, which the sheet must not cover.
  const isScreenFocused = useIsScreenFocused();
  if (!visible || !isScreenFocused) {
    return null;
  }
  return (
    <ModalPortal onClose={panelProps.onClose}>
      {progress => <SheetPanel {...panelProps} progress={progress} />}
    </ModalPortal>
  );
}
