import type { ReactNode } from 'react';

export function BriefingReadersScreen(): ReactNode {
  return null;
}
