import type { TFunction } from 'i18next';
import type { Holiday } from '../domain/calendar/holidays';

export function getHolidayName(holiday: Holiday, t: TFunction): string {
  return holiday.type === 'LOCAL'
    ? (holiday.name ?? t('absence.types.holiday'))
    : t(`absence.holidays.${holiday.type}`);
}
