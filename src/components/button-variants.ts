import type { ColorName } from '../themes/colors';

interface ButtonColorNames {
  container?: ColorName;
  foreground: ColorName;
}

export const buttonVariants = {
  primary: { container: 'primary', foreground: 'onPrimary' },
  secondary: { container: 'surfaceMuted', foreground: 'text' },
  /** For a header, directly on the screen's background. */
  surface: { container: 'surface', foreground: 'text' },
  text: { foreground: 'primary' },
  plain: { foreground: 'textMuted' },
  danger: { container: 'danger', foreground: 'onDanger' },
  dangerText: { foreground: 'danger' },
  // The next three are for the dark working-time card.
  accent: { container: 'accent', foreground: 'onAccent' },
  onInverse: { container: 'inverseContainer', foreground: 'onInverseSurface' },
  onInverseText: { foreground: 'onInverseSurfaceMuted' },
} as const satisfies Record<string, ButtonColorNames>;

export type ButtonVariant = keyof typeof buttonVariants;

export function getButtonColorNames(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColorNames {
  const colorNames: ButtonColorNames = buttonVariants[variant];
  if (!isDisabled) {
    return colorNames;
  }
  const isOnInverse = ['accent', 'onInverse', 'onInverseText'].includes(
    variant,
  );
  const container = isOnInverse ? 'inverseContainer' : 'surfaceMuted';
  return {
    container: colorNames.container && container,
    foreground: isOnInverse ? 'onInverseSurfaceMuted' : 'textMuted',
  };
}
