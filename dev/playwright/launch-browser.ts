import { type Browser, chromium } from 'playwright-core';
import { findChromium } from '../scripts/prerequisites';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // No request can leave the machine.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
