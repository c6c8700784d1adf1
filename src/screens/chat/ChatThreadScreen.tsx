import type { ReactNode } from 'react';

export function ChatThreadScreen(): ReactNode {
  return null;
}
