import { useEffect, useState } from 'react';

/** Longer than the interval between the taps of a double tap. */
const COOLDOWN_MS = 700;

/** Returns true for `COOLDOWN_MS` after mounting and after each change of `stateKey`. */
export function useIsCoolingDown(stateKey: string): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledKey(stateKey), COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [stateKey]);
  return settledKey !== stateKey;
}
