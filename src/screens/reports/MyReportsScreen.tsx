import type { ReactNode } from 'react';

export function MyReportsScreen(): ReactNode {
  return null;
}
