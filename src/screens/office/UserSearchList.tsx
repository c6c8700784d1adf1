import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListGroupCell } from '../../components/ListGroupCell';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import type { User } from '../../domain/schemas/user';
import { createSearch } from '../../domain/search';
import { sortByText } from '../../domain/sort-by-text';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import {
  getActiveUsersQuery,
  getDeactivatedUsersQuery,
} from '../../redux/office/office-queries';
import { SCREEN_MARGIN } from '../../themes/tokens';

interface UserSearchListProps {
  includesOfficeUsers: boolean;
  /** A search also finds deactivated users, whose last times the office may have to record. */
  searchesDeactivatedUsers?: boolean;
  onSelect(userId: string): void;
}

/** The company's active users, for a `Screen` that is neither `scrollable` nor `padded`. */
export function UserSearchList({
  includesOfficeUsers,
  searchesDeactivatedUsers = false,
  onSelect,
}: UserSearchListProps): ReactNode {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { companyId } = useAccount();
  const [searchText, setSearchText] = useState('');
  const { documents: activeUsers, status } = useQuery(
    getActiveUsersQuery(companyId),
  );
  const { documents: deactivatedUsers } = useQuery(
    searchesDeactivatedUsers && searchText !== ''
      ? getDeactivatedUsersQuery(companyId)
      : null,
  );
  const searchUsers = useMemo(
    () =>
      createSearch(
        sortByText(
          [...activeUsers, ...deactivatedUsers].filter(
            ({ role }) => includesOfficeUsers || role !== 'office',
          ),
          user => user.displayName,
        ),
        user => `${user.displayName} ${user.personnelNumber ?? ''}`,
      ),
    [activeUsers, deactivatedUsers, includesOfficeUsers],
  );
  // The cache may hold only some of the users, which would read as the full list.
  const matches = status === 'loaded' ? searchUsers(searchText) : [];

  function renderRow(user: User): ReactNode {
    return (
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.personnelNumber ?? undefined}
        badge={
          user.role === 'office'
            ? { label: t('common.tabs.office'), tone: 'info' }
            : undefined
        }
        value={user.isActive ? undefined : t('office.employee.inactive')}
        onPress={() => onSelect(user.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t('office.employees.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <CardList
        data={matches}
        keyExtractor={user => user.id}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <ListGroupCell
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            {renderRow(item)}
          </ListGroupCell>
        )}
        ListEmptyComponent={
          <LoadState status={status} size="compact" onRetry={onRefresh}>
            <EmptyState
              illustration="search"
              size="compact"
              title={t('office.employees.noMatch')}
              message={t('office.employees.noMatchMessage')}
            />
          </LoadState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_MARGIN },
});
