import PackageX from 'lucide-react-native/icons/package-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { OrderLine } from '../../domain/schemas/order';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { draftLineChanged } from '../../redux/orders/order-draft-slice';

/** A line of the draft whose product has left the catalogue. */
export function DiscontinuedRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = line.productName ?? t('material.product.title');
  return (
    <ListRow
      icon={PackageX}
      tone="warning"
      title={name}
      subtitle={t('material.product.discontinued')}
      trailing={
        <IconButton
          icon={X}
          label={t('material.review.remove', { name })}
          onPress={() => dispatch(draftLineChanged({ ...line, qty: 0 }))}
        />
      }
    />
  );
}
