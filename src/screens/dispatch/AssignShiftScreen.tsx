import type { ReactNode } from 'react';

export function AssignShiftScreen(): ReactNode {
  return null;
}
