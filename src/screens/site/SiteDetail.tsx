import Eye from 'lucide-react-native/icons/eye';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ClockBar } from '../../components/work/ClockBar';
import { ImportantNote } from '../../components/work/ImportantNote';
import { MapButton } from '../../components/work/MapButton';
import { ShiftBadge } from '../../components/work/ShiftBadge';
import { hasShiftEnded, isCancelled } from '../../domain/calendar/shift-plan';
import { listChecklistRooms, listTasks } from '../../domain/checklist';
import type { Shift } from '../../domain/schemas/shift';
import type { Site } from '../../domain/schemas/site';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { selectRunningEntry } from '../../redux/clock/clock-selectors';
import { CARD_GAP, spacing } from '../../themes/tokens';
import { Checklist } from './Checklist';
import { ProgressCard } from './ProgressCard';
import { ReportActions } from './ReportActions';
import { SiteFooter } from './SiteFooter';

interface SiteDetailProps {
  shift: Shift;
  site: Site;
  isReadOnly: boolean;
}

export function SiteDetail({
  shift,
  site,
  isReadOnly,
}: SiteDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTimeRange } = useFormats();
  const today = useToday();
  const isRunning = useAppSelector(
    state => selectRunningEntry(state)?.shiftId === shift.id,
  );
  const hasEnded = useClockValue(now => hasShiftEnded(shift, now));

  const rooms = useMemo(
    () => listChecklistRooms(site, shift.date),
    [shift.date, site],
  );
  const specialRequestCount = listTasks(rooms).filter(
    task => task.isSpecialRequest,
  ).length;

  // A running entry can still be ended after its shift was cancelled.
  const canClock = !isReadOnly && (isRunning || !isCancelled(shift));

  const header = (
    <View style={styles.header}>
      {(isReadOnly || isCancelled(shift)) && (
        <Card style={styles.addressCard}>
          <View style={styles.address}>
            <ShiftBadge shift={shift} />
            <AppText>{site.address}</AppText>
          </View>
          <MapButton site={site} />
        </Card>
      )}
      <ImportantNote shift={shift} />
      {isReadOnly && rooms.length > 0 && !hasEnded && !isCancelled(shift) && (
        <Notice tone="neutral" icon={Eye} message={t('site.readOnly')} />
      )}
      {rooms.length > 0 && (
        <ProgressCard
          shift={shift}
          specialRequestCount={specialRequestCount}
          isReadOnly={isReadOnly}
        />
      )}
      {!isReadOnly && <ReportActions shift={shift} />}
    </View>
  );

  return (
    <Screen
      title={site.name}
      subtitle={`${formatRelativeDay(shift.date, today)}, ${formatTimeRange(shift)}`}
      scrollable={false}
      padded={false}
      footer={canClock && <ClockBar shift={shift} />}
    >
      <Checklist
        shift={shift}
        rooms={rooms}
        isReadOnly={isReadOnly}
        header={header}
        footer={<SiteFooter shiftId={shift.id} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  addressCard: { flexDirection: 'row', alignItems: 'center' },
  address: { flex: 1, gap: spacing.xs },
});
