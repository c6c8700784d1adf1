import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListGroupCell } from '../../components/ListGroupCell';
import { LoadState } from '../../components/LoadState';
import type { Candidate } from '../../domain/dispatch/availability';
import type { Shift } from '../../domain/schemas/shift';
import { createSearch } from '../../domain/search';
import { useFormats } from '../../hooks/useFormats';
import { useRefresh } from '../../hooks/useRefresh';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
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
        <ListGroupCell
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        >
          {renderRow(item, describeCandidate(item))}
        </ListGroupCell>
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
