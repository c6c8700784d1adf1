import type { ReactNode } from 'react';

export function SiteDetailScreen(): ReactNode {
  return null;
}
