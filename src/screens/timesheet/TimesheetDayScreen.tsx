import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { sumPlannedMinutes } from '../../domain/calendar/shift-plan';
import type { Shift } from '../../domain/schemas/shift';
import { getMonth } from '../../domain/time/calendar-date';
import { useEmployee } from '../../hooks/useEmployee';
import { useFormats } from '../../hooks/useFormats';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import { ABSENCE_APPEARANCES } from '../absence/absence-appearance';
import type { StackScreenProps } from '../routes';
import { EntryCard } from './EntryCard';
import { MissingShiftRow } from './MissingShiftRow';
import { describeAbsence } from './timesheet-texts';
import { TotalsCard } from './TotalsCard';
import { useMonthData } from './useMonthData';

export function TimesheetDayScreen({
  navigation,
  route: { params },
}: StackScreenProps<'TimesheetDay'>): ReactElement {
  const { date, userId } = params;
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const refreshProps = useRefresh();
  const employee = useEmployee(userId);
  const isFuture = date > useToday();
  const monthData = useMonthData(employee, getMonth(date));
  const isOnDate = (item: Pick<Shift, 'date'>): boolean => item.date === date;
  const day = monthData.timesheet?.days.find(isOnDate);
  const missingShifts = monthData.missingShifts.filter(isOnDate);
  const absence = day && describeAbsence(day, t);

  return (
    <Screen
      {...refreshProps}
      title={formatLongDate(date)}
      subtitle={employee.otherName}
      footer={
        !isFuture && (
          <Button
            label={t('timesheet.addTime')}
            icon={Plus}
            onPress={() => navigation.navigate('ManualEntry', { date, userId })}
          />
        )
      }
    >
      <LoadState status={monthData.status} onRetry={refreshProps.onRefresh}>
        <TotalsCard
          netMinutes={day?.netMinutes ?? 0}
          plannedMinutes={sumPlannedMinutes(
            monthData.expectedShifts.filter(isOnDate),
          )}
        />
        {absence && (
          <Notice
            {...ABSENCE_APPEARANCES[absence.type]}
            title={absence.label}
          />
        )}
        {missingShifts.length > 0 && (
          <ListGroup>
            {missingShifts.map(shift => (
              <MissingShiftRow key={shift.id} shift={shift} />
            ))}
          </ListGroup>
        )}
        {day?.entries.map(entry => (
          <EntryCard
            key={entry.id}
            entry={entry}
            monthEntries={monthData.entries}
            countedMinutes={
              day.countedEntries.find(counted => counted.entry.id === entry.id)
                ?.countedMinutes
            }
          />
        ))}
        {day?.entries.length === 0 && missingShifts.length === 0 && (
          <EmptyState
            illustration="calendar"
            size="compact"
            title={t('timesheet.emptyDay')}
            message={isFuture ? undefined : t('timesheet.emptyMessage')}
          />
        )}
      </LoadState>
    </Screen>
  );
}
