import type { ReactNode } from 'react';

export function ProductScreen(): ReactNode {
  return null;
}
