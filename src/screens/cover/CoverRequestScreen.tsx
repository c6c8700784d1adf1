import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { listTodayShifts } from '../../domain/calendar/shift-plan';
import { getCoverState } from '../../domain/dispatch/cover-state';
import type { CoverRequest } from '../../domain/schemas/cover-request';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useDocument, useSubscriptions } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { selectDocument } from '../../redux/cache/cache-selectors';
import { spacing } from '../../themes/tokens';
import type { StackScreenProps } from '../routes';
import { AvailabilityNotice } from './AvailabilityNotice';
import { COVER_APPEARANCES } from './cover-appearance';
import { CoverAnswerButtons } from './CoverAnswerButtons';
import { CoverShiftDetails } from './CoverShiftDetails';
import { OfflineNotice } from './OfflineNotice';
import { useOwnAvailability } from './useOwnAvailability';

function CoverRequestDetail({ request }: { request: CoverRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const now = useNow();
  const availability = useOwnAvailability(request);
  // Loaded before the answer, so that a winner who then loses the signal has the site.
  useSubscriptions([{ collection: 'sites', id: request.siteId }]);
  const shift = useAppSelector(rootState =>
    selectDocument(rootState, 'shifts', request.shiftId),
  );
  const state = getCoverState(request, userId, now);
  const canAnswer = state === 'open' || state === 'declined';

  function getMessage(): string {
    // The office withdraws a request when it assigns the shift, possibly to this recipient.
    if (state === 'withdrawn' && shift?.userId === userId) {
      return t('push.shift_assigned');
    }
    return state === 'withdrawn' || state === 'ended'
      ? t('common.errors.cover_closed')
      : t(`cover.${state}.message`);
  }

  function renderFooter(): ReactNode {
    if (canAnswer) {
      return (
        <CoverAnswerButtons
          coverRequestId={request.id}
          canAccept={availability === null || availability.kind === 'free'}
          hasDeclined={state === 'declined'}
        />
      );
    }
    if (shift?.userId === userId) {
      const isReadOnly = listTodayShifts([shift], now).length === 0;
      return (
        <Button
          label={t('cover.openShift')}
          onPress={() =>
            navigation.navigate('SiteDetail', { shiftId: shift.id, isReadOnly })
          }
        />
      );
    }
    return (
      <Button
        label={t('common.close')}
        variant="secondary"
        onPress={navigation.goBack}
      />
    );
  }

  return (
    <Screen title={t('cover.title')} footer={renderFooter()}>
      {canAnswer && <OfflineNotice message={t('cover.offline')} />}
      <View aria-live="polite" style={styles.head}>
        <IconTile {...COVER_APPEARANCES[state]} size="large" />
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {t(`cover.${state}.title`)}
        </AppText>
        <AppText color="textMuted" align="center">
          {getMessage()}
        </AppText>
      </View>
      {/* Above the details, so that a small phone shows why Accept is disabled. */}
      {canAnswer && availability && availability.kind !== 'free' && (
        <AvailabilityNotice availability={availability} />
      )}
      <CoverShiftDetails request={request} />
      {canAnswer && availability?.kind === 'free' && (
        <AvailabilityNotice availability={availability} />
      )}
    </Screen>
  );
}

export function CoverRequestScreen({
  route,
}: StackScreenProps<'CoverRequest'>): ReactNode {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { document: request, status } = useDocument(
    'coverRequests',
    route.params.coverRequestId,
  );
  if (request) {
    return <CoverRequestDetail request={request} />;
  }
  return (
    <Screen title={t('cover.title')}>
      <LoadState status={status} onRetry={onRefresh}>
        <EmptyState
          illustration="calendar"
          title={t('cover.withdrawn.title')}
          message={t('common.errors.cover_closed')}
        />
      </LoadState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
