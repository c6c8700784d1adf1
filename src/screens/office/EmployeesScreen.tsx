import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { User } from '../../domain/schemas/user';
import { createSearch } from '../../domain/search';
import { useAccount } from '../../hooks/useAccount';
import { useLanguage } from '../../hooks/useLanguage';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { useTheme } from '../../hooks/useTheme';
import { getActiveUsersQuery } from '../../redux/office/office-queries';
import { radius, spacing } from '../../themes/tokens';

/** The rows together form one card: the first and the last have its rounded corners. */
function EmployeeRow({
  user,
  isFirst,
  isLast,
}: {
  user: User;
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.personnelNumber ?? undefined}
        badge={
          user.role === 'office'
            ? { label: t('common.tabs.office'), tone: 'info' }
            : undefined
        }
        onPress={() => navigation.navigate('Employee', { userId: user.id })}
      />
      {!isLast && <Divider />}
    </View>
  );
}

export function EmployeesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const refresh = useRefresh();
  const { documents: users, status } = useQuery(
    getActiveUsersQuery(useAccount().companyId),
  );
  const [searchText, setSearchText] = useState('');
  const searchUsers = useMemo(() => {
    const collator = new Intl.Collator(language);
    return createSearch(
      [...users].sort((left, right) =>
        collator.compare(left.displayName, right.displayName),
      ),
      user => `${user.displayName} ${user.personnelNumber ?? ''}`,
    );
  }, [language, users]);
  const matches = searchUsers(searchText);

  return (
    <Screen title={t('office.employees.title')} scrollable={false}>
      <SearchField
        label={t('office.employees.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <LoadState status={status} onRetry={refresh.onRefresh}>
        <FlashList
          data={matches}
          keyExtractor={user => user.id}
          renderItem={({ item, index }) => (
            <EmployeeRow
              user={item}
              isFirst={index === 0}
              isLast={index === matches.length - 1}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              size="compact"
              title={t('office.employees.noMatch')}
              message={t('office.employees.noMatchMessage')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={<AppRefreshControl {...refresh} />}
          contentContainerStyle={styles.list}
        />
      </LoadState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xxl },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: spacing.xs,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: spacing.xs,
  },
});
