import type { ReactElement } from 'react';
import { Stepper } from '../../components/Stepper';
import { getQuantity } from '../../domain/order-draft';
import { MAX_ORDER_QUANTITY } from '../../domain/schemas/order';
import type { Product } from '../../domain/schemas/product';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { draftLineChanged } from '../../redux/orders/order-draft-slice';

/** Edits the quantity of `product` in the draft. */
export function QuantityStepper({
  product,
}: {
  product: Product;
}): ReactElement {
  const dispatch = useAppDispatch();
  const quantity = useAppSelector(state =>
    getQuantity(state.orderDraft.lines, product.id),
  );
  return (
    <Stepper
      label={product.name}
      value={quantity}
      maximum={MAX_ORDER_QUANTITY}
      onChange={qty =>
        dispatch(
          draftLineChanged({
            productId: product.id,
            productName: product.name,
            qty,
          }),
        )
      }
    />
  );
}
