import type { TFunction } from 'i18next';
import type { Holiday } from '../domain/calendar/holidays';

export function getHolidayName(holiday: Holiday, _t: TFunction): string {
  return holiday.type;
}
