import type { TFunction } from 'i18next';

const METERS_PER_KILOMETER = 1000;

/** "820 m" or "1,4 km" */
export function formatDistance(
  distanceMeters: number,
  t: TFunction,
  language: string,
): string {
  const wholeMeters = Math.round(distanceMeters);
  if (wholeMeters < METERS_PER_KILOMETER) {
    return t('office.entry.meters', { number: wholeMeters });
  }
  return t('office.entry.kilometers', {
    number: (wholeMeters / METERS_PER_KILOMETER).toLocaleString(language, {
      maximumFractionDigits: 1,
    }),
  });
}
