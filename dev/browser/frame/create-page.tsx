import type { ReactElement } from 'react';
import { PhoneFrame } from './PhoneFrame';

export async function createPage(): Promise<ReactElement> {
  return <PhoneFrame />;
}
