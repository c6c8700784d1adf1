import type { Browser } from 'playwright-core';
import { launchBrowser } from '../../dev/playwright/launch-browser';
import {
  openPreviewPage,
  type PreviewPage,
  type PreviewPageOptions,
} from '../../dev/playwright/preview-page';
import {
  type BuiltPreview,
  startBuiltPreview,
} from '../../dev/scripts/preview-process';
import { registerCleanup } from './cleanup';

let browser: Browser;
let preview: BuiltPreview;

// Importing this module gives the test file its own build of the preview and its own Chromium.
beforeAll(async () => {
  preview = await startBuiltPreview();
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
});

/** Starts the app on a new phone in Chromium. An uncaught exception in the page fails the test. */
export async function launchBrowserApp(
  options?: PreviewPageOptions,
): Promise<PreviewPage> {
  const app = await openPreviewPage(browser, preview.url, options);
  registerCleanup(async () => {
    await app.close();
    expect(app.pageErrors).toEqual([]);
  });
  return app;
}
