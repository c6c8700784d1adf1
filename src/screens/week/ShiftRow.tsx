import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ShiftBadge } from '../../components/work/ShiftBadge';
import { WrapRow } from '../../components/WrapRow';
import { isCancelled } from '../../domain/calendar/shift-plan';
import type { Shift } from '../../domain/schemas/shift';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { CONTROL_HEIGHT, spacing } from '../../themes/tokens';

interface ShiftRowProps {
  shift: Shift;
  workedMinutes: number | undefined;
}

export function ShiftRow({
  shift,
  workedMinutes,
}: ShiftRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatHours, formatTimeRange } = useFormats();
  const { document: site } = useDocument('sites', shift.siteId);
  const color = isCancelled(shift) ? 'textMuted' : 'text';

  return (
    <AppPressable
      onPress={() =>
        navigation.navigate('SiteDetail', {
          shiftId: shift.id,
          isReadOnly: true,
        })
      }
      style={styles.row}
    >
      <View style={styles.head}>
        <AppText
          variant="secondary"
          weight="bold"
          color={color}
          style={[styles.time, isCancelled(shift) && styles.cancelled]}
        >
          {formatTimeRange(shift)}
        </AppText>
        {workedMinutes === undefined ? (
          <ShiftBadge shift={shift} />
        ) : (
          <Badge
            tone="primary"
            icon={Check}
            label={formatHours(workedMinutes)}
          />
        )}
      </View>
      {site && (
        <>
          <AppText weight="medium" color={color}>
            {site.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {site.address}
          </AppText>
        </>
      )}
      {workedMinutes !== undefined && (
        <WrapRow>
          <ShiftBadge shift={shift} />
        </WrapRow>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: { flexGrow: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
