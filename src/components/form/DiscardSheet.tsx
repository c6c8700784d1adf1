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
      title={t('me.discard.title')}
      message={t('me.discard.message')}
      confirmLabel={t('me.discard.confirm')}
      cancelLabel={t('me.discard.cancel')}
      onConfirm={guard.discardInput}
      onClose={guard.keepInput}
    />
  );
}
