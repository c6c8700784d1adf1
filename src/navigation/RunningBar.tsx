import type { ReactNode } from 'react';

export function RunningBar(): ReactNode {
  return null;
}
