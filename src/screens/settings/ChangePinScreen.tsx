import type { ReactNode } from 'react';

export function ChangePinScreen(): ReactNode {
  return null;
}
