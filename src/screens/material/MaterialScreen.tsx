import type { ReactNode } from 'react';

export function MaterialScreen(): ReactNode {
  return null;
}
