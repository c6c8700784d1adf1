import type { ReactNode } from 'react';

export function ManualEntryScreen(): ReactNode {
  return null;
}
