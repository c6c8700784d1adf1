import type { ReactNode } from 'react';

export function ProductSheetScreen(): ReactNode {
  return null;
}
