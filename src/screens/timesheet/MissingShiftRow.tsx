import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Shift } from '../../domain/schemas/shift';
import { useFormats } from '../../hooks/useFormats';
import { TimeRow } from './TimeRow';
import { TimeStateBadge } from './TimeStateBadge';

/** Opens the manual form, filled in from the plan. */
export function MissingShiftRow({ shift }: { shift: Shift }): ReactElement {
  const { formatTimeRange } = useFormats();
  const navigation = useNavigation();
  return (
    <TimeRow
      date={shift.date}
      times={formatTimeRange(shift)}
      siteId={shift.siteId}
      state="missing"
      badges={<TimeStateBadge state="missing" />}
      onPress={() =>
        navigation.navigate('ManualEntry', {
          shiftId: shift.id,
          userId: shift.userId ?? undefined,
        })
      }
    />
  );
}
