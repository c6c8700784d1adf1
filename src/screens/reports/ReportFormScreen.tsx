import type { ReactNode } from 'react';

export function ReportFormScreen(): ReactNode {
  return null;
}
