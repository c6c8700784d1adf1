import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { Shift } from '../../domain/schemas/shift';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';

export function NoShiftsToday({
  nextShift,
}: {
  nextShift: Shift | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormats();
  const { document: site } = useDocument('sites', nextShift?.siteId);
  const message = nextShift
    ? t('today.empty.nextShift', {
        date: formatLongDate(nextShift.date),
        time: nextShift.start,
        site: site?.name ?? '',
      })
    : t('today.empty.nothingPlanned');

  return (
    <EmptyState
      illustration="bucket"
      title={t('today.empty.title')}
      message={message}
      action={{
        label: t('today.empty.openWeek'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Week' }),
      }}
    />
  );
}
