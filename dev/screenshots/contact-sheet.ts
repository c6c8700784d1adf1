import type { Browser } from 'playwright-core';

const MAX_COLUMN_COUNT = 5;
const GAP = 12;

export interface Screenshot {
  name: string;
  png: Buffer;
}

/** Saves `screenshots` side by side as one image, each `screenWidth` pixels wide. */
export async function writeContactSheet(
  browser: Browser,
  screenshots: readonly Screenshot[],
  screenWidth: number,
  outputPath: string,
): Promise<void> {
  const columnCount = Math.min(MAX_COLUMN_COUNT, screenshots.length);
  const page = await browser.newPage({
    viewport: { width: columnCount * (screenWidth + GAP) + GAP, height: 100 },
  });
  const figures = screenshots.map(
    ({ name, png }) =>
      `<div>${name}<br><img width="${screenWidth}" src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  await page.setContent(
    `<body style="display:grid; grid-template-columns:repeat(${columnCount}, ${screenWidth}px); gap:${GAP}px; margin:${GAP}px; background:#555; color:#fff; font:14px/24px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}
