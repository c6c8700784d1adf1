import type { ReactNode } from 'react';

export function OfficeShiftsScreen(): ReactNode {
  return null;
}
