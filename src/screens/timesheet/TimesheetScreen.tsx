import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadState } from '../../components/LoadState';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { sumPlannedMinutes } from '../../domain/calendar/shift-plan';
import { addMonths, getMonth } from '../../domain/time/calendar-date';
import { useEmployee } from '../../hooks/useEmployee';
import { useFormats } from '../../hooks/useFormats';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../routes';
import { MonthOverview } from './MonthOverview';
import { TotalsCard } from './TotalsCard';
import { useMonthData } from './useMonthData';

export function TimesheetScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Timesheet'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormats();
  const refreshProps = useRefresh();
  const employee = useEmployee(params?.userId);
  const { userId } = employee;
  const today = useToday();
  const month = params?.month ?? getMonth(today);
  const { timesheet, expectedShifts, missingShifts, status } = useMonthData(
    employee,
    month,
  );

  return (
    <Screen
      {...refreshProps}
      title={t('timesheet.title')}
      subtitle={employee.otherName}
      footer={
        <Button
          label={t('timesheet.addTime')}
          icon={Plus}
          onPress={() => navigation.navigate('ManualEntry', { userId })}
        />
      }
    >
      <PeriodSwitcher
        period="month"
        title={formatMonthTitle(month)}
        onPrevious={() => navigation.setParams({ month: addMonths(month, -1) })}
        onNext={() => navigation.setParams({ month: addMonths(month, 1) })}
      />
      <LoadState status={status} onRetry={refreshProps.onRefresh}>
        {timesheet && (
          <>
            <TotalsCard
              netMinutes={timesheet.netMinutes}
              plannedMinutes={sumPlannedMinutes(expectedShifts)}
              absenceTotals={timesheet.absenceTotals}
            />
            <MonthOverview
              month={month}
              timesheet={timesheet}
              missingShifts={missingShifts}
              onOpenDay={date =>
                navigation.navigate('TimesheetDay', { date, userId })
              }
            />
          </>
        )}
      </LoadState>
    </Screen>
  );
}
