import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { WrapRow } from '../../components/WrapRow';
import { getCoverState } from '../../domain/dispatch/cover-state';
import type { CoverRequest } from '../../domain/schemas/cover-request';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useOpenCoverRequests } from '../../hooks/useOpenCoverRequests';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { getReceivedCoverRequestsQuery } from '../../redux/cover/cover-queries';
import { COVER_APPEARANCES } from './cover-appearance';

function RequestCard({
  request,
  now,
}: {
  request: CoverRequest;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTimeRange } = useFormats();
  const state = getCoverState(request, useAccount().userId, now);
  const times = `${formatRelativeDay(request.date, getBerlinDate(now))}, ${formatTimeRange(request)}`;
  const stateLabel = t(
    state === 'open' ? 'cover.unanswered' : `cover.${state}.title`,
  );
  return (
    <Card
      accessibilityLabel={[times, request.siteName, stateLabel].join(', ')}
      onPress={() =>
        navigation.navigate('CoverRequest', { coverRequestId: request.id })
      }
    >
      <View>
        <AppText weight="bold">{times}</AppText>
        <AppText>{request.siteName}</AppText>
        <AppText variant="secondary" color="textMuted">
          {request.siteAddress}
        </AppText>
      </View>
      <WrapRow>
        <Badge {...COVER_APPEARANCES[state]} label={stateLabel} />
      </WrapRow>
    </Card>
  );
}

export function CoverRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const now = useNow();
  const { documents: requests, status } = useQuery(
    getReceivedCoverRequestsQuery(useAccount()),
  );
  const openRequests = useOpenCoverRequests();

  if (requests.length === 0) {
    return (
      <Screen title={t('me.coverRequests')}>
        <LoadState status={status} onRetry={onRefresh}>
          <EmptyState
            illustration="calendar"
            title={t('cover.empty.title')}
            message={t('cover.empty.message')}
          />
        </LoadState>
      </Screen>
    );
  }
  return (
    <Screen title={t('me.coverRequests')} scrollable={false} padded={false}>
      <CardList
        data={[
          ...openRequests,
          ...requests.filter(request => !openRequests.includes(request)),
        ]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} now={now} />}
      />
    </Screen>
  );
}
