import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import type {
  ShiftOverview,
  ShiftState,
} from '../../domain/dispatch/day-overview';
import { createSearch } from '../../domain/search';
import { addDays } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useQuery, useQueryStatus } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import { combineStatuses } from '../../redux/cache/cache-selectors';
import { getCompanySitesQuery } from '../../redux/dispatch/dispatch-queries';
import { getActiveUsersQuery } from '../../redux/office/office-queries';
import { OfflineNotice } from '../cover/OfflineNotice';
import type { StackScreenProps } from '../routes';
import {
  type NamedShiftOverview,
  ShiftOverviewCard,
} from './ShiftOverviewCard';
import { ShiftStateFilter } from './ShiftStateFilter';
import { useDayOverviews } from './useDayOverviews';
import { useUserNames } from './useUserNames';

function useOverviewSearch(
  overviews: readonly ShiftOverview[],
): (searchText: string) => NamedShiftOverview[] {
  const { t } = useTranslation();
  const userNames = useUserNames(overviews.map(({ shift }) => shift.userId));
  const { documents: sites } = useQuery(
    getCompanySitesQuery(useAccount().companyId),
  );
  return useMemo(() => {
    const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
    const namedOverviews = overviews.map(overview => {
      const { userId, siteId } = overview.shift;
      return {
        ...overview,
        assigneeName:
          userId === null
            ? t('dispatch.unassigned')
            : (userNames.get(userId) ?? ''),
        siteName: siteNames.get(siteId) ?? '',
      };
    });
    return createSearch(
      namedOverviews,
      ({ assigneeName, siteName }) => `${assigneeName} ${siteName}`,
    );
  }, [overviews, sites, t, userNames]);
}

export function OfficeShiftsScreen({
  navigation,
  route,
}: StackScreenProps<'OfficeShifts'>): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const { onRefresh } = useRefresh();
  const today = useToday();
  const date = route.params?.date ?? today;
  const [searchText, setSearchText] = useState('');
  const [selectedState, setSelectedState] = useState<ShiftState | null>(null);
  const { companyId } = useAccount();
  const { overviews, status: dayStatus } = useDayOverviews(date);
  const nameStatus = useQueryStatus([
    getActiveUsersQuery(companyId),
    getCompanySitesQuery(companyId),
  ]);
  const status = combineStatuses([dayStatus, nameStatus]);
  const searchOverviews = useOverviewSearch(overviews);

  const isLoaded = status === 'loaded';
  const matches = isLoaded ? searchOverviews(searchText) : [];
  const hasShifts = isLoaded && overviews.length > 0;

  function clearFilters(): void {
    setSearchText('');
    setSelectedState(null);
  }

  return (
    <Screen
      title={t(date === today ? 'dispatch.shiftsToday' : 'dispatch.shifts')}
      headerAction={
        date !== today && (
          <Button
            label={t('common.today')}
            variant="surface"
            size="medium"
            onPress={() => navigation.setParams({ date: undefined })}
          />
        )
      }
      scrollable={false}
      padded={false}
    >
      <CardList
        data={matches.filter(
          ({ state }) => selectedState === null || state === selectedState,
        )}
        keyExtractor={({ shift }) => shift.id}
        renderItem={({ item }) => (
          <ShiftOverviewCard overview={item} listDate={date} />
        )}
        ListHeaderComponent={
          <>
            <PeriodSwitcher
              period="day"
              title={formatLongDate(date)}
              onPrevious={() =>
                navigation.setParams({ date: addDays(date, -1) })
              }
              onNext={() => navigation.setParams({ date: addDays(date, 1) })}
            />
            {hasShifts && (
              <>
                <OfflineNotice message={t('dispatch.offline')} />
                <SearchField
                  label={t('dispatch.searchShifts')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <ShiftStateFilter
                  overviews={matches}
                  selectedState={selectedState}
                  onSelect={setSelectedState}
                />
                {selectedState === 'not_started' && (
                  <Notice icon={Info} message={t('dispatch.notStartedHint')} />
                )}
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <LoadState status={status} onRetry={onRefresh}>
            {hasShifts ? (
              <EmptyState
                illustration="search"
                size="compact"
                title={t('dispatch.noMatch')}
                action={{
                  label: t('dispatch.showAll'),
                  variant: 'secondary',
                  onPress: clearFilters,
                }}
              />
            ) : (
              <EmptyState
                illustration="calendar"
                title={t('dispatch.empty.title')}
                message={t('dispatch.empty.message')}
              />
            )}
          </LoadState>
        }
      />
    </Screen>
  );
}
