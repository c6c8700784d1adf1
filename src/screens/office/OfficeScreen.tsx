import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { INBOX_NAMES, type InboxName } from '../../domain/inbox';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsOnline } from '../../redux/device/device-selectors';
import { OfflineNotice } from '../cover/OfflineNotice';
import { DaySummaryCard } from '../dispatch/DaySummaryCard';
import type { DecisionRequest } from './decision-request';
import { DecisionSheet } from './DecisionSheet';
import type { InboxRow } from './inbox-rows';
import { InboxCard } from './InboxCard';
import { useInbox } from './useInbox';

export function OfficeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onRefresh } = useRefresh();
  const isOnline = useAppSelector(selectIsOnline);
  const [selectedName, setSelectedName] = useState<InboxName>('times');
  const { rows, status, getCount, loadNextPage } = useInbox(selectedName);
  // The request outlasts its sheet, so that a sheet closed by accident reopens with its input.
  const [request, setRequest] = useState<DecisionRequest | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nextInboxName = INBOX_NAMES.find(name => getCount(name) > 0);

  const openSheet = useCallback((newRequest: DecisionRequest) => {
    setRequest(newRequest);
    setIsSheetOpen(true);
  }, []);

  function getInboxLabel(name: InboxName): string {
    const label = t(`office.inboxes.${name}`);
    const count = getCount(name);
    return count > 0 ? `${label} ${count}` : label;
  }

  function renderRow(row: InboxRow): ReactElement {
    switch (row.type) {
      case 'title':
        return <SectionTitle title={t(`office.sections.${row.sectionName}`)} />;
      case 'more':
        return (
          <Button
            label={t('office.showMore')}
            variant="surface"
            size="medium"
            disabled={!isOnline}
            onPress={() => loadNextPage(row.sectionName)}
          />
        );
      case 'record':
        // The key keeps a recycled cell from inheriting another record's pending call.
        return (
          <InboxCard
            key={row.key}
            record={row.record}
            onOpenSheet={openSheet}
          />
        );
    }
  }

  const listHeader = (
    <>
      <DaySummaryCard />
      <ChipGroup layout="scroll" role="radiogroup">
        {INBOX_NAMES.map(name => (
          <Chip
            key={name}
            label={getInboxLabel(name)}
            variant="surface"
            selected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ChipGroup>
      {status === 'loaded' && <OfflineNotice message={t('office.offline')} />}
    </>
  );

  const emptyState = (
    <LoadState status={status} size="compact" onRetry={onRefresh}>
      <EmptyState
        illustration="inbox"
        size="compact"
        title={t('office.empty.title')}
        message={t('office.empty.message')}
        action={
          nextInboxName && {
            label: t('office.empty.next', {
              inbox: t(`office.inboxes.${nextInboxName}`),
            }),
            onPress: () => setSelectedName(nextInboxName),
          }
        }
      />
    </LoadState>
  );

  return (
    <Screen
      title={t('common.tabs.office')}
      headerAction={
        <Button
          label={t('office.employees.title')}
          icon={Users}
          variant="surface"
          size="medium"
          onPress={() => navigation.navigate('Employees')}
        />
      }
      scrollable={false}
      padded={false}
    >
      <CardList
        data={status === 'loaded' ? rows : []}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
      />
      {request && (
        <DecisionSheet
          key={`${request.record.id}/${request.decision}`}
          {...request}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
