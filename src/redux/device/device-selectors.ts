import type { RootState } from '../types';

export function selectIsOnline(state: RootState): boolean {
  return state.device.isOnline;
}
