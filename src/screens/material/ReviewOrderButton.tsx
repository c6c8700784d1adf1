import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { sumQuantities } from '../../domain/order-draft';
import { useAppSelector } from '../../hooks/useAppSelector';

export function ReviewOrderButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quantity = useAppSelector(state =>
    sumQuantities(state.orderDraft.lines),
  );
  return (
    <Button
      icon={ShoppingBasket}
      label={t('material.review.open', { quantity })}
      // A product can be opened from the review, which must not then be on the stack twice.
      onPress={() =>
        navigation.navigate('OrderReview', undefined, { pop: true })
      }
    />
  );
}
