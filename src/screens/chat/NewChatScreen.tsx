import type { ReactNode } from 'react';

export function NewChatScreen(): ReactNode {
  return null;
}
