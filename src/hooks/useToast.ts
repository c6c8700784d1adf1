import {
  useOverlay,
  type ShowToast,
} from '../components/overlay/overlay-context';

/** Returns `showToast(message, tone?)`. The default tone, `primary`, reports a success. */
export function useToast(): ShowToast {
  return useOverlay().showToast;
}
