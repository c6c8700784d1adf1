import type { ReactNode } from 'react';

export function OfficeScreen(): ReactNode {
  return null;
}
