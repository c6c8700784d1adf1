import type { ReactNode } from 'react';

export function TimesheetScreen(): ReactNode {
  return null;
}
