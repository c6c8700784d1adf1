import type { Position } from '../../domain/working-time/position';

export interface LocationService {
  /** Shows the system prompt for when-in-use access if it is undecided. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns one new position, never a cached one, or `null` if none arrives within `timeoutMs`. */
  getCurrentPosition(timeoutMs: number): Promise<Position | null>;
}
