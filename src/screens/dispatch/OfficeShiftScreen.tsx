import type { ReactNode } from 'react';

export function OfficeShiftScreen(): ReactNode {
  return null;
}
