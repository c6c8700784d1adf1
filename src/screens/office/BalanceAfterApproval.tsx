import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysLeftAfterApproval } from '../../domain/calendar/leave-approval';
import type { Absence } from '../../domain/schemas/absence';
import { useLanguage } from '../../hooks/useLanguage';
import { useQuery } from '../../hooks/useQuery';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import { getAbsencesQuery } from '../../redux/cache/employee-queries';
import { formatDayNumber } from '../absence/balance-texts';
import { FactRow } from './FactRow';

/** Shows nothing for a user without a vacation entitlement. */
export function BalanceAfterApproval({
  request,
  year,
}: {
  request: Absence;
  year: number;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { calendar } = useWorkCalendar(request.userId);
  const { documents: absences, status } = useQuery(
    getAbsencesQuery(request, year),
  );
  const dayCount =
    calendar && status === 'loaded'
      ? countDaysLeftAfterApproval(calendar, absences, request, year)
      : null;
  if (dayCount === null) {
    return null;
  }
  const isExceeded = dayCount < 0;

  return (
    <FactRow
      icon={isExceeded ? TriangleAlert : CalendarCheck}
      color={isExceeded ? 'danger' : undefined}
      text={t(
        isExceeded ? 'absence.balance.exceeded' : 'absence.balance.after',
        { year, number: formatDayNumber(Math.abs(dayCount), language) },
      )}
    />
  );
}
