import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * The children render in `OverlayProvider`, one render after their owner. They therefore cannot read
 * the navigator's context, and a text field's state must live inside them, as a `Controller`'s does.
 */
export function BottomSheet({
  visible,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
