import type { PreviewPageOptions } from '../playwright/preview-page';

export type Variant = Required<
  Pick<PreviewPageOptions, 'language' | 'colorScheme' | 'viewport'>
> & { name: string; hasLargeType?: boolean };

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** Greek and Russian have the longest texts. */
export const VARIANTS: readonly Variant[] = [
  {
    name: 'light-390-de',
    language: 'de',
    colorScheme: 'light',
    viewport: REGULAR_PHONE,
  },
  {
    name: 'dark-390-de',
    language: 'de',
    colorScheme: 'dark',
    viewport: REGULAR_PHONE,
  },
  {
    name: '320-el',
    language: 'el',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
  },
  {
    name: '320-ru',
    language: 'ru',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
  },
  {
    name: 'large-type-390-de',
    language: 'de',
    colorScheme: 'light',
    viewport: REGULAR_PHONE,
    hasLargeType: true,
  },
];
