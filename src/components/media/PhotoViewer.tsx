import type { ReactElement } from 'react';
import { ThemeProvider } from '../../themes/ThemeProvider';
import { ModalPortal } from '../overlay/ModalPortal';
import { PhotoViewerPanel } from './PhotoViewerPanel';

interface PhotoViewerProps {
  photoKeys: readonly string[];
  /** The photo to show first. The viewer is closed unless it is one of `photoKeys`. */
  openKey: string | null;
  caption?: string;
  onClose(): void;
}

/** Renders through the portal, because a native modal would stay above the app lock. */
export function PhotoViewer({
  openKey,
  ...panelProps
}: PhotoViewerProps): ReactElement | null {
  if (openKey === null || !panelProps.photoKeys.includes(openKey)) {
    return null;
  }
  return (
    <ModalPortal onClose={panelProps.onClose}>
      {progress => (
        <ThemeProvider colorScheme="dark">
          <PhotoViewerPanel
            initialIndex={panelProps.photoKeys.indexOf(openKey)}
            opacity={progress}
            {...panelProps}
          />
        </ThemeProvider>
      )}
    </ModalPortal>
  );
}
