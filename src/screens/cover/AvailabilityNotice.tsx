import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Availability } from '../../domain/dispatch/availability';
import { useFormats } from '../../hooks/useFormats';

export function AvailabilityNotice({
  availability,
}: {
  availability: Availability;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormats();
  if (availability.kind === 'free') {
    return (
      <Notice tone="primary" icon={CircleCheck} message={t('cover.fits')} />
    );
  }
  const message =
    availability.kind === 'busy'
      ? t('cover.overlaps', {
          times: formatTimeRange(availability.overlappingShift),
        })
      : t('common.errors.assignee_absent');
  return <Notice tone="warning" icon={TriangleAlert} message={message} />;
}
