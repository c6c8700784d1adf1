import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { InboxRecord } from '../../domain/inbox';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/device/device-selectors';
import { spacing } from '../../themes/tokens';
import type { OpenDecisionSheet } from './decision-request';
import { OwnRecordGuard } from './OwnRecordGuard';
import { useDecideRecord } from './useDecideRecord';

export function DecisionButtons({
  record,
  onOpenSheet,
}: {
  record: InboxRecord;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { decideRecord, isPending } = useDecideRecord(record);
  const isTimeEntry = 'clockIn' in record;

  return (
    <OwnRecordGuard ownerId={record.userId}>
      <View style={styles.row}>
        <IconButton
          icon={isTimeEntry ? Pencil : MessageSquareText}
          label={t(
            isTimeEntry
              ? 'office.actions.amend'
              : 'office.actions.approveWithComment',
          )}
          disabled={!isOnline || isPending}
          onPress={() => onOpenSheet({ record, decision: 'approved' })}
        />
        <Button
          label={t('office.actions.reject')}
          variant="secondary"
          size="medium"
          disabled={!isOnline || isPending}
          onPress={() => onOpenSheet({ record, decision: 'rejected' })}
          style={styles.button}
        />
        <Button
          label={t('office.actions.approve')}
          size="medium"
          disabled={!isOnline}
          loading={isPending}
          onPress={() => decideRecord({ decision: 'approved' })}
          style={styles.button}
        />
      </View>
    </OwnRecordGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
