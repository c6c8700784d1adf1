import type { ReactNode } from 'react';

export function DaySummaryCard(): ReactNode {
  return null;
}
