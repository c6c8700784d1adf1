import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSummary } from '../../components/form/FormSummary';
import { countWorkingDays } from '../../domain/calendar/absence-days';
import type { AbsenceValues } from '../../domain/calendar/absence-form';
import { countUnplannedDays } from '../../domain/calendar/vacation-balance';
import { getYear } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { useVacationBalance } from '../../hooks/useVacationBalance';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import type { Employee } from '../../redux/cache/employee-queries';
import { formatDayNumber } from './balance-texts';

interface AbsenceSummaryProps extends Omit<AbsenceValues, 'note'> {
  employee: Employee;
}

/** The working days of a valid range and, for vacation, what is left in each year that it touches. */
export function AbsenceSummary({
  employee,
  type,
  from,
  to,
}: AbsenceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateRange } = useFormats();
  const { calendar } = useWorkCalendar(employee.userId);
  const range = useMemo(() => ({ from, to }), [from, to]);
  const firstBalance = useVacationBalance(employee, getYear(from), range);
  const lastBalance = useVacationBalance(employee, getYear(to), range);
  const balances =
    getYear(from) === getYear(to)
      ? [firstBalance]
      : [firstBalance, lastBalance];

  const balanceNotes = balances.flatMap(balance => {
    const dayCount = balance && countUnplannedDays(balance);
    if (type !== 'vacation' || !balance || dayCount === null) {
      return [];
    }
    const { year } = balance;
    const number = formatDayNumber(Math.abs(dayCount), language);
    return t(
      dayCount < 0 ? 'absence.balance.exceeded' : 'absence.balance.after',
      { year, number },
    );
  });

  return (
    <FormSummary
      notes={balanceNotes.length > 0 ? balanceNotes : [formatDateRange(range)]}
      value={
        calendar
          ? t('absence.workingDayCount', {
              count: countWorkingDays(calendar, range),
            })
          : undefined
      }
    />
  );
}
