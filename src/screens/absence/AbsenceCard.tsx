import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { SyncBadge } from '../../components/work/SyncBadge';
import { countWorkingDays } from '../../domain/calendar/absence-days';
import type { Absence } from '../../domain/schemas/absence';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { useRunAction } from '../../hooks/useRunAction';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import { selectIsAbsenceUnsent } from '../../redux/absences/absence-selectors';
import { withdrawAbsence } from '../../redux/absences/absence-thunks';
import { spacing } from '../../themes/tokens';
import { DecisionNote } from '../timesheet/DecisionNote';
import { ABSENCE_APPEARANCES } from './absence-appearance';

function getStatusBadge({ type, status }: Absence, t: TFunction): BadgeProps {
  switch (status) {
    case 'requested':
      return type === 'sick'
        ? { label: t('absence.status.reported'), tone: 'primary', icon: Check }
        : {
            label: t('absence.status.requested'),
            tone: 'warning',
            icon: Hourglass,
          };
    case 'approved':
      return {
        label: t('timesheet.status.approved'),
        tone: 'primary',
        icon: Check,
      };
    case 'rejected':
      return { label: t('timesheet.status.rejected'), tone: 'danger', icon: X };
    case 'withdrawn':
      return { label: t('absence.status.withdrawn'), icon: Undo2 };
  }
}

export function AbsenceCard({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const runAction = useRunAction();
  const { calendar } = useWorkCalendar(absence.userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnsent = useAppSelector(state =>
    selectIsAbsenceUnsent(state, absence),
  );
  const dates = formatDateRange(absence);
  const isOpen = absence.status === 'requested';
  const details = [
    absence.type === 'holiday' && t('absence.types.holiday'),
    calendar &&
      t('absence.workingDayCount', {
        count: countWorkingDays(calendar, absence),
      }),
  ];

  function confirmWithdrawal(): void {
    setIsConfirming(false);
    void runAction(withdrawAbsence(absence));
  }

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile {...ABSENCE_APPEARANCES[absence.type]} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText role="heading" weight="bold">
              {dates}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
          {/* "Reported" would be untrue before the office has the record. */}
          {!(isUnsent && absence.type === 'sick') && (
            <Badge {...getStatusBadge(absence, t)} />
          )}
          <SyncBadge collection="absences" id={absence.id} />
        </View>
      </View>
      {absence.note ? <AppText>{absence.note}</AppText> : null}
      {absence.attachmentPath !== null && (
        <PhotoStrip photoKeys={[absence.attachmentPath]} caption={dates} />
      )}
      <DecisionNote record={absence} />
      {isOpen && (
        <Button
          label={t('absence.withdraw.action')}
          accessibilityLabel={`${t('absence.withdraw.action')}: ${dates}`}
          variant="secondary"
          size="medium"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isOpen && isConfirming}
        destructive
        icon={Undo2}
        title={t('absence.withdraw.title')}
        message={`${t(`absence.types.${absence.type}`)}: ${dates}`}
        confirmLabel={t('absence.withdraw.action')}
        onConfirm={confirmWithdrawal}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
