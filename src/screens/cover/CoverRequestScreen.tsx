import type { ReactNode } from 'react';

export function CoverRequestScreen(): ReactNode {
  return null;
}
