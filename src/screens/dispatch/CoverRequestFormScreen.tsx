import type { ReactNode } from 'react';

export function CoverRequestFormScreen(): ReactNode {
  return null;
}
