import { isCatalogueStale, listSafetySheetKeys } from './catalogue';
import { DAY_MS } from './time/units';

const NOW = Date.UTC(2027, 0, 13);

it.each([
  ['never', null, true],
  ['less than a day ago', NOW - DAY_MS + 1, false],
  ['a day ago', NOW - DAY_MS, true],
  ['before the clock was set back a day', NOW + DAY_MS, true],
])(
  'isCatalogueStale decides on a catalogue loaded %s',
  (_, loadedAt, expected) => {
    expect(isCatalogueStale(loadedAt, NOW)).toBe(expected);
  },
);

it('listSafetySheetKeys lists each safety data sheet and operating instruction once', () => {
  const products = [
    {
      safetySheetPath: 'safety',
      instructionPath: 'instruction',
      productSheetPath: 'data',
    },
    {
      safetySheetPath: 'safety',
      instructionPath: null,
      productSheetPath: null,
    },
  ];

  expect(listSafetySheetKeys(products)).toEqual(['safety', 'instruction']);
});
