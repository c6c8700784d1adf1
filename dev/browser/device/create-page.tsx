import type { ReactElement } from 'react';
import { App } from '../../../App';
import { startDevice } from './start-device';
import { SystemBars } from './SystemBars';

export async function createPage(): Promise<ReactElement> {
  // A phone has its fonts before the first frame; a late font would shift measured layouts.
  const [{ services, api }] = await Promise.all([
    startDevice(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  window.preview = api;
  return (
    <>
      <App services={services} />
      <SystemBars clock={services.clock} />
    </>
  );
}
