import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ShiftBadge } from '../../components/work/ShiftBadge';
import { WrapRow } from '../../components/WrapRow';
import type { Shift } from '../../domain/schemas/shift';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';

/** When and where a shift is. */
export function ShiftHeading({ shift }: { shift: Shift }): ReactNode {
  const { formatRelativeDay, formatTimeRange } = useFormats();
  const today = useToday();
  const { document: site } = useDocument('sites', shift.siteId);
  return (
    <View>
      <WrapRow spread>
        <AppText weight="bold">{`${formatRelativeDay(shift.date, today)}, ${formatTimeRange(shift)}`}</AppText>
        <ShiftBadge shift={shift} />
      </WrapRow>
      <AppText variant="heading">{site?.name}</AppText>
      <AppText variant="secondary" color="textMuted">
        {site?.address}
      </AppText>
    </View>
  );
}
