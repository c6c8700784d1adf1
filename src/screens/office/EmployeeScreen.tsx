import type { ReactNode } from 'react';

export function EmployeeScreen(): ReactNode {
  return null;
}
