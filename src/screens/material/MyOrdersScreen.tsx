import type { ReactNode } from 'react';

export function MyOrdersScreen(): ReactNode {
  return null;
}
