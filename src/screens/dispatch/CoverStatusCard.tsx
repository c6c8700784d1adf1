import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import type { CoverRequest } from '../../domain/schemas/cover-request';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useFormats } from '../../hooks/useFormats';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../themes/tokens';
import { useUserNames } from './useUserNames';

const MAX_PENDING_NAME_COUNT = 10;

/** The answers to an open request. */
export function CoverStatusCard({
  request,
}: {
  request: CoverRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const showToast = useToast();
  const withdrawal = useCallFunction('withdrawCoverRequest');
  const [isConfirming, setIsConfirming] = useState(false);
  const userNames = useUserNames(request.sentTo);
  const { declinedBy } = request;
  const pendingIds = request.sentTo.filter(id => !declinedBy.includes(id));

  function joinNames(userIds: readonly string[]): string {
    return userIds.flatMap(id => userNames.get(id) ?? []).join(', ');
  }

  async function withdrawRequest(): Promise<void> {
    if (await withdrawal.call({ coverRequestId: request.id })) {
      showToast(t('cover.withdrawn.title'));
    }
    setIsConfirming(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Repeat2}
          tone="info"
          title={t('dispatch.cover.requested')}
          titleWeight="bold"
          subtitle={formatDateTime(request.createdAt)}
        />
        {pendingIds.length > 0 && (
          <ListRow
            icon={Hourglass}
            tone="warning"
            title={t('dispatch.cover.pendingCount', {
              number: pendingIds.length,
            })}
            subtitle={
              pendingIds.length <= MAX_PENDING_NAME_COUNT
                ? joinNames(pendingIds)
                : undefined
            }
          />
        )}
        {declinedBy.length > 0 && (
          <ListRow
            icon={X}
            tone="danger"
            title={
              pendingIds.length === 0
                ? t('dispatch.cover.allDeclined')
                : t('dispatch.cover.declinedCount', {
                    number: declinedBy.length,
                  })
            }
            subtitle={joinNames(declinedBy)}
          />
        )}
        <Button
          label={t('dispatch.cover.withdraw')}
          variant="dangerText"
          style={styles.button}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        icon={Undo2}
        title={t('dispatch.cover.withdraw')}
        message={t('dispatch.cover.withdrawMessage')}
        confirmLabel={t('absence.withdraw.action')}
        loading={withdrawal.isPending}
        onConfirm={withdrawRequest}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.xs },
});
