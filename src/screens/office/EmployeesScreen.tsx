import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';
import { UserSearchList } from './UserSearchList';

export function EmployeesScreen({
  navigation,
}: StackScreenProps<'Employees'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('office.employees.title')}
      scrollable={false}
      padded={false}
    >
      <UserSearchList
        includesOfficeUsers
        searchesDeactivatedUsers
        onSelect={userId => navigation.navigate('Employee', { userId })}
      />
    </Screen>
  );
}
