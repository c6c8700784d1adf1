import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import type { Product } from '../../domain/schemas/product';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { spacing, TOUCH_TARGET } from '../../themes/tokens';
import { ProductImage } from './ProductImage';
import { QuantityStepper } from './QuantityStepper';

const IMAGE_SIZE = 52;
/** Below this window width per font scale, the name needs the whole line, and the stepper stands beside the unit. */
const MIN_WIDTH_FOR_ONE_LINE = 380;
const EXPANDED_STEPPER_WIDTH = 104;

export const ProductRow = memo(function ProductRowContent({
  product,
}: {
  product: Product;
}): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_LINE;
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={`${product.name}, ${product.unit}`}
        onPress={() =>
          navigation.navigate('Product', { productId: product.id })
        }
        style={styles.link}
      >
        {!isTextLarge && (
          <ProductImage imagePath={product.imagePath} size={IMAGE_SIZE} />
        )}
        <View style={styles.texts}>
          <AppText weight="medium" android_hyphenationFrequency="normal">
            {product.name}
          </AppText>
          <View style={isNarrow && styles.narrowUnit}>
            <AppText variant="secondary" color="textMuted">
              {product.unit}
            </AppText>
          </View>
        </View>
      </AppPressable>
      <View style={isNarrow && styles.narrowStepper}>
        <QuantityStepper product={product} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  narrowUnit: { minHeight: TOUCH_TARGET, paddingRight: EXPANDED_STEPPER_WIDTH },
  narrowStepper: { position: 'absolute', right: 0, bottom: spacing.sm },
});
