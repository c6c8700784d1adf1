import type { Page } from 'playwright-core';
import {
  MAX_FONT_SCALE,
  maxFontScales,
  regionFontScales,
  typography,
} from '../../src/themes/typography';

const REGION_RULES = [
  `[role=tab] { --max-scale: ${regionFontScales.tabBar} }`,
  `[data-testid=screen-title] { --max-scale: ${regionFontScales.screenHeader} }`,
  `[data-testid=month-grid] { --max-scale: ${regionFontScales.monthGrid} }`,
];

/**
 * Imitates the phone's largest font size, which react-native-web lacks. It applies the limits in
 * `typography.ts`, but not a limit that one component sets, and `useWindowDimensions` still reports a scale of 1.
 */
export async function enlargeText(page: Page): Promise<void> {
  const limits: Record<string, number | undefined> = maxFontScales;
  const rules = Object.entries(typography).map(
    ([variant, { fontSize, lineHeight }]) => {
      const scale = `min(${limits[variant] ?? MAX_FONT_SCALE}, var(--max-scale, ${MAX_FONT_SCALE}))`;
      return `[style*="font-size: ${fontSize}px"] { font-size: calc(${fontSize}px * ${scale}) !important; line-height: calc(${lineHeight}px * ${scale}) !important }`;
    },
  );
  await page.addStyleTag({ content: [...REGION_RULES, ...rules].join('\n') });
}
