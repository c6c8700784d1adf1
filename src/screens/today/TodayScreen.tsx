import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { isAbsentOn } from '../../domain/calendar/absence-days';
import {
  findNextShift,
  findShiftToStart,
  isCancelled,
  listTodayShifts,
  sumPlannedMinutes,
} from '../../domain/calendar/shift-plan';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { getWeekRange } from '../../domain/time/calendar-date';
import {
  getCountedMinutesByShift,
  sumCountedMinutes,
} from '../../domain/working-time/counted-time';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useQueries, useQueryStatus } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import {
  getShiftsQuery,
  listPlanQueries,
} from '../../redux/cache/employee-queries';
import {
  selectOwnAbsences,
  selectOwnEntries,
  selectRunningEntry,
} from '../../redux/clock/clock-selectors';
import { CoverPrompt } from '../cover/CoverPrompt';
import { NoShiftsToday } from './NoShiftsToday';
import { RunningCard } from './RunningCard';
import { ShiftCard } from './ShiftCard';
import { SyncBanner } from './SyncBanner';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHours } = useFormats();
  const account = useAccount();
  const refresh = useRefresh();
  const now = useNow();
  const today = getBerlinDate(now);
  const { documents: plannedShifts } = useQueries(
    listPlanQueries(account, today),
  );
  const status = useQueryStatus([getShiftsQuery(account, getWeekRange(today))]);
  const entries = useAppSelector(selectOwnEntries);
  const runningEntry = useAppSelector(selectRunningEntry);
  const isAbsent = useAppSelector(state =>
    isAbsentOn(selectOwnAbsences(state), today),
  );

  const scrollView = useRef<ScrollView>(null);
  const runningEntryId = runningEntry?.id;

  // Start can be tapped on a lower card, but the timer appears at the top.
  useEffect(() => {
    if (runningEntryId) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [runningEntryId]);

  const todayShifts = listTodayShifts(plannedShifts, now);
  const otherShifts = todayShifts.filter(
    ({ id }) => id !== runningEntry?.shiftId,
  );
  const minutesByShift = getCountedMinutesByShift(entries);
  const unworkedShifts = todayShifts.filter(
    ({ id }) => !minutesByShift.has(id),
  );
  const shiftToStart = runningEntry
    ? undefined
    : findShiftToStart(unworkedShifts, now);
  const activeShiftCount = todayShifts.filter(
    shift => !isCancelled(shift),
  ).length;
  const hasWorkedToday = entries.some(
    entry => entry.date === today && entry.clockOut !== null,
  );
  const planTitle = t('today.plan', {
    count: activeShiftCount,
    hours: formatHours(sumPlannedMinutes(todayShifts)),
  });

  return (
    <Screen
      header={<TodayHeader now={now} runningEntry={runningEntry} />}
      scrollViewRef={scrollView}
      {...refresh}
    >
      <SyncBanner />
      {runningEntry && <RunningCard entry={runningEntry} now={now} />}
      <CoverPrompt />
      {isAbsent && !runningEntry && (
        <Notice icon={Info} message={t('today.absent')} />
      )}
      {otherShifts.length > 0 && activeShiftCount > 0 && (
        <SectionTitle
          title={runningEntry ? t('today.otherShifts') : planTitle}
        />
      )}
      {otherShifts.map(shift => (
        <ShiftCard
          key={shift.id}
          shift={shift}
          now={now}
          workedMinutes={minutesByShift.get(shift.id) ?? null}
          isNext={shift === shiftToStart}
        />
      ))}
      {hasWorkedToday && (
        <ListGroup>
          <ListRow
            icon={Clock}
            tone="primary"
            title={t('today.workedToday')}
            value={formatHours(sumCountedMinutes(entries, today))}
            onPress={() => navigation.navigate('TimesheetDay', { date: today })}
          />
        </ListGroup>
      )}
      {todayShifts.length === 0 && !runningEntry && (
        <LoadState status={status} onRetry={refresh.onRefresh}>
          <NoShiftsToday nextShift={findNextShift(plannedShifts, today)} />
        </LoadState>
      )}
    </Screen>
  );
}
