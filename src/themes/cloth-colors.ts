import type { ClothColour } from '../domain/schemas/company';

/** The colours of real cloths, so they are the same in both themes. `shade` is for the edge and the fold. */
export const clothColors: Record<ClothColour, { fill: string; shade: string }> =
  {
    red: { fill: '#D93832', shade: '#A82722' },
    yellow: { fill: '#F2C230', shade: '#C4971A' },
    blue: { fill: '#2F73D9', shade: '#2157AB' },
    green: { fill: '#2E9E55', shade: '#207A3F' },
    white: { fill: '#FFFFFF', shade: '#A9B3AC' },
    grey: { fill: '#9AA19C', shade: '#727974' },
    black: { fill: '#1B1D1C', shade: '#636965' },
    orange: { fill: '#F2862B', shade: '#C26417' },
    pink: { fill: '#F28DB8', shade: '#C9638F' },
    purple: { fill: '#8A4FD1', shade: '#6835A6' },
  };
