import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { LoadState } from '../../components/LoadState';
import type { Candidate } from '../../domain/dispatch/availability';
import type { Shift } from '../../domain/schemas/shift';
import { createSearch } from '../../domain/search';
import { useFormats } from '../../hooks/useFormats';
import { useRefresh } from '../../hooks/useRefresh';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import { radius } from '../../themes/tokens';
import { OfflineNotice } from '../cover/OfflineNotice';
import { ShiftHeading } from './ShiftHeading';

interface CandidateListProps {
  shift: Shift;
  candidates: readonly Candidate[];
  status: QueryStatus;
  /** Stands between the search field and the rows. */
  toolbar?: ReactNode;
  renderRow(candidate: Candidate, description: string): ReactElement;
}

/** The searchable list of who could take over `shift`. Its rows join into one card. */
export function CandidateList({
  shift,
  candidates,
  status,
  toolbar,
  renderRow,
}: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormats();
  const { onRefresh } = useRefresh();
  const [searchText, setSearchText] = useState('');
  const searchCandidates = useMemo(
    () => createSearch(candidates, ({ user }) => user.displayName),
    [candidates],
  );
  const matches = searchCandidates(searchText);

  function describeCandidate({
    user,
    availability,
    worksAtSite,
  }: Candidate): string {
    if (availability.kind === 'busy') {
      return t('dispatch.busy', {
        times: formatTimeRange(availability.overlappingShift),
      });
    }
    if (availability.kind === 'absent') {
      return t('dispatch.absent');
    }
    return [
      t('dispatch.free'),
      worksAtSite && t('dispatch.worksAtSite'),
      user.role === 'office' && t('common.tabs.office'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <CardList
      data={matches}
      keyExtractor={({ user }) => user.id}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <Card
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === matches.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item, describeCandidate(item))}
        </Card>
      )}
      ListHeaderComponent={
        <>
          <OfflineNotice message={t('dispatch.offline')} />
          <Card>
            <ShiftHeading shift={shift} />
          </Card>
          {candidates.length > 0 && (
            <>
              <SearchField
                label={t('dispatch.searchPeople')}
                value={searchText}
                onChangeText={setSearchText}
              />
              {toolbar}
            </>
          )}
        </>
      }
      ListEmptyComponent={
        <LoadState status={status} size="compact" onRetry={onRefresh}>
          <EmptyState
            illustration="search"
            size="compact"
            title={t('dispatch.noMatch')}
          />
        </LoadState>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: 0, borderRadius: 0 },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
