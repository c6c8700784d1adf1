import type { ReactNode } from 'react';

export function CoverRequestsScreen(): ReactNode {
  return null;
}
