import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import type { ReviewFlag } from '../../domain/schemas/time-entry';
import type { ClockDistance } from '../../domain/working-time/entry-review';
import { MAX_ENTRY_MINUTES } from '../../domain/working-time/net-time';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDistance } from './entry-texts';
import { FactDetail, FactRow } from './FactRow';

const FLAG_ICONS: Record<ReviewFlag, IconComponent> = {
  no_location: MapPinOff,
  outside_geofence: MapPin,
  over_max_duration: ClockAlert,
  clock_skew: Smartphone,
  late_sync: CloudUpload,
  invalid_times: ClockAlert,
  overlap: Layers,
  shift_changed: CalendarX,
};

export function EntryFlags({
  flags,
  distances,
}: {
  flags: readonly ReviewFlag[];
  distances: readonly ClockDistance[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeDistance({
    kind,
    distanceMeters,
    accuracyMeters,
  }: ClockDistance): string {
    const text = t(`office.entry.distance.${kind}`, {
      distance: formatDistance(distanceMeters, t, language),
    });
    return accuracyMeters === null
      ? text
      : `${text} (±\u00a0${formatDistance(accuracyMeters, t, language)})`;
  }

  return flags.map(flag => (
    <FactRow
      key={flag}
      icon={FLAG_ICONS[flag]}
      text={t(`office.flags.${flag}`, { maxHours: MAX_ENTRY_MINUTES / 60 })}
    >
      {flag === 'outside_geofence' &&
        distances.map(distance => (
          <FactDetail key={distance.kind} text={describeDistance(distance)} />
        ))}
    </FactRow>
  ));
}
