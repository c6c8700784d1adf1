import type { Page } from 'playwright-core';

const STABLE_INTERVAL_MS = 250;
// A spinner or a pulsing skeleton never stands still.
const MAX_WAIT_MS = 3000;

/** Changes with every render, animation frame, scroll step and loaded image. */
function readScreenState(page: Page): Promise<string> {
  return page.evaluate(() =>
    [
      document.body.innerHTML,
      Array.from(document.images, image => image.complete),
      Array.from(document.querySelectorAll('div'), div => div.scrollTop),
    ].join(),
  );
}

export async function takeScreenshot(page: Page): Promise<Buffer> {
  const deadline = Date.now() + MAX_WAIT_MS;
  let state = await readScreenState(page);
  let previousState;
  while (state !== previousState && Date.now() < deadline) {
    previousState = state;
    await page.waitForTimeout(STABLE_INTERVAL_MS);
    state = await readScreenState(page);
  }
  return page.screenshot({ animations: 'disabled' });
}
