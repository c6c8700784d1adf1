import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  confirmLabel: string;
  confirmIcon?: IconComponent;
  /** The sheet stays open until the owner sets `visible` to false. */
  onConfirm(): void;
  destructive?: boolean;
  loading?: boolean;
  /** The second button's label. The default is `common.cancel`. */
  cancelLabel?: string;
  /** The second button's action. The default is `onClose`. */
  onCancel?(): void;
}

export function ConfirmSheet({
  confirmLabel,
  confirmIcon,
  onConfirm,
  destructive = false,
  loading = false,
  cancelLabel,
  onCancel,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet tone={destructive ? 'danger' : 'primary'} {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        disabled={loading}
        onPress={onCancel ?? sheetProps.onClose}
      />
    </BottomSheet>
  );
}
