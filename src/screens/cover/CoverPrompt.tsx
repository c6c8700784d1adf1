import type { ReactNode } from 'react';

export function CoverPrompt(): ReactNode {
  return null;
}
