import { createContext, useContext } from 'react';
import type { Tone } from '../../themes/tones';

export type ShowToast = (message: string, tone?: Tone) => void;

export interface Overlay {
  showToast: ShowToast;
  /** Hides the content from screen readers until the returned function is called. */
  registerModal(id: string): () => void;
}

export const OverlayContext = createContext<Overlay | null>(null);

/** The ids of the open modals, the topmost last. */
export const OpenModalIdsContext = createContext<readonly string[]>([]);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) {
    throw new Error('useOverlay requires an OverlayProvider ancestor.');
  }
  return overlay;
}
