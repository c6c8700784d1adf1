import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useFormats } from '../../hooks/useFormats';

export function CaptureTimeRow({ takenAt }: { takenAt: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatTime } = useFormats();
  return (
    <ListRow
      icon={Clock}
      title={`${formatDateWithYear(getBerlinDate(takenAt))}, ${formatTime(takenAt)}`}
      subtitle={t('reports.detail.takenAt')}
    />
  );
}
