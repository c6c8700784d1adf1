import type { ReactNode } from 'react';

export function SendQueueScreen(): ReactNode {
  return null;
}
