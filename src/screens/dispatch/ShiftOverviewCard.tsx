import { useNavigation } from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { WrapRow } from '../../components/WrapRow';
import type { ShiftOverview } from '../../domain/dispatch/day-overview';
import { useFormats } from '../../hooks/useFormats';
import { spacing } from '../../themes/tokens';
import { SHIFT_STATE_APPEARANCES } from './shift-state-appearance';

export interface NamedShiftOverview extends ShiftOverview {
  assigneeName: string;
  siteName: string;
}

interface ShiftOverviewCardProps {
  overview: NamedShiftOverview;
  /** The date of the list. A shift from the night before also shows its weekday. */
  listDate: string;
}

export function ShiftOverviewCard({
  overview: { shift, state, isAssigneeAbsent, assigneeName, siteName },
  listDate,
}: ShiftOverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortWeekday, formatTimeRange } = useFormats();
  const times =
    shift.date === listDate
      ? formatTimeRange(shift)
      : `${formatShortWeekday(shift.date)}, ${formatTimeRange(shift)}`;
  const stateLabel = t(`dispatch.states.${state}`);
  const assignee = isAssigneeAbsent
    ? `${assigneeName} · ${t('dispatch.absent')}`
    : assigneeName;
  const coverLabel =
    shift.status === 'open_for_cover' ? t('dispatch.cover.requested') : null;

  return (
    <Card
      accessibilityLabel={[assignee, siteName, times, stateLabel, coverLabel]
        .filter(Boolean)
        .join(', ')}
      style={styles.card}
      onPress={() => navigation.navigate('OfficeShift', { shiftId: shift.id })}
    >
      <WrapRow spread>
        <AppText variant="label" color="textMuted">
          {times}
        </AppText>
        <Badge {...SHIFT_STATE_APPEARANCES[state]} label={stateLabel} />
      </WrapRow>
      <View>
        <AppText weight="bold">{assignee}</AppText>
        <AppText variant="secondary" color="textMuted">
          {siteName}
        </AppText>
      </View>
      {coverLabel && (
        <Badge
          tone="info"
          icon={Repeat2}
          label={coverLabel}
          style={styles.coverBadge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  coverBadge: { marginTop: spacing.sm },
});
