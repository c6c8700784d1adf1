import type { ReactNode } from 'react';

export function TimesheetDayScreen(): ReactNode {
  return null;
}
