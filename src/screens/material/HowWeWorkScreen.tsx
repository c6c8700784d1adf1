import type { ReactNode } from 'react';

export function HowWeWorkScreen(): ReactNode {
  return null;
}
