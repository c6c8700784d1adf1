import type { Page } from 'playwright-core';
import {
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
} from '../../src/themes/typography';

/**
 * Imitates the phone's largest font size, which react-native-web lacks. It knows each text variant's
 * limit, but not a limit that one component sets, and `useWindowDimensions` still reports a scale of 1.
 */
export async function enlargeText(page: Page): Promise<void> {
  const limits: Record<string, number | undefined> = maxFontScales;
  const rules = Object.entries(typography).map(
    ([variant, { fontSize, lineHeight }]) => {
      const scale = limits[variant] ?? MAX_FONT_SCALE;
      const selector = `[style*="font-size: ${fontSize}px"]:not([role=tab] *)`;
      return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
    },
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
