import {
  buttonVariants,
  getButtonColorNames,
} from '../components/button-variants';
import { darkColors, lightColors } from './colors';
import { tones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pagePairs = ['background', 'surface', 'surfaceMuted'].flatMap(container =>
  ['text', 'textMuted', 'primary', 'danger', 'info', 'onWarningContainer'].map(
    foreground => ({ container, foreground }),
  ),
);
const inversePairs = [
  'onInverseSurface',
  'onInverseSurfaceMuted',
  'accent',
].map(foreground => ({ container: 'inverseSurface', foreground }));
const buttonPairs = Object.keys(buttonVariants)
  .flatMap(variant => [
    getButtonColorNames(variant, false),
    getButtonColorNames(variant, true),
  ])
  .filter(({ container }) => container);
const textPairs = [
  ...pagePairs,
  ...inversePairs,
  ...buttonPairs,
  ...Object.values(tones),
  { container: 'counter', foreground: 'onCounter' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_, colors) => {
  it('give every text a contrast of at least 4.5 on its container', () => {
    const failingPairs = textPairs.filter(
      ({ container, foreground }) =>
        getContrast(colors[container], colors[foreground]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['background', 'surface'])(
    'give the outline of a control a contrast of at least 3 on %s',
    container => {
      expect(
        getContrast(colors.outline, colors[container]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
