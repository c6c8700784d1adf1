import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectQueueEntries,
  selectWaitingCount,
} from '../../redux/queue/queue-selectors';
import {
  discardDamagedItems,
  discardRecord,
} from '../../redux/queue/queue-thunks';
import { QueueEntryCard } from './QueueEntryCard';

export function SendQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { refreshing, onRefresh } = useRefresh();
  const entries = useAppSelector(selectQueueEntries);
  const hasWaitingItems = useAppSelector(selectWaitingCount) > 0;
  const hasDamagedItems = useAppSelector(
    state => state.queue.damagedKeys.length > 0,
  );
  const [recordKeyToDiscard, setRecordKeyToDiscard] = useState<string | null>(
    null,
  );

  const isEmpty = entries.length === 0 && !hasDamagedItems;
  const failedFirst = [...entries].sort(
    (left, right) =>
      Number(right.syncState === 'failed') -
      Number(left.syncState === 'failed'),
  );

  function confirmDiscard(): void {
    if (recordKeyToDiscard) {
      void runAction(discardRecord(recordKeyToDiscard));
    }
    setRecordKeyToDiscard(null);
  }

  const notices = (
    <>
      {hasDamagedItems && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t('sync.damaged')}
          action={{
            label: t('common.close'),
            onPress: () => runAction(discardDamagedItems()),
          }}
        />
      )}
      {hasWaitingItems && (
        <Notice
          tone="primary"
          icon={ShieldCheck}
          message={t('sync.explanation')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('sync.title')}
      scrollable={isEmpty}
      padded={isEmpty}
      footer={
        hasWaitingItems && (
          <Button
            label={t('sync.sendNow')}
            loading={refreshing}
            onPress={onRefresh}
          />
        )
      }
    >
      {!isEmpty && (
        <CardList
          ListHeaderComponent={notices}
          data={failedFirst}
          keyExtractor={({ recordKey }) => recordKey}
          renderItem={({ item }) => (
            <QueueEntryCard
              entry={item}
              onDiscard={() => setRecordKeyToDiscard(item.recordKey)}
            />
          )}
        />
      )}
      {isEmpty && (
        <EmptyState
          illustration="inbox"
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      )}
      <ConfirmSheet
        visible={recordKeyToDiscard !== null}
        destructive
        icon={Trash}
        title={t('sync.discard.title')}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.action')}
        onConfirm={confirmDiscard}
        onClose={() => setRecordKeyToDiscard(null)}
      />
    </Screen>
  );
}
