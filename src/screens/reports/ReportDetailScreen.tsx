import type { ReactNode } from 'react';

export function ReportDetailScreen(): ReactNode {
  return null;
}
