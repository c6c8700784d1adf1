import type { TFunction } from 'i18next';
import type { VacationBalance } from '../../domain/calendar/vacation-balance';

/** An entitlement can include half days. */
export function formatDayNumber(dayCount: number, language: string): string {
  return dayCount.toLocaleString(language);
}

/** Describes the days left, or the approved days where no entitlement is known. */
export function getBalanceTexts(
  { entitlement, approvedDayCount }: VacationBalance,
  t: TFunction,
  language: string,
): { value: string; caption: string } {
  if (!entitlement) {
    return {
      value: formatDayNumber(approvedDayCount, language),
      caption: t('absence.balance.approved', { count: approvedDayCount }),
    };
  }
  return {
    value: formatDayNumber(entitlement.remainingDayCount, language),
    caption: t('absence.balance.left', { count: entitlement.dayCount }),
  };
}
