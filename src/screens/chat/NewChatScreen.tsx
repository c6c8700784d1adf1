import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { getOfficeThreadId } from '../../domain/schemas/chat';
import { createSearch } from '../../domain/search';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { getActiveUsersQuery } from '../../redux/office/office-queries';
import type { StackScreenProps } from '../routes';

/** Lets the office open the office thread of any active employee. */
export function NewChatScreen({
  navigation,
}: StackScreenProps<'NewChat'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { onRefresh } = useRefresh();
  const { documents: users, status } = useQuery(
    getActiveUsersQuery(useAccount().companyId),
  );
  const [searchText, setSearchText] = useState('');
  const searchEmployees = useMemo(() => {
    const { compare } = new Intl.Collator(i18n.language);
    const employees = users
      .filter(({ role }) => role === 'employee')
      .sort((left, right) => compare(left.displayName, right.displayName));
    return createSearch(
      employees,
      ({ displayName, personnelNumber }) =>
        `${displayName} ${personnelNumber ?? ''}`,
    );
  }, [i18n.language, users]);

  return (
    <Screen title={t('chat.newChat')} scrollable={false}>
      <SearchField
        label={t('chat.searchEmployee')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <LoadState status={status} onRetry={onRefresh}>
        <FlashList
          data={searchEmployees(searchText)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              title={item.displayName}
              subtitle={item.personnelNumber ?? undefined}
              leading={<Avatar name={item.displayName} />}
              onPress={() =>
                navigation.replace('ChatThread', {
                  threadId: getOfficeThreadId(item.id),
                })
              }
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              size="compact"
              title={t('chat.noEmployee')}
              message={t('chat.noEmployeeHint')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </LoadState>
    </Screen>
  );
}
