import type { ReactNode } from 'react';

export function AbsenceFormScreen(): ReactNode {
  return null;
}
