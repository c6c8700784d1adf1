import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsLocationMissing } from '../../redux/clock/clock-selectors';

/** For the dark working-time card. Shows nothing while the position is pending or stored. */
export function NoLocationBadge({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const isLocationMissing = useAppSelector(state =>
    selectIsLocationMissing(state, entry),
  );
  return (
    isLocationMissing && (
      <Badge
        tone="inverse"
        icon={MapPinOff}
        label={t('timesheet.noLocation')}
      />
    )
  );
}
