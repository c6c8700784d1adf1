import type { ColorName } from './colors';

interface ToneColorNames {
  container: ColorName;
  foreground: ColorName;
}

export const tones = {
  neutral: { container: 'surfaceMuted', foreground: 'textMuted' },
  primary: { container: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { container: 'warningContainer', foreground: 'onWarningContainer' },
  danger: { container: 'dangerContainer', foreground: 'danger' },
  info: { container: 'infoContainer', foreground: 'info' },
  special: { container: 'specialContainer', foreground: 'special' },
  /** For use on the dark working-time card. */
  inverse: { container: 'inverseContainer', foreground: 'onInverseSurface' },
} as const satisfies Record<string, ToneColorNames>;

export type Tone = keyof typeof tones;
