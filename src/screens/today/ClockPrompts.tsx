import type { ReactNode } from 'react';

export function ClockPrompts(): ReactNode {
  return null;
}
