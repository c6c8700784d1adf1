import type { ReactNode } from 'react';

export function AbsenceShiftsScreen(): ReactNode {
  return null;
}
