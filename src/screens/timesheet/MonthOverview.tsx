import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { MonthGrid } from '../../components/MonthGrid';
import { SectionTitle } from '../../components/SectionTitle';
import type { Shift } from '../../domain/schemas/shift';
import { getBerlinDate } from '../../domain/time/berlin-time';
import {
  getEntryState,
  isEntryOpen,
} from '../../domain/working-time/entry-state';
import type { Timesheet } from '../../domain/working-time/timesheet';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../themes/tokens';
import { DayCard } from './DayCard';
import { DayCell } from './DayCell';
import type { TimeState } from './entry-appearance';
import { EntryRow } from './EntryRow';
import { MissingShiftRow } from './MissingShiftRow';
import { describeAbsence } from './timesheet-texts';

interface MonthOverviewProps {
  month: string;
  timesheet: Timesheet;
  missingShifts: readonly Shift[];
  onOpenDay(date: string): void;
}

/** The calendar, the open items, and a card for each day, latest first. */
export function MonthOverview({
  month,
  timesheet: { days },
  missingShifts,
  onOpenDay,
}: MonthOverviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = getBerlinDate(now);
  const entries = days.flatMap(day => day.entries);
  const openEntries = entries.filter(entry => isEntryOpen(entry, entries, now));
  const hasOpenItems = missingShifts.length + openEntries.length > 0;
  const dayCards = days
    .map(day => ({
      day,
      entries: day.entries.filter(
        entry => entry.status !== 'replaced' && !openEntries.includes(entry),
      ),
    }))
    .filter(
      card =>
        card.entries.length > 0 ||
        (card.day.date <= today && describeAbsence(card.day, t)),
    )
    .reverse();

  function getOpenState(date: string): TimeState | undefined {
    if (missingShifts.some(shift => shift.date === date)) {
      return 'missing';
    }
    const openEntry = openEntries.find(entry => entry.date === date);
    return openEntry && getEntryState(openEntry, now);
  }

  function renderDay(date: string): ReactElement | undefined {
    const day = days.find(candidate => candidate.date === date);
    return (
      day && (
        <DayCell
          day={day}
          openState={getOpenState(date)}
          isToday={date === today}
          onPress={() => onOpenDay(date)}
        />
      )
    );
  }

  return (
    <>
      <Card style={styles.calendar}>
        <MonthGrid month={month} renderDay={renderDay} />
      </Card>
      {hasOpenItems && (
        <>
          <SectionTitle title={t('timesheet.openSection')} />
          <ListGroup>
            {[...missingShifts].reverse().map(shift => (
              <MissingShiftRow key={shift.id} shift={shift} />
            ))}
            {[...openEntries].reverse().map(entry => (
              <EntryRow key={entry.id} entry={entry} now={now} hasDate />
            ))}
          </ListGroup>
        </>
      )}
      {dayCards.length > 0 && (
        <SectionTitle title={t('timesheet.daysSection')} />
      )}
      {dayCards.map(card => (
        <DayCard key={card.day.date} {...card} now={now} />
      ))}
      {entries.length === 0 && !hasOpenItems && (
        <EmptyState
          illustration="calendar"
          size="compact"
          title={t('timesheet.emptyMonth')}
          message={t('timesheet.emptyMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
