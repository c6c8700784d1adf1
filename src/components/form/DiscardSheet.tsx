import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmSheet } from '../overlay/ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={guard.isAsking}
      destructive
      icon={Trash}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.discardInput}
      onClose={guard.keepInput}
    />
  );
}
