import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { loadTranslation } from '../../src/i18n/translations';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

/** WCAG's enhanced target size. The app's own controls are 48 points. */
const MIN_TARGET_SIZE = 44;
/** Seven columns of `MIN_TARGET_SIZE` do not fit 320 points. WCAG's minimum is 24. */
const MIN_DAY_CELL_SIZE = 32;
/** The rules that also mean something on a phone. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'label',
  'nested-interactive',
];
const CONTROL_SELECTOR =
  '[role=button], [role=tab], [role=checkbox], [role=radio], button';

async function listAxeProblems(page: Page): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ content: axe.source });
  }
  return page.evaluate(async rules => {
    const results = await window.axe?.run(
      { exclude: ['[aria-hidden=true]'] },
      {
        runOnly: rules,
        elementRef: true,
        selectors: false,
        resultTypes: ['violations'],
      },
    );
    return (results?.violations ?? []).flatMap(({ id, nodes }) =>
      nodes.map(
        ({ element, html }) =>
          `${id}: ${element?.textContent?.slice(0, 60) || html.slice(0, 100)}`,
      ),
    );
  }, AXE_RULES);
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minSize, minDayCellSize }) =>
      Array.from(document.querySelectorAll<HTMLElement>(selector))
        .filter(
          control =>
            control.offsetParent && !control.closest('[aria-hidden=true]'),
        )
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) <
            (control.closest('[data-testid=month-grid]')
              ? minDayCellSize
              : minSize),
        )
        .map(
          control =>
            `target of ${control.offsetWidth} × ${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
        ),
    {
      selector: CONTROL_SELECTOR,
      minSize: MIN_TARGET_SIZE,
      minDayCellSize: MIN_DAY_CELL_SIZE,
    },
  );
}

/** Finds untranslated keys, unfilled placeholders, and words that break across lines without a hyphen. */
function listTextProblems(page: Page): Promise<string[]> {
  const rawKeyPattern = `\\b(${Object.keys(loadTranslation('de')).join('|')})\\.[a-z]\\w+|{{|undefined|NaN|Invalid date`;
  return page.evaluate(pattern => {
    const problems = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      if (
        !node.parentElement?.offsetParent ||
        node.parentElement.closest('[aria-hidden=true]')
      ) {
        continue;
      }
      if (new RegExp(pattern).test(text)) {
        problems.push(`raw text: ${text}`);
      }
      for (const { 0: word, index } of text.matchAll(/[\p{L}\d:]{2,30}/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (
          new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1
        ) {
          problems.push(`broken word: ${word}`);
        }
      }
    }
    return problems;
  }, rawKeyPattern);
}

/** Checks labels, contrast, touch targets and text of the visible screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const problems = [
    ...(await listAxeProblems(page)),
    ...(await listSmallTargets(page)),
    ...(await listTextProblems(page)),
  ];
  return [...new Set(problems)];
}
