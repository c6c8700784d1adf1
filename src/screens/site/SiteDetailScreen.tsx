import { useTranslation } from 'react-i18next';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { combineStatuses } from '../../redux/cache/cache-selectors';
import type { StackScreenProps } from '../routes';
import { SiteDetail } from './SiteDetail';

export function SiteDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SiteDetail'>): ReactElement {
  const { shiftId, isReadOnly = false } = route.params;
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { document: shift, status: shiftStatus } = useDocument(
    'shifts',
    shiftId,
  );
  const { document: site, status: siteStatus } = useDocument(
    'sites',
    shift?.siteId,
  );

  if (shift && site) {
    return (
      <SiteDetail
        key={shift.id}
        shift={shift}
        site={site}
        isReadOnly={isReadOnly}
      />
    );
  }
  return (
    <Screen title={t('site.title')}>
      <LoadState
        status={combineStatuses([shiftStatus, siteStatus])}
        onRetry={onRefresh}
      >
        <EmptyState
          illustration="calendar"
          title={t('site.missing.title')}
          message={t('site.missing.message')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </LoadState>
    </Screen>
  );
}
